import type { Command, CommandState } from '@pipit/domain/types/command';
import type { EpochMs } from '@pipit/domain/types/common';
import type { DownlinkCommand } from '@pipit/domain/types/watchApi';
import type {
  Query,
  QueryDocumentSnapshot,
  Timestamp,
} from 'firebase-admin/firestore';
import {
  getCommandTimeoutTime,
  isSettingsCommand,
  OPEN_COMMAND_STATES,
} from '../commands/commandState';
import type { Guardian } from '../notifications/recipients';
import { getWatchCollection, type WatchRef } from '../runtime/references';
import { attemptWrite } from '../runtime/writeConflicts';

type CommandSnapshot = QueryDocumentSnapshot<Command<Timestamp>>;

export function queryOpenCommands(
  watchRef: WatchRef,
): Query<Command<Timestamp>> {
  return getWatchCollection(watchRef, 'commands').where(
    'state',
    'in',
    OPEN_COMMAND_STATES,
  );
}

/** The precondition keeps a poll from overwriting a concurrent acknowledgement. */
async function setCommandState(
  snapshot: CommandSnapshot,
  state: CommandState,
): Promise<void> {
  if (snapshot.data().state !== state) {
    await attemptWrite(
      snapshot.ref.update({ state }, { lastUpdateTime: snapshot.updateTime }),
    );
  }
}

/** Returns null when the command cannot be executed for requester. */
function buildPayload(
  command: Command<Timestamp>,
  requester: Guardian | undefined,
): DownlinkCommand['payload'] | null {
  if (!requester) {
    return null;
  }
  if (command.type === 'listen') {
    return requester.phoneE164 ? { phoneE164: requester.phoneE164 } : null;
  }
  return command.payload;
}

async function deliverCommand(
  snapshot: CommandSnapshot,
  guardians: Guardian[],
  currentTime: EpochMs,
): Promise<DownlinkCommand | null> {
  const command = snapshot.data();
  if (currentTime >= getCommandTimeoutTime(command)) {
    await setCommandState(snapshot, 'timeout');
    return null;
  }
  // Until applyCommand has stored the value, the config does not contain it.
  if (isSettingsCommand(command) && !command.isApplied) {
    return null;
  }
  const requester = guardians.find(({ userId }) => userId === command.ownerId);
  const payload = buildPayload(command, requester);
  await setCommandState(snapshot, payload ? 'sent' : 'failed');
  return payload && { id: snapshot.id, type: command.type, payload };
}

/** Returns the commands that the watch must execute, oldest first, and moves them to `sent`. */
export async function deliverCommands(
  snapshots: CommandSnapshot[],
  guardians: Guardian[],
  currentTime: EpochMs,
): Promise<DownlinkCommand[]> {
  const commands = await Promise.all(
    snapshots
      .toSorted(
        (first, second) =>
          first.data().createdAt.toMillis() -
          second.data().createdAt.toMillis(),
      )
      .map(snapshot => deliverCommand(snapshot, guardians, currentTime)),
  );
  return commands.filter(command => command !== null);
}
