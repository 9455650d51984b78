import type { WithId } from '@pipit/domain/types/common';
import type { AccessRequest } from '@pipit/domain/types/family';
import type { Watch } from '@pipit/domain/types/watch';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PickedPhoto } from '../../platform/adapters';

interface PairingState {
  claims: WithId<Watch>[];
  ownAccessRequests: WithId<AccessRequest>[];
  /** Photos chosen during pairing, keyed by watchId. The rules accept them only after binding. */
  pendingPhotos: Record<string, PickedPhoto | undefined>;
}

const initialState: PairingState = {
  claims: [],
  ownAccessRequests: [],
  pendingPhotos: {},
};

export const pairingSlice = createSlice({
  name: 'pairing',
  initialState,
  reducers: {
    setClaims(state, { payload }: PayloadAction<WithId<Watch>[]>) {
      state.claims = payload;
    },
    setOwnAccessRequests(
      state,
      { payload }: PayloadAction<WithId<AccessRequest>[]>,
    ) {
      state.ownAccessRequests = payload;
    },
    addPendingPhoto(
      state,
      { payload }: PayloadAction<{ watchId: string; photo: PickedPhoto }>,
    ) {
      state.pendingPhotos[payload.watchId] = payload.photo;
    },
    removePendingPhoto(state, { payload: watchId }: PayloadAction<string>) {
      delete state.pendingPhotos[watchId];
    },
  },
});

export const {
  setClaims,
  setOwnAccessRequests,
  addPendingPhoto,
  removePendingPhoto,
} = pairingSlice.actions;
