import { getGuardianshipRef } from '../../../functions/src/runtime/references';
import { firestore, fixtureDependencies } from '../../support/fixtures/admin';
import { waitUntil } from '../../support/fixtures/waitUntil';
import { createBoundWatch } from '../support/fixtures';

const TRIGGER_TIMEOUT_MS = 30_000;

it('renames the guardianship when the user document is renamed', async () => {
  const { watchRef, primaryId } = await createBoundWatch(fixtureDependencies);
  const guardianshipRef = getGuardianshipRef(watchRef, primaryId);

  await firestore.doc(`users/${primaryId}`).update({ displayName: 'Samira' });

  await expect(
    waitUntil(
      async () => (await guardianshipRef.get()).get('displayName') === 'Samira',
      TRIGGER_TIMEOUT_MS,
    ),
  ).resolves.toBe(true);
});
