import type { EpochMs, IsoDate } from './common';
import type { AvatarId } from './watch';

type EmptyRequest = Record<string, never>;

interface Callable<Request, Response = void> {
  request: Request;
  response: Response;
}

export interface PairWatchRequest {
  imei: string;
  pairingToken?: string | null;
  nickname: string;
  birthdate?: IsoDate | null;
  simE164: string;
  relationship: string;
  timeZone: string;
  avatarId?: AvatarId | null;
}

/** The request and response of every callable function, by name. */
export interface Callables {
  getServerTime: Callable<EmptyRequest, { serverTime: EpochMs }>;
  requestSignInCode: Callable<{ email: string }>;
  verifySignInCode: Callable<
    { email: string; code: string },
    { customToken: string }
  >;
  requestPhoneCode: Callable<{ phoneE164: string }>;
  verifyPhoneCode: Callable<{ code: string }>;
  deleteAccount: Callable<EmptyRequest>;

  pairWatch: Callable<
    PairWatchRequest,
    { watchId: string; confirmationCode?: string }
  >;
  /** Also cancels the caller's pending claim, or dismisses their failed one. */
  unpairWatch: Callable<{ watchId: string }>;

  inviteGuardian: Callable<{
    watchId: string;
    email: string;
    relationship: string;
  }>;
  respondToInvitation: Callable<{ watchId: string; isAccepted: boolean }>;
  /** Removes a co-guardian, cancels an invitation, or leaves when userId is the caller. */
  removeGuardian: Callable<{ watchId: string; userId: string }>;
  transferPrimaryRole: Callable<{ watchId: string; userId: string }>;
  requestAccess: Callable<{ imei: string; relationship: string }>;
  respondToAccessRequest: Callable<{ requestId: string; isApproved: boolean }>;
  /** Cancels the caller's pending request, or dismisses their declined one. */
  cancelAccessRequest: Callable<{ requestId: string }>;

  deleteGeofence: Callable<{ watchId: string; geofenceId: string }>;
  confirmPushReceipt: Callable<{ pushMessageId: string }>;
  acknowledgeAlert: Callable<{ watchId: string; alertId: string }>;
  sendSosTest: Callable<{ watchId: string }, { sosTestId: string }>;
  /** `url` is relative to the functions' base URL. */
  createVoiceClipUrl: Callable<
    { watchId: string; messageId: string },
    { url: string }
  >;
}

export type CallableName = keyof Callables;
export type CallableRequest<Name extends CallableName> =
  Callables[Name]['request'];
export type CallableResponse<Name extends CallableName> =
  Callables[Name]['response'];

/** Sent as `details.reason` of an HttpsError, for failures that the app explains. */
export type FailureReason =
  | 'rate_limited'
  | 'code_incorrect'
  | 'code_expired'
  | 'code_attempts_exceeded'
  | 'code_send_failed'
  | 'watch_unknown'
  | 'watch_already_bound'
  | 'pairing_in_progress'
  | 'pairing_token_invalid'
  | 'already_guardian'
  | 'already_invited'
  | 'guardian_limit_reached'
  | 'invitation_not_found'
  | 'access_request_not_found';

export interface FailureDetails {
  reason: FailureReason;
  /** Set for rate_limited. */
  retryAfterS?: number;
}
