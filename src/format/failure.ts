import { MAX_ACTIVE_GUARDIANS, MINUTE_MS } from '@pipit/domain/limits';
import type { FailureReason } from '@pipit/domain/types/callables';
import {
  getFailureDetails,
  getFailureKind,
  type FailureKind,
} from '../services/errors';
import { formatDuration } from './time';

const NO_BREAK_SPACE = '\u00A0';

const MESSAGES_BY_REASON: Record<FailureReason, string> = {
  rate_limited: 'That’s too many tries for now.',
  code_incorrect: 'That code isn’t right. Check it and try again.',
  code_expired: 'That code has expired. Ask for a new one.',
  code_attempts_exceeded: 'Too many wrong tries. Ask for a new code.',
  code_send_failed:
    'We couldn’t send the code. Check what you typed and try again.',
  watch_unknown: 'We don’t know a watch with this IMEI. Check the digits.',
  watch_already_bound: 'This watch is already paired with a family.',
  pairing_in_progress:
    'Someone is pairing this watch right now. Scan the code on its screen to pair it yourself.',
  pairing_token_invalid:
    'That code is out of date. Scan the one on the watch’s screen again.',
  already_guardian: 'That person is already a guardian of this watch.',
  already_invited: 'That person already has an invitation.',
  guardian_limit_reached: `A watch can have ${MAX_ACTIVE_GUARDIANS} guardians, and this one is full.`,
  invitation_not_found: 'This invitation is no longer open.',
  access_request_not_found: 'This request is no longer open.',
};

const MESSAGES_BY_KIND: Record<FailureKind, string> = {
  offline: 'You’re offline. Connect and try again.',
  timeout: 'That took too long. Check your connection and try again.',
  unreachable: 'We can’t reach Pipit. Check your connection and try again.',
  denied: 'Not allowed',
  unknown: 'Something went wrong. Please try again.',
};

/** Returns the sentence that the parent reads for any failure. */
export function formatFailure(error: unknown): string {
  const details = getFailureDetails(error);
  if (!details) {
    return MESSAGES_BY_KIND[getFailureKind(error)];
  }
  const message = MESSAGES_BY_REASON[details.reason];
  if (details.retryAfterS === undefined) {
    return message;
  }
  const delay = formatDuration(Math.ceil(details.retryAfterS / 60) * MINUTE_MS);
  return `${message} Try again in ${delay.replaceAll(' ', NO_BREAK_SPACE)}.`;
}
