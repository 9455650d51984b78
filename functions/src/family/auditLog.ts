import type { EpochMs } from '@pipit/domain/types/common';
import type { AuditEventType, Guardianship } from '@pipit/domain/types/family';
import { Timestamp, type Transaction } from 'firebase-admin/firestore';
import { getWatchCollection, type WatchRef } from '../runtime/references';

interface NewAuditEvent {
  /** With an id, a retried write replaces the event instead of adding another. */
  id?: string;
  type: AuditEventType;
  actor: Pick<Guardianship, 'userId' | 'relationship'>;
  subjectLabel?: string;
  createdAt: EpochMs;
}

export function recordAuditEvent(
  transaction: Transaction,
  watchRef: WatchRef,
  { id, type, actor, subjectLabel, createdAt }: NewAuditEvent,
): void {
  const auditEvents = getWatchCollection(watchRef, 'auditEvents');
  transaction.set(id ? auditEvents.doc(id) : auditEvents.doc(), {
    type,
    actorId: actor.userId,
    actorLabel: actor.relationship,
    subjectLabel: subjectLabel ?? null,
    createdAt: Timestamp.fromMillis(createdAt),
  });
}
