import type { WatchAlert } from '@pipit/domain/alertFeed';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { getActiveWatchIds, setOwnGuardianships } from './watchesSlice';

/** A list is undefined until its first snapshot. */
export interface AlertEntry {
  watchId: string;
  /** The first page, newest first. */
  recentAlerts?: WatchAlert[];
  openSosAlerts?: WatchAlert[];
}

interface AlertsState {
  /** One entry per active guardianship. */
  entries: AlertEntry[];
}

const initialState: AlertsState = { entries: [] };

function findEntry(
  { entries }: AlertsState,
  watchId: string,
): AlertEntry | undefined {
  return entries.find(entry => entry.watchId === watchId);
}

export const alertsSlice = createSlice({
  name: 'alerts',
  initialState,
  reducers: {
    updateAlertEntry(state, { payload }: PayloadAction<AlertEntry>) {
      const entry = findEntry(state, payload.watchId);
      if (entry) {
        Object.assign(entry, payload);
      }
    },
  },
  extraReducers(builder) {
    builder.addCase(setOwnGuardianships, (state, { payload }) => {
      state.entries = getActiveWatchIds(payload).map(
        watchId => findEntry(state, watchId) ?? { watchId },
      );
    });
  },
});

export const { updateAlertEntry } = alertsSlice.actions;
