import type { Guardianship } from '@pipit/domain/types/family';
import type { User } from '@pipit/domain/types/user';
import type { EmergencyContact } from '@pipit/domain/types/watch';
import type { QuerySnapshot, Timestamp } from 'firebase-admin/firestore';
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

export interface FamilyPhones {
  /** The active guardians, in the order of listGuardianships. */
  guardians: Pick<Guardian, 'phoneE164'>[];
  emergencyPhonesE164: string[];
}

export interface Recipients extends FamilyPhones {
  guardians: Guardian[];
}

/** Returns the primary, then the others by createdAt. */
export function listGuardianships(
  snapshot: QuerySnapshot<Guardianship<Timestamp>>,
): Guardianship<Timestamp>[] {
  return listDocuments(snapshot).sort(
    (first, second) =>
      Number(second.role === 'primary') - Number(first.role === 'primary') ||
      first.createdAt.toMillis() - second.createdAt.toMillis(),
  );
}

/** The document id is the contact's order, so snapshot is already sorted. */
export function listEmergencyPhones(
  snapshot: QuerySnapshot<EmergencyContact>,
): string[] {
  return listDocuments(snapshot).map(({ phoneE164 }) => phoneE164);
}

async function loadGuardians(watchRef: WatchRef): Promise<Guardian[]> {
  const guardianships = listGuardianships(
    await queryActiveGuardianships(watchRef).get(),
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
    getWatchCollection(watchRef, 'emergencyContacts').get(),
  ]);
  return { guardians, emergencyPhonesE164: listEmergencyPhones(contacts) };
}

/** Returns the guardians' verified numbers, then the emergency contacts, without duplicates. */
export function listFamilyPhones({
  guardians,
  emergencyPhonesE164,
}: FamilyPhones): string[] {
  const guardianPhones = guardians.flatMap(({ phoneE164 }) => phoneE164 ?? []);
  return [...new Set([...guardianPhones, ...emergencyPhonesE164])];
}
