import type { User } from '@pipit/domain/types/user';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface AccountState {
  /** The account that the whole offline copy belongs to. */
  userId: string | null;
  profile: User | null;
  pushToken: string | null;
  dismissedSetupWatchIds: string[];
}

const initialState: AccountState = {
  userId: null,
  profile: null,
  pushToken: null,
  dismissedSetupWatchIds: [],
};

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    setUserId(state, { payload }: PayloadAction<string | null>) {
      state.userId = payload;
    },
    setProfile(state, { payload }: PayloadAction<User>) {
      state.profile = payload;
    },
    setPushToken(state, { payload }: PayloadAction<string>) {
      state.pushToken = payload;
    },
    dismissSetup(state, { payload: watchId }: PayloadAction<string>) {
      state.dismissedSetupWatchIds.push(watchId);
    },
  },
});

export const { setUserId, setProfile, setPushToken, dismissSetup } =
  accountSlice.actions;
