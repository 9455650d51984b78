import type { Unsubscribe } from 'firebase/firestore';
import type { Observer, Subscribe } from './snapshots';

const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/**
 * Resubscribes after each error, with exponential backoff. The SDK recovers
 * from network errors itself, but ends a listener on any other error.
 */
export function subscribeWithRetry<Data>(
  subscribe: Subscribe<Data>,
  { onData, onError }: Pick<Observer<Data>, 'onData'> & Partial<Observer<Data>>,
): Unsubscribe {
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribe: Unsubscribe;

  function startSubscription(): void {
    unsubscribe = subscribe({
      onData(data) {
        retryDelayMs = INITIAL_RETRY_DELAY_MS;
        onData(data);
      },
      onError(error) {
        retryTimer = setTimeout(startSubscription, retryDelayMs);
        retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
        onError?.(error);
      },
    });
  }

  startSubscription();
  return () => {
    clearTimeout(retryTimer);
    unsubscribe();
  };
}

/** Repeats sendRequest until it succeeds or the returned function is called. */
export function requestWithRetry<Result>(
  sendRequest: () => Promise<Result>,
  onResult: (result: Result) => void = () => {},
): Unsubscribe {
  return subscribeWithRetry<Result>(
    ({ onData, onError }) => {
      let isCancelled = false;
      sendRequest().then(
        result => !isCancelled && onData(result),
        error => !isCancelled && onError(error),
      );
      return () => {
        isCancelled = true;
      };
    },
    { onData: onResult },
  );
}
