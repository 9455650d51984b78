import { deleteGeofence } from '../../../functions/src/geofences/deleteGeofence';
import { setUpDependencies } from '../support/dependencies';
import { expectErrorCode } from '../support/expectFailure';
import { buildInvocation } from '../support/invocation';
import { setUpWatch } from '../support/watchHarness';

const dependencies = setUpDependencies();
const watch = setUpWatch(dependencies);

function deleteGeofenceAs(userId: string, geofenceId: string) {
  return deleteGeofence(
    dependencies,
    buildInvocation(userId, { watchId: watch.id, geofenceId }),
  );
}

it.each([
  ['the primary guardian', 'sam'],
  ['its owner', 'alex'],
])('lets %s delete the geofence of a co-guardian', async (_role, userId) => {
  const geofenceId = await watch.addGeofence({ ownerId: 'alex' });

  await deleteGeofenceAs(userId, geofenceId);

  expect(await watch.readCollection('geofences')).toEqual([]);
});

it('refuses a co-guardian who is not the owner', async () => {
  const geofenceId = await watch.addGeofence({ ownerId: 'sam' });

  await expectErrorCode(
    deleteGeofenceAs('alex', geofenceId),
    'permission-denied',
  );
});

it('succeeds for a geofence that is already deleted', async () => {
  await expect(deleteGeofenceAs('alex', 'deleted')).resolves.toBeUndefined();
});

it('deletes a geofence with any id that a client can choose', async () => {
  const geofenceId = 'St. Mary’s';
  await watch.ref
    .collection('geofences')
    .doc(geofenceId)
    .set({ ownerId: 'alex' });

  await deleteGeofenceAs('sam', geofenceId);

  expect(await watch.readCollection('geofences')).toEqual([]);
});
