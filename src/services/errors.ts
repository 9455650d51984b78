import type { FailureDetails } from '@pipit/domain/types/callables';

/** The categories of failure that the app handles differently. */
export type FailureKind =
  'offline' | 'timeout' | 'unreachable' | 'denied' | 'unknown';

/** A failure that the app detects itself, before or while it waits for Firebase. */
export class RequestError extends Error {
  readonly kind: 'offline' | 'timeout';

  constructor(kind: 'offline' | 'timeout', message: string) {
    super(message);
    this.kind = kind;
  }
}

const FAILURE_KINDS_BY_CODE: Record<string, FailureKind | undefined> = {
  'permission-denied': 'denied',
  unauthenticated: 'denied',
  'functions/permission-denied': 'denied',
  'functions/unauthenticated': 'denied',
  'deadline-exceeded': 'timeout',
  'functions/deadline-exceeded': 'timeout',
  unavailable: 'unreachable',
  'functions/unavailable': 'unreachable',
  // The Functions SDK reports a failed fetch as internal.
  'functions/internal': 'unreachable',
  'auth/network-request-failed': 'unreachable',
};

export function getFailureKind(error: unknown): FailureKind {
  if (error instanceof RequestError) {
    return error.kind;
  }
  const code = (error as { code?: string } | null)?.code ?? '';
  return FAILURE_KINDS_BY_CODE[code] ?? 'unknown';
}

/** Returns the details that a callable attached to its HttpsError. */
export function getFailureDetails(error: unknown): FailureDetails | undefined {
  return (error as { details?: FailureDetails } | null)?.details;
}
