import type { WithId } from '@pipit/domain/types/common';
import type { Guardianship } from '@pipit/domain/types/family';
import type { Geofence } from '@pipit/domain/types/geofence';
import type { EmergencyContact, Watch } from '@pipit/domain/types/watch';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** A field is undefined until its first snapshot. */
export interface WatchEntry {
  watch?: WithId<Watch> | null;
  photoDataUri?: string;
  geofences?: WithId<Geofence>[];
  guardianships?: WithId<Guardianship>[];
  emergencyContacts?: WithId<EmergencyContact>[];
}

interface WatchesState {
  /** Null until the first snapshot. */
  ownGuardianships: WithId<Guardianship>[] | null;
  /** One entry per active guardianship, keyed by watchId. */
  entries: Record<string, WatchEntry | undefined>;
}

const initialState: WatchesState = { ownGuardianships: null, entries: {} };

/** Returns the ids in the order in which the user got access. */
export function getActiveWatchIds(
  guardianships: readonly Guardianship[],
): string[] {
  return guardianships
    .filter(guardianship => guardianship.state === 'active')
    .sort((first, second) => first.createdAt - second.createdAt)
    .map(guardianship => guardianship.watchId);
}

/** Returns one value per active guardianship, keyed by watchId: the existing one, or else initialValue. */
export function retainActiveWatches<Value>(
  valuesByWatchId: Record<string, Value | undefined>,
  guardianships: readonly Guardianship[],
  initialValue: Value,
): Record<string, Value> {
  return Object.fromEntries(
    getActiveWatchIds(guardianships).map(watchId => [
      watchId,
      valuesByWatchId[watchId] ?? initialValue,
    ]),
  );
}

export const watchesSlice = createSlice({
  name: 'watches',
  initialState,
  reducers: {
    /** Every slice drops the data of a watch that has no active guardianship in the payload. */
    setOwnGuardianships(
      state,
      { payload }: PayloadAction<WithId<Guardianship>[]>,
    ) {
      state.ownGuardianships = payload;
      state.entries = retainActiveWatches(state.entries, payload, {});
    },
    updateWatchEntry(
      state,
      {
        payload: { watchId, ...fields },
      }: PayloadAction<WatchEntry & { watchId: string }>,
    ) {
      const entry = state.entries[watchId];
      if (entry) {
        Object.assign(entry, fields);
      }
    },
  },
});

export const { setOwnGuardianships, updateWatchEntry } = watchesSlice.actions;
