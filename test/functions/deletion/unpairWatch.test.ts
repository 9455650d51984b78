import { unpairWatch } from '../../../functions/src/deletion/unpairWatch';
import { requestAccess } from '../../../functions/src/family/requestAccess';
import { pairWatch } from '../../../functions/src/pairing/pairWatch';
import { setUpDependencies } from '../support/dependencies';
import { createFamily, type Family } from '../support/family';
import { addGuardian, createBoundWatch } from '../support/fixtures';
import { buildInvocation } from '../support/invocation';
import { buildPairingRequest } from '../support/pairingRequest';
import { findPathsContaining } from '../support/readDatabase';
import { addWatchHistory } from '../support/watchHistory';

const dependencies = setUpDependencies();

let family: Family;

beforeEach(async () => {
  family = await createFamily(dependencies);
});

function unpairWatchAsPrimary() {
  return unpairWatch(
    dependencies,
    buildInvocation('sam', { watchId: family.watchId }),
  );
}

it('leaves no document that refers to the watch', async () => {
  await addWatchHistory(dependencies, family);
  await addGuardian(dependencies, family.watchId, { state: 'invited' });
  await requestAccess(
    dependencies,
    buildInvocation('kim', { imei: family.imei, relationship: 'Aunt' }),
  );

  await unpairWatchAsPrimary();

  expect(await findPathsContaining(dependencies, family.watchId)).toEqual([]);
});

it('keeps every document of the family’s other watch', async () => {
  const otherWatch = await createBoundWatch(dependencies, { primaryId: 'sam' });
  await addGuardian(dependencies, otherWatch.watchId, { userId: 'alex' });
  await addWatchHistory(dependencies, otherWatch);
  const expectedPaths = await findPathsContaining(
    dependencies,
    otherWatch.watchId,
  );

  await unpairWatchAsPrimary();

  expect(expectedPaths).toContain(`${otherWatch.watchRef.path}/media/byAlex`);
  expect(await findPathsContaining(dependencies, otherWatch.watchId)).toEqual(
    expectedPaths,
  );
});

it('e-mails the active co-guardians', async () => {
  await addGuardian(dependencies, family.watchId, { state: 'removed' });

  await unpairWatchAsPrimary();

  expect(dependencies.mailer.emails).toEqual([
    {
      to: 'alex@example.com',
      subject: 'Mia’s watch was unpaired',
      text: expect.stringContaining('not even for an SOS'),
    },
  ]);
});

it('lets the next family pair the device under a new watch id', async () => {
  await unpairWatchAsPrimary();

  const { watchId } = await pairWatch(
    dependencies,
    buildInvocation('kim', buildPairingRequest(family.imei)),
  );

  expect(watchId).not.toBe(family.watchId);
});
