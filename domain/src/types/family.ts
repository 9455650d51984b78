import type { EpochMs } from './common';

/** guardianships/{watchId}_{userId} */
export interface Guardianship<Time = EpochMs> {
  watchId: string;
  userId: string;
  role: 'primary' | 'co';
  state: 'invited' | 'active' | 'removed';
  /** The guardian's label on screens, on the watch and in the audit log: "Mom". */
  relationship: string;
  invitedBy: string | null;
  createdAt: Time;

  // Server-maintained copies for display. Senders read the User document.
  email: string;
  displayName: string;
  /** Null unless state is active and the user has a verified number. */
  phoneE164: string | null;
  watchNickname: string;
  invitedByName: string | null;
}

/** accessRequests/{id}. The requester reads it, so it holds no data about the child. */
export interface AccessRequest<Time = EpochMs> {
  watchId: string;
  imei: string;
  requesterId: string;
  requesterName: string;
  requesterEmail: string;
  relationship: string;
  /** An approved or cancelled request is deleted. */
  state: 'pending' | 'declined';
  createdAt: Time;
}

export type AuditEventType =
  | 'watch_paired'
  | 'listen_requested'
  | 'guardian_joined'
  | 'guardian_left'
  | 'guardian_removed'
  | 'primary_transferred'
  | 'contacts_changed'
  | 'school_mode_changed'
  | 'allowed_callers_changed'
  | 'sos_acknowledged'
  | 'sos_test_sent';

/** watches/{watchId}/auditEvents/{id} */
export interface AuditEvent<Time = EpochMs> {
  type: AuditEventType;
  actorId: string;
  actorLabel: string;
  /** The guardian who was removed or who became the primary. */
  subjectLabel: string | null;
  createdAt: Time;
}
