import type { Media } from '@pipit/domain/types/message';
import { useCallback, useEffect } from 'react';
import { formatDataUri } from '../../format/dataUri';
import { subscribeToGeofences } from '../../services/geofenceService';
import { subscribeToWatchGuardianships } from '../../services/guardianService';
import { requestWithRetry } from '../../services/retry';
import {
  subscribeToEmergencyContacts,
  subscribeToPhoto,
  subscribeToWatch,
  updateWatchProfile,
} from '../../services/watchService';
import { removePendingPhoto } from '../../store/slices/pairingSlice';
import { updateWatchEntry } from '../../store/slices/watchesSlice';
import { useSession } from '../useSession';
import { useAppDispatch, useAppSelector } from '../useStore';
import {
  useStoreSubscription,
  useWatchStoreSubscription,
} from './useStoreSubscription';

function usePhotoSync(watchId: string): void {
  const photoUri = useAppSelector(
    state => state.watches.entries[watchId]?.watch?.photoUri,
  );
  useStoreSubscription<Media | null>(
    useCallback(
      (session, observer) => {
        if (photoUri) {
          return subscribeToPhoto(session, watchId, photoUri, observer);
        }
        observer.onData(null);
        return () => {};
      },
      [photoUri, watchId],
    ),
    photo =>
      updateWatchEntry({
        watchId,
        photoDataUri: photo ? formatDataUri(photo) : undefined,
      }),
  );
}

function usePendingPhotoUpload(watchId: string): void {
  const session = useSession();
  const dispatch = useAppDispatch();
  const photo = useAppSelector(state => state.pairing.pendingPhotos[watchId]);
  useEffect(() => {
    if (photo) {
      return requestWithRetry(
        () => updateWatchProfile(session, watchId, { photo }),
        () => dispatch(removePendingPhoto(watchId)),
      );
    }
  }, [dispatch, photo, session, watchId]);
}

/** Keeps one watch's entry in the store. */
export function useWatchSync(watchId: string): void {
  useWatchStoreSubscription(watchId, subscribeToWatch, watch =>
    updateWatchEntry({ watchId, watch }),
  );
  useWatchStoreSubscription(watchId, subscribeToGeofences, geofences =>
    updateWatchEntry({ watchId, geofences }),
  );
  useWatchStoreSubscription(
    watchId,
    subscribeToWatchGuardianships,
    guardianships => updateWatchEntry({ watchId, guardianships }),
  );
  useWatchStoreSubscription(
    watchId,
    subscribeToEmergencyContacts,
    emergencyContacts => updateWatchEntry({ watchId, emergencyContacts }),
  );
  usePhotoSync(watchId);
  usePendingPhotoUpload(watchId);
}
