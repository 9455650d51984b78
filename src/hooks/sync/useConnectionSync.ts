import { SECOND_MS } from '@pipit/domain/limits';
import { useEffect, useId, useState } from 'react';
import { subscribeToConnection } from '../../services/connectionService';
import { subscribeWithRetry } from '../../services/retry';
import {
  clearSubscriptionFailure,
  recordSubscriptionFailure,
} from '../../store/slices/deviceSlice';
import { useIsAppActive } from '../useIsAppActive';
import { useSession } from '../useSession';
import { useAppDispatch, useAppSelector } from '../useStore';

/** A shorter interruption, such as a change from Wi-Fi to cellular, shows no banner. */
const GRACE_PERIOD_MS = 5 * SECOND_MS;

/** Records a failure while Firestore has lost its connection. Its listeners report no error then, and the phone may still have a network. */
export function useConnectionSync(): void {
  const session = useSession();
  const dispatch = useAppDispatch();
  const subscriptionId = useId();
  const isAppActive = useIsAppActive();
  const retryCount = useAppSelector(state => state.device.syncRetryCount);
  const [hasConnection, setHasConnection] = useState(true);

  useEffect(
    () =>
      subscribeWithRetry<boolean>(
        observer => subscribeToConnection(session, observer),
        { onData: setHasConnection },
      ),
    [session],
  );

  useEffect(() => {
    if (hasConnection || !isAppActive) {
      return;
    }
    const timer = setTimeout(
      () => dispatch(recordSubscriptionFailure(subscriptionId)),
      GRACE_PERIOD_MS,
    );
    return () => {
      clearTimeout(timer);
      dispatch(clearSubscriptionFailure(subscriptionId));
    };
  }, [dispatch, hasConnection, isAppActive, retryCount, subscriptionId]);
}
