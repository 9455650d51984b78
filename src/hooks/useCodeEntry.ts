import { SECOND_MS, VERIFICATION_CODE_LENGTH } from '@pipit/domain/limits';
import { useEffect, useState } from 'react';
import { useAction } from './useAction';

const RESEND_DELAY_MS = 30 * SECOND_MS;

export interface CodeEntry {
  code: string;
  errorMessage?: string;
  isVerifying: boolean;
  /** True when the code was not checked because the request failed. */
  canRetry: boolean;
  isResending: boolean;
  /** 0 when a new code may be requested. */
  resendDelayMs: number;
  changeCode: (code: string) => void;
  submitCode: () => void;
  resendCode: () => void;
}

/** Verifies a sign-in or phone code as soon as it is complete. */
export function useCodeEntry(
  verifyCode: (code: string) => Promise<void>,
  requestCode: () => Promise<void>,
): CodeEntry {
  const [code, setCode] = useState('');
  const [sentAt, setSentAt] = useState(Date.now);
  const [elapsedMs, setElapsedMs] = useState(0);
  const verification = useAction(verifyCode, { isErrorInline: true });
  const resend = useAction(
    async () => {
      await requestCode();
      verification.clearError();
      setCode('');
      setSentAt(Date.now());
      setElapsedMs(0);
    },
    { successMessage: 'A new code is on its way' },
  );

  useEffect(() => {
    const timer = setInterval(
      () => setElapsedMs(Math.min(Date.now() - sentAt, RESEND_DELAY_MS)),
      SECOND_MS / 2,
    );
    return () => clearInterval(timer);
  }, [sentAt]);

  const { errorMessage, failureReason } = verification;
  const isCodeUnusable =
    failureReason === 'code_expired' ||
    failureReason === 'code_attempts_exceeded';
  return {
    code: failureReason ? '' : code,
    errorMessage,
    isVerifying: verification.isPending,
    canRetry: errorMessage !== undefined && failureReason === undefined,
    isResending: resend.isPending,
    resendDelayMs: isCodeUnusable ? 0 : RESEND_DELAY_MS - elapsedMs,
    changeCode(nextCode) {
      setCode(nextCode);
      verification.clearError();
      if (nextCode.length === VERIFICATION_CODE_LENGTH) {
        verification.run(nextCode);
      }
    },
    submitCode: () => verification.run(code),
    resendCode: resend.run,
  };
}
