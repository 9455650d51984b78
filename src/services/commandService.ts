import type {
  Command,
  CommandRequest,
  SettingsCommandRequest,
} from '@pipit/domain/types/command';
import { doc, serverTimestamp, type Unsubscribe } from 'firebase/firestore';
import type { Session } from './backend';
import { commitWrites } from './commitWrites';
import { subscribeToDocument, type Observer } from './snapshots';
import { enforceTimeout } from './timeout';
import { getWatchCollection } from './watchService';

/** Resolves to the id of the new command. Rejects while offline; nothing is queued. */
export async function createCommand(
  session: Session,
  watchId: string,
  request: CommandRequest,
): Promise<string> {
  const commandRef = doc(getWatchCollection(session, watchId, 'commands'));
  await commitWrites(session, transaction =>
    transaction.set(commandRef, {
      ...request,
      ownerId: session.userId,
      state: 'queued',
      createdAt: serverTimestamp(),
    }),
  );
  return commandRef.id;
}

export function subscribeToCommand(
  session: Session,
  watchId: string,
  commandId: string,
  observer: Observer<Command | null>,
): Unsubscribe {
  return subscribeToDocument<Command>(
    doc(getWatchCollection(session, watchId, 'commands'), commandId),
    observer,
  );
}

/** Resolves once the server has stored the setting, which does not depend on the watch being online. */
export async function sendSettingsCommand(
  session: Session,
  watchId: string,
  request: SettingsCommandRequest,
): Promise<void> {
  const commandId = await createCommand(session, watchId, request);
  let unsubscribe: Unsubscribe | undefined;
  const outcome = new Promise<void>((resolve, reject) => {
    unsubscribe = subscribeToCommand(session, watchId, commandId, {
      onData(command) {
        if (command?.isApplied) {
          resolve();
        } else if (command?.state === 'failed') {
          reject(new Error(`${request.type} command ${commandId} failed`));
        }
      },
      onError: reject,
    });
  });
  await enforceTimeout(outcome).finally(unsubscribe);
}
