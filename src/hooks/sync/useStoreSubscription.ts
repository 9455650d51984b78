import { REQUEST_TIMEOUT_MS } from '@pipit/domain/limits';
import type { UnknownAction } from '@reduxjs/toolkit';
import { useCallback, useEffect, useEffectEvent, useId } from 'react';
import type { Unsubscribe } from '../../platform/adapters';
import type { Session } from '../../services/backend';
import { subscribeWithRetry } from '../../services/retry';
import type { Observer } from '../../services/snapshots';
import {
  clearSubscriptionFailure,
  recordSubscriptionFailure,
} from '../../store/slices/deviceSlice';
import { useSession } from '../useSession';
import { useAppDispatch, useAppSelector } from '../useStore';

type ActionCreator<Data> = (data: Data) => UnknownAction;

/** Dispatches each value of a subscription, and records its failures for ConnectionBanner. `subscribe` must be stable. */
export function useStoreSubscription<Data>(
  subscribe: (session: Session, observer: Observer<Data>) => Unsubscribe,
  createAction: ActionCreator<Data>,
): void {
  const session = useSession();
  const dispatch = useAppDispatch();
  const subscriptionId = useId();
  const retryCount = useAppSelector(state => state.device.syncRetryCount);
  const dispatchData = useEffectEvent((data: Data) =>
    dispatch(createAction(data)),
  );

  useEffect(() => {
    const recordFailure = (): void => {
      dispatch(recordSubscriptionFailure(subscriptionId));
    };
    const timer = setTimeout(recordFailure, REQUEST_TIMEOUT_MS);
    const clearFailure = (): void => {
      clearTimeout(timer);
      dispatch(clearSubscriptionFailure(subscriptionId));
    };
    const unsubscribe = subscribeWithRetry<Data>(
      observer => subscribe(session, observer),
      {
        onData(data) {
          clearFailure();
          dispatchData(data);
        },
        onError: recordFailure,
      },
    );
    return () => {
      clearFailure();
      unsubscribe();
    };
  }, [dispatch, retryCount, session, subscribe, subscriptionId]);
}

export function useWatchStoreSubscription<Data>(
  watchId: string,
  subscribe: (
    session: Session,
    watchId: string,
    observer: Observer<Data>,
  ) => Unsubscribe,
  createAction: ActionCreator<Data>,
): void {
  useStoreSubscription<Data>(
    useCallback(
      (session, observer) => subscribe(session, watchId, observer),
      [subscribe, watchId],
    ),
    createAction,
  );
}
