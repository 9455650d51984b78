import type { FailureReason } from '@pipit/domain/types/callables';
import { useRef, useState } from 'react';
import { useToast } from '../contexts/ToastContext';
import { formatFailure } from '../format/failure';
import { getFailureDetails, RequestError } from '../services/errors';
import { useIsConnected } from './useConnection';

export interface Action<Args extends unknown[] = []> {
  /** Resolves to true on success and never rejects. A call while isPending is ignored. */
  run: (...args: Args) => Promise<boolean>;
  isPending: boolean;
  errorMessage?: string;
  failureReason?: FailureReason;
  clearError: () => void;
}

interface ActionOptions {
  successMessage?: string;
  /** The caller shows errorMessage, so no toast is shown. */
  isErrorInline?: boolean;
}

type Failure = Pick<Action, 'errorMessage' | 'failureReason'>;

/** Tracks the progress of a request to the backend, and refuses it while the phone is offline. */
export function useAction<Args extends unknown[]>(
  sendRequest: (...args: Args) => Promise<unknown>,
  { successMessage, isErrorInline = false }: ActionOptions = {},
): Action<Args> {
  const showToast = useToast();
  const isConnected = useIsConnected();
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [failure, setFailure] = useState<Failure | null>(null);

  async function runAction(...args: Args): Promise<boolean> {
    if (isPendingRef.current) {
      return false;
    }
    isPendingRef.current = true;
    setIsPending(true);
    setFailure(null);
    try {
      if (!isConnected) {
        throw new RequestError(
          'offline',
          'The device has no network connection',
        );
      }
      await sendRequest(...args);
      if (successMessage) {
        showToast(successMessage);
      }
      return true;
    } catch (error) {
      const errorMessage = formatFailure(error);
      setFailure({
        errorMessage,
        failureReason: getFailureDetails(error)?.reason,
      });
      if (!isErrorInline) {
        showToast(errorMessage, 'danger');
      }
      return false;
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return {
    run: runAction,
    isPending,
    ...failure,
    clearError: () => setFailure(null),
  };
}
