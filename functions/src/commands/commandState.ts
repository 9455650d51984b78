import { COMMAND_TIMEOUT_MS } from '@pipit/domain/limits';
import type { Command, CommandState } from '@pipit/domain/types/command';
import type { EpochMs } from '@pipit/domain/types/common';
import type { DocumentReference, Timestamp } from 'firebase-admin/firestore';

export const OPEN_COMMAND_STATES: CommandState[] = ['queued', 'sent'];

export type CommandRef = DocumentReference<Command<Timestamp>>;

export function isCommandOpen({ state }: Command<Timestamp>): boolean {
  return OPEN_COMMAND_STATES.includes(state);
}

export function isSettingsCommand({ type }: Pick<Command, 'type'>): boolean {
  return type.startsWith('set_');
}

export function getCommandTimeoutTime({
  createdAt,
}: Command<Timestamp>): EpochMs {
  return createdAt.toMillis() + COMMAND_TIMEOUT_MS;
}

/** Moves an overdue command to `timeout`, unless it has finished meanwhile. */
export async function timeOutCommand(commandRef: CommandRef): Promise<void> {
  await commandRef.firestore.runTransaction(async transaction => {
    const command = (await transaction.get(commandRef)).data();
    if (command && isCommandOpen(command)) {
      transaction.update(commandRef, { state: 'timeout' });
    }
  });
}
