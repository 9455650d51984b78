import type { WithId } from '@pipit/domain/types/common';
import type { Guardianship } from '@pipit/domain/types/family';
import type { Geofence } from '@pipit/domain/types/geofence';
import type {
  AvatarId,
  EmergencyContact,
  Watch,
} from '@pipit/domain/types/watch';
import { shallowEqual } from 'react-redux';
import type { RootState } from '../store/createStore';
import { getActiveWatchIds } from '../store/slices/watchesSlice';
import { useAppSelector } from './useStore';

const EMPTY_LIST: never[] = [];

function selectWatchIds(state: RootState): string[] {
  return getActiveWatchIds(state.watches.ownGuardianships ?? []);
}

/** Throws for a watch that is not loaded. WatchGuard ensures that a route's watch is. */
function selectWatch(state: RootState, watchId: string): WithId<Watch> {
  const watch = state.watches.entries[watchId]?.watch;
  if (!watch) {
    throw new Error(`Watch ${watchId} is not in the store`);
  }
  return watch;
}

/** Returns the id of each watch that the user is an active guardian of, loaded or not. */
export function useWatchIds(): string[] {
  return useAppSelector(selectWatchIds, shallowEqual);
}

export function useIsWatchListLoaded(): boolean {
  return useAppSelector(state => state.watches.ownGuardianships !== null);
}

export function useIsWatchLoaded(watchId: string): boolean {
  return useAppSelector(state =>
    Boolean(state.watches.entries[watchId]?.watch),
  );
}

export function useWatch(watchId: string): WithId<Watch> {
  return useAppSelector(state => selectWatch(state, watchId));
}

/** Unlike useWatch, does not re-render on each report. */
export function useNickname(watchId: string): string {
  return useAppSelector(state => selectWatch(state, watchId).nickname);
}

export interface WatchAvatarSource {
  avatarId: AvatarId;
  photoDataUri?: string;
}

export function useWatchAvatar(watchId: string): WatchAvatarSource {
  return useAppSelector(state => {
    const { avatarId, photoUri } = selectWatch(state, watchId);
    return {
      avatarId,
      photoDataUri: photoUri
        ? state.watches.entries[watchId]?.photoDataUri
        : undefined,
    };
  }, shallowEqual);
}

export function useGeofences(watchId: string): WithId<Geofence>[] {
  return useAppSelector(
    state => state.watches.entries[watchId]?.geofences ?? EMPTY_LIST,
  );
}

/** Returns the watch's guardianships in every state. */
export function useGuardianships(watchId: string): WithId<Guardianship>[] {
  return useAppSelector(
    state => state.watches.entries[watchId]?.guardianships ?? EMPTY_LIST,
  );
}

export function useEmergencyContacts(
  watchId: string,
): WithId<EmergencyContact>[] {
  return useAppSelector(
    state => state.watches.entries[watchId]?.emergencyContacts ?? EMPTY_LIST,
  );
}

export function useIsPrimaryGuardian(watchId: string): boolean {
  return useAppSelector(
    state =>
      state.watches.ownGuardianships?.find(
        guardianship => guardianship.watchId === watchId,
      )?.role === 'primary',
  );
}
