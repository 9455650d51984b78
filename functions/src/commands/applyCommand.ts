import type { Command } from '@pipit/domain/types/command';
import type { Timestamp, Transaction } from 'firebase-admin/firestore';
import { recordAuditEvent } from '../family/auditLog';
import type { Dependencies } from '../runtime/dependencies';
import { deriveDocumentId } from '../runtime/deriveDocumentId';
import {
  getGuardianshipRef,
  getParentWatchRef,
  getWatchCollection,
  getWatchRef,
} from '../runtime/references';
import { applySettingsCommand } from './applySettingsCommand';
import { isSettingsCommand, type CommandRef } from './commandState';

/** Records the request even if its requester has left since. */
async function auditListenRequest(
  transaction: Transaction,
  commandRef: CommandRef,
  { ownerId, createdAt }: Command<Timestamp>,
): Promise<void> {
  const watchRef = getParentWatchRef(commandRef);
  const guardianship = await transaction.get(
    getGuardianshipRef(watchRef, ownerId),
  );
  const watch = await transaction.get(watchRef);
  if (watch.data()?.bindingState === 'bound') {
    recordAuditEvent(transaction, watchRef, {
      // The client chooses the command's id, so using it directly could overwrite another event.
      id: deriveDocumentId('listen', commandRef.id),
      type: 'listen_requested',
      actor: guardianship.data() ?? {
        userId: ownerId,
        relationship: 'A former guardian',
      },
      createdAt: createdAt.toMillis(),
    });
  }
}

/** Handles a new Command. Triggers are unordered and may repeat, so it is idempotent. */
export async function applyCommand(
  { firestore }: Dependencies,
  { watchId, commandId }: { watchId: string; commandId: string },
): Promise<void> {
  const commandRef = getWatchCollection(
    getWatchRef(firestore, watchId),
    'commands',
  ).doc(commandId);
  const command = (await commandRef.get()).data();
  if (command?.type === 'listen') {
    await firestore.runTransaction(transaction =>
      auditListenRequest(transaction, commandRef, command),
    );
  } else if (command && isSettingsCommand(command)) {
    await firestore.runTransaction(transaction =>
      applySettingsCommand(transaction, commandRef),
    );
  }
}
