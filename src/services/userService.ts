import type { WithId } from '@pipit/domain/types/common';
import type { NotificationSettings, User } from '@pipit/domain/types/user';
import {
  doc,
  type DocumentReference,
  type Unsubscribe,
} from 'firebase/firestore';
import type { Session } from './backend';
import { callFunction } from './callFunction';
import { commitWrites } from './commitWrites';
import { subscribeToDocument, type Observer } from './snapshots';

export function getUserRef({ firestore, userId }: Session): DocumentReference {
  return doc(firestore, 'users', userId);
}

export function subscribeToProfile(
  session: Session,
  observer: Observer<WithId<User> | null>,
): Unsubscribe {
  return subscribeToDocument(getUserRef(session), observer);
}

export function updateDisplayName(
  session: Session,
  displayName: string,
): Promise<void> {
  return commitWrites(session, transaction =>
    transaction.update(getUserRef(session), { displayName }),
  );
}

export function updateNotificationSetting(
  session: Session,
  name: keyof NotificationSettings,
  isEnabled: boolean,
): Promise<void> {
  return commitWrites(session, transaction =>
    transaction.update(
      getUserRef(session),
      `notificationSettings.${name}`,
      isEnabled,
    ),
  );
}

export function requestPhoneCode(
  session: Session,
  phoneE164: string,
): Promise<void> {
  return callFunction(session, 'requestPhoneCode', { phoneE164 });
}

export function verifyPhoneCode(session: Session, code: string): Promise<void> {
  return callFunction(session, 'verifyPhoneCode', { code });
}

export function deleteAccount(session: Session): Promise<void> {
  return callFunction(session, 'deleteAccount', {});
}
