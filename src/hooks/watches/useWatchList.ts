import type { WithId } from '@pipit/domain/types/common';
import type { AccessRequest, Guardianship } from '@pipit/domain/types/family';
import type { Watch } from '@pipit/domain/types/watch';
import { shallowEqual } from 'react-redux';
import type { WatchEntry } from '../../store/slices/watchesSlice';
import { useClaims } from '../pairing/useClaims';
import { useAppSelector } from '../useStore';
import { useIsWatchListLoaded, useWatchIds } from '../useWatch';

interface WatchList {
  isLoaded: boolean;
  isEmpty: boolean;
  watchIds: string[];
  claims: WithId<Watch>[];
  invitations: WithId<Guardianship>[];
  ownAccessRequests: WithId<AccessRequest>[];
}

export function useWatchList(): WatchList {
  const isLoaded = useIsWatchListLoaded();
  const items = {
    watchIds: useWatchIds(),
    claims: useClaims(),
    invitations: useAppSelector(
      state =>
        state.watches.ownGuardianships?.filter(
          guardianship => guardianship.state === 'invited',
        ) ?? [],
      shallowEqual,
    ),
    ownAccessRequests: useAppSelector(state => state.pairing.ownAccessRequests),
  };
  return {
    ...items,
    isLoaded,
    isEmpty: isLoaded && Object.values(items).every(list => list.length === 0),
  };
}

/** Returns false while the entry is still loading. */
function lacksSosRecipient({
  emergencyContacts,
  guardianships,
}: WatchEntry = {}): boolean {
  return (
    emergencyContacts?.length === 0 &&
    guardianships !== undefined &&
    guardianships.every(guardianship => guardianship.phoneE164 === null)
  );
}

/** Returns true when an SOS from one of the user's watches would reach no phone number. */
export function useIsSosNumberMissing(): boolean {
  return useAppSelector(
    state =>
      !state.account.profile?.phoneE164 &&
      Object.values(state.watches.entries).some(entry =>
        lacksSosRecipient(entry),
      ),
  );
}
