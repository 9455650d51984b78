import { MAX_EMERGENCY_CONTACTS } from '@pipit/domain/limits';
import type {
  AllowedCallers,
  LocationIntervalMin,
  SchoolMode,
} from '@pipit/domain/types/watch';
import {
  doc,
  runTransaction,
  type DocumentReference,
  type DocumentSnapshot,
} from 'firebase/firestore';
import type { Session } from './backend';
import { sendSettingsCommand } from './commandService';
import { enforceTimeout } from './timeout';
import { getWatchCollection, getWatchRef } from './watchService';

type Updater<Value> = (currentValue: Value) => Value;

/**
 * A settings command replaces a whole list, so it must be built from the
 * server's value. Unlike getDocFromServer, a transaction is never answered from
 * the snapshot of an active listener, which may be stale.
 */
function readCurrentDocuments(
  { firestore }: Session,
  references: DocumentReference[],
): Promise<DocumentSnapshot[]> {
  return enforceTimeout(
    runTransaction(firestore, transaction =>
      Promise.all(references.map(reference => transaction.get(reference))),
    ),
  );
}

export function setLocationInterval(
  session: Session,
  watchId: string,
  locationIntervalMin: LocationIntervalMin,
): Promise<void> {
  return sendSettingsCommand(session, watchId, {
    type: 'set_interval',
    payload: { locationIntervalMin },
  });
}

export async function updateEmergencyPhones(
  session: Session,
  watchId: string,
  updateValue: Updater<string[]>,
): Promise<void> {
  const contactsRef = getWatchCollection(session, watchId, 'emergencyContacts');
  const contacts = await readCurrentDocuments(
    session,
    Array.from({ length: MAX_EMERGENCY_CONTACTS }, (_, index) =>
      doc(contactsRef, String(index + 1)),
    ),
  );
  const phonesE164 = contacts.flatMap<string>(
    contact => contact.get('phoneE164') ?? [],
  );
  await sendSettingsCommand(session, watchId, {
    type: 'set_contacts',
    payload: { phonesE164: updateValue(phonesE164) },
  });
}

export async function updateSchoolMode(
  session: Session,
  watchId: string,
  updateValue: Updater<SchoolMode>,
): Promise<void> {
  const [watch] = await readCurrentDocuments(session, [
    getWatchRef(session, watchId),
  ]);
  await sendSettingsCommand(session, watchId, {
    type: 'set_school_mode',
    payload: updateValue(watch.get('schoolMode')),
  });
}

export async function updateAllowedCallers(
  session: Session,
  watchId: string,
  updateValue: Updater<AllowedCallers>,
): Promise<void> {
  const [watch] = await readCurrentDocuments(session, [
    getWatchRef(session, watchId),
  ]);
  await sendSettingsCommand(session, watchId, {
    type: 'set_allowed_callers',
    payload: updateValue(watch.get('allowedCallers')),
  });
}
