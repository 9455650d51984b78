import type { User } from '@pipit/domain/types/user';
import { useEffect } from 'react';
import type { Unsubscribe } from '../../platform/adapters';
import { endSession, revalidateSession } from '../../services/authService';
import { subscribeToOwnAccessRequests } from '../../services/accessRequestService';
import type { Session } from '../../services/backend';
import { measureClockOffsetMs } from '../../services/clockService';
import { subscribeToOwnGuardianships } from '../../services/guardianService';
import { subscribeToClaims } from '../../services/pairingService';
import { requestWithRetry } from '../../services/retry';
import type { Observer } from '../../services/snapshots';
import { subscribeToProfile } from '../../services/userService';
import { setProfile } from '../../store/slices/accountSlice';
import { setClockOffset } from '../../store/slices/deviceSlice';
import {
  setClaims,
  setOwnAccessRequests,
} from '../../store/slices/pairingSlice';
import { setOwnGuardianships } from '../../store/slices/watchesSlice';
import { useIsConnected } from '../useConnection';
import { useIsAppActive } from '../useIsAppActive';
import { useSession } from '../useSession';
import { useAppDispatch } from '../useStore';
import { useStoreSubscription } from './useStoreSubscription';

/** Signs out when the user document is gone: the account was deleted. */
function subscribeToExistingProfile(
  session: Session,
  { onData, onError }: Observer<User>,
): Unsubscribe {
  return subscribeToProfile(session, {
    onData: profile => (profile ? onData(profile) : endSession(session)),
    onError,
  });
}

/** Keeps the signed-in user's own documents in the store. */
export function useAccountSync(): void {
  const session = useSession();
  const dispatch = useAppDispatch();
  const isAppActive = useIsAppActive();
  const isConnected = useIsConnected();

  useStoreSubscription(subscribeToExistingProfile, setProfile);
  useStoreSubscription(subscribeToOwnGuardianships, setOwnGuardianships);
  useStoreSubscription(subscribeToClaims, setClaims);
  useStoreSubscription(subscribeToOwnAccessRequests, setOwnAccessRequests);

  useEffect(() => {
    if (isAppActive && isConnected) {
      return requestWithRetry(
        () =>
          Promise.all([
            measureClockOffsetMs(session),
            revalidateSession(session),
          ]),
        ([clockOffsetMs]) => dispatch(setClockOffset(clockOffsetMs)),
      );
    }
  }, [dispatch, isAppActive, isConnected, session]);
}
