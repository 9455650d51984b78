import type { User } from '@pipit/domain/types/user';
import { listDocuments, readDocuments } from '../runtime/readDocuments';
import {
  getCollection,
  getWatchCollection,
  queryActiveGuardianships,
  type WatchRef,
} from '../runtime/references';

export interface Guardian extends Pick<
  User,
  'email' | 'phoneE164' | 'notificationSettings'
> {
  userId: string;
  relationship: string;
}

export interface Recipients {
  /** The active guardians: the primary, then the others by createdAt. */
  guardians: Guardian[];
  emergencyPhonesE164: string[];
}

async function loadGuardians(watchRef: WatchRef): Promise<Guardian[]> {
  const guardianships = listDocuments(
    await queryActiveGuardianships(watchRef).get(),
  ).sort(
    (first, second) =>
      Number(second.role === 'primary') - Number(first.role === 'primary') ||
      first.createdAt.toMillis() - second.createdAt.toMillis(),
  );
  const users = await readDocuments(
    watchRef.firestore,
    getCollection(watchRef.firestore, 'users'),
    guardianships.map(({ userId }) => userId),
  );
  return guardianships.flatMap(({ userId, relationship }) => {
    const user = users.find(({ id }) => id === userId);
    return user ? { ...user, userId, relationship } : [];
  });
}

export async function loadRecipients(watchRef: WatchRef): Promise<Recipients> {
  const [guardians, contacts] = await Promise.all([
    loadGuardians(watchRef),
    // The document id is the contact's order.
    getWatchCollection(watchRef, 'emergencyContacts').get(),
  ]);
  return {
    guardians,
    emergencyPhonesE164: listDocuments(contacts).map(
      ({ phoneE164 }) => phoneE164,
    ),
  };
}

/** Returns the guardians' verified numbers, then the emergency contacts, without duplicates. */
export function listFamilyPhones({
  guardians,
  emergencyPhonesE164,
}: Recipients): string[] {
  const guardianPhones = guardians.flatMap(({ phoneE164 }) => phoneE164 ?? []);
  return [...new Set([...guardianPhones, ...emergencyPhonesE164])];
}
