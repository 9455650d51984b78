import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PermissionName, PermissionStatus } from '../../platform/adapters';

/** State of this launch. It is not persisted, and it outlives a sign-out. */
interface DeviceState {
  isAuthResolved: boolean;
  isConnected: boolean;
  /** The server's time minus the phone's. */
  clockOffsetMs: number;
  permissions: Partial<Record<PermissionName, PermissionStatus>>;
  failedSubscriptionIds: Record<string, true>;
  /** Incrementing it restarts every subscription that feeds the store. */
  syncRetryCount: number;
}

const initialState: DeviceState = {
  isAuthResolved: false,
  isConnected: true,
  clockOffsetMs: 0,
  permissions: {},
  failedSubscriptionIds: {},
  syncRetryCount: 0,
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    markAuthResolved(state) {
      state.isAuthResolved = true;
    },
    setIsConnected(state, { payload }: PayloadAction<boolean>) {
      state.isConnected = payload;
    },
    setClockOffset(state, { payload }: PayloadAction<number>) {
      state.clockOffsetMs = payload;
    },
    setPermissionStatus(
      state,
      {
        payload,
      }: PayloadAction<{ name: PermissionName; status: PermissionStatus }>,
    ) {
      state.permissions[payload.name] = payload.status;
    },
    recordSubscriptionFailure(
      state,
      { payload: subscriptionId }: PayloadAction<string>,
    ) {
      state.failedSubscriptionIds[subscriptionId] = true;
    },
    clearSubscriptionFailure(
      state,
      { payload: subscriptionId }: PayloadAction<string>,
    ) {
      delete state.failedSubscriptionIds[subscriptionId];
    },
    restartSync(state) {
      state.syncRetryCount += 1;
    },
  },
});

export const {
  markAuthResolved,
  setIsConnected,
  setClockOffset,
  setPermissionStatus,
  recordSubscriptionFailure,
  clearSubscriptionFailure,
  restartSync,
} = deviceSlice.actions;
