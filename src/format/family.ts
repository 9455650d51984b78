import { formatPhoneNumber } from '@pipit/domain/input/phoneNumber';
import type {
  AuditEvent,
  AuditEventType,
  Guardianship,
} from '@pipit/domain/types/family';
import { capitalizeText, formatList } from './text';

/** "Dad", or "Mom (you)" for ownUserId. */
export function formatGuardianLabel(
  { userId, relationship }: Guardianship,
  ownUserId: string,
): string {
  return userId === ownUserId ? `${relationship} (you)` : relationship;
}

/** "Dad" or "You and Dad", for the start of a sentence. */
export function formatGuardianList(
  guardians: readonly Guardianship[],
  ownUserId: string,
): string {
  return capitalizeText(
    formatList(
      guardians.map(({ userId, relationship }) =>
        userId === ownUserId ? 'you' : relationship,
      ),
    ),
  );
}

export function formatOptionalPhoneNumber(phoneE164: string | null): string {
  return phoneE164 ? formatPhoneNumber(phoneE164) : 'No phone number yet';
}

export function formatAuditEvent(
  { type, actorId, actorLabel, subjectLabel }: AuditEvent,
  nickname: string,
  ownUserId: string,
): string {
  const actions: Record<AuditEventType, string> = {
    watch_paired: 'paired the watch',
    listen_requested: `asked to listen around ${nickname}`,
    guardian_joined: 'joined as a guardian',
    guardian_left: 'left the family',
    guardian_removed: `removed ${subjectLabel}`,
    primary_transferred: `made ${subjectLabel} the primary guardian`,
    contacts_changed: 'changed the emergency contacts',
    school_mode_changed: 'changed school mode',
    allowed_callers_changed: 'changed the allowed callers',
    sos_acknowledged: 'acknowledged an SOS',
    sos_test_sent: 'sent an SOS test',
  };
  return `${actorId === ownUserId ? 'You' : actorLabel} ${actions[type]}`;
}

/** Explains why a list that the primary guardian manages has no Add row. */
export function formatListFootnote({
  isPrimary,
  isFull,
}: Record<'isPrimary' | 'isFull', boolean>): string | undefined {
  if (!isPrimary) {
    return 'Only the primary guardian can change this.';
  }
  return isFull ? 'The list is full. Remove one to add another.' : undefined;
}
