import { REQUEST_TIMEOUT_MS } from '@pipit/domain/limits';
import { useEffect, useState } from 'react';
import { subscribeWithRetry } from '../services/retry';
import type { Subscribe } from '../services/snapshots';
import { useIsConnected } from './useConnection';

export interface SubscriptionResult<Data> {
  status: 'loading' | 'ready' | 'error';
  /** The last value received. While status is not ready, it may be from the previous `subscribe`. */
  data: Data | undefined;
  retrySubscription: () => void;
}

interface SubscriptionState<Data> {
  data?: Data;
  /** The `subscribe` that hasFailed refers to. */
  source?: Subscribe<Data>;
  hasFailed?: boolean;
}

/** Subscribes to data that is not part of the offline copy. `subscribe` must be memoized. */
export function useSubscription<Data>(
  subscribe: Subscribe<Data>,
): SubscriptionResult<Data> {
  const isConnected = useIsConnected();
  const [retryCount, setRetryCount] = useState(0);
  const [{ data, source, hasFailed }, setState] = useState<
    SubscriptionState<Data>
  >({});

  useEffect(() => {
    const recordFailure = (): void =>
      setState(state => ({
        data: state.data,
        source: subscribe,
        hasFailed: true,
      }));
    const timer = setTimeout(recordFailure, REQUEST_TIMEOUT_MS);
    const unsubscribe = subscribeWithRetry(subscribe, {
      onData(receivedData) {
        clearTimeout(timer);
        setState({ data: receivedData, source: subscribe });
      },
      onError: recordFailure,
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [subscribe, retryCount]);

  function retrySubscription(): void {
    setState({ data });
    setRetryCount(retryCount + 1);
  }

  if (source !== subscribe) {
    return {
      status: isConnected ? 'loading' : 'error',
      data,
      retrySubscription,
    };
  }
  return { status: hasFailed ? 'error' : 'ready', data, retrySubscription };
}
