import type { TestDependencies } from './dependencies';
import { addGuardian, createBoundWatch, createUser } from './fixtures';

export type Family = Awaited<ReturnType<typeof createFamily>>;

/** Creates the watch "Mia" with the primary `sam` ("Mom") and the co-guardian `alex` ("Dad"), and the unrelated user `kim`. */
export async function createFamily(dependencies: TestDependencies) {
  await Promise.all([
    createUser(dependencies, {
      authSubject: 'sam',
      displayName: 'Sam',
      phoneE164: '+15415550117',
    }),
    createUser(dependencies, {
      authSubject: 'alex',
      displayName: 'Alex',
      phoneE164: '+15415550163',
    }),
    createUser(dependencies, {
      authSubject: 'kim',
      displayName: 'Kim',
      phoneE164: '+15415550171',
    }),
  ]);
  const watch = await createBoundWatch(dependencies, { primaryId: 'sam' });
  await addGuardian(dependencies, watch.watchId, {
    userId: 'alex',
    invitedBy: 'sam',
    invitedByName: 'Sam',
  });
  return watch;
}

export async function readGuardianship({ watchRef }: Family, userId: string) {
  const path = `guardianships/${watchRef.id}_${userId}`;
  return (await watchRef.firestore.doc(path).get()).data();
}

export async function readAuditEvents({ watchRef }: Family) {
  const { docs } = await watchRef.collection('auditEvents').get();
  return docs.map(event => event.data());
}
