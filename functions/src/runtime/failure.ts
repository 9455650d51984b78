import type {
  FailureDetails,
  FailureReason,
} from '@pipit/domain/types/callables';
import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/https';

const ERROR_CODES: Record<FailureReason, FunctionsErrorCode> = {
  rate_limited: 'resource-exhausted',
  code_incorrect: 'invalid-argument',
  code_expired: 'failed-precondition',
  code_attempts_exceeded: 'resource-exhausted',
  code_send_failed: 'unavailable',
  watch_unknown: 'not-found',
  watch_already_bound: 'already-exists',
  pairing_in_progress: 'failed-precondition',
  pairing_token_invalid: 'invalid-argument',
  already_guardian: 'already-exists',
  already_invited: 'already-exists',
  guardian_limit_reached: 'failed-precondition',
  invitation_not_found: 'not-found',
  access_request_not_found: 'not-found',
};

/** Creates the HttpsError of a failure that the app explains by its reason. */
export function createFailure(
  reason: FailureReason,
  message: string,
  extraDetails?: Omit<FailureDetails, 'reason'>,
): HttpsError {
  return new HttpsError(ERROR_CODES[reason], message, {
    reason,
    ...extraDetails,
  });
}
