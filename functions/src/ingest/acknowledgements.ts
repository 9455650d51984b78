import { getCommandTimeoutTime, isCommandOpen } from '../commands/commandState';
import { getWatchCollection } from '../runtime/references';
import { Timestamp } from 'firebase-admin/firestore';
import type { IngestContext } from './ingestContext';

/** An acknowledgement of an unknown or finished command is ignored; a late one yields `timeout`. */
export function applyCommandAcks({
  transaction,
  watchRef,
  report,
  commands,
  currentTime,
}: IngestContext): void {
  for (const command of commands.filter(isCommandOpen)) {
    const commandRef = getWatchCollection(watchRef, 'commands').doc(command.id);
    if (currentTime >= getCommandTimeoutTime(command)) {
      transaction.update(commandRef, { state: 'timeout' });
      continue;
    }
    const isSuccessful = report.commandAcks.some(
      ({ id, result }) => id === command.id && result === 'ok',
    );
    transaction.update(commandRef, {
      state: isSuccessful ? 'acked' : 'failed',
      ackedAt: Timestamp.fromMillis(currentTime),
    });
  }
}

export function applyMessageAcks({
  transaction,
  watchRef,
  report,
  messages,
}: IngestContext): void {
  for (const { id, status } of messages) {
    if (status === 'sent' && report.messageAcks.includes(id)) {
      transaction.update(getWatchCollection(watchRef, 'messages').doc(id), {
        status: 'delivered',
      });
    }
  }
}

/** The response carries the stored settings, and the watch resends until it has a response. */
export function clearPendingSettings({ watchUpdate }: IngestContext): void {
  watchUpdate.pendingSettings = [];
}
