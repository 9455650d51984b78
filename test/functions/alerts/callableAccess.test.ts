import { acknowledgeAlert } from '../../../functions/src/alerts/acknowledgeAlert';
import { sendSosTest } from '../../../functions/src/alerts/sendSosTest';
import { deleteGeofence } from '../../../functions/src/geofences/deleteGeofence';
import { confirmPushReceipt } from '../../../functions/src/notifications/confirmPushReceipt';
import { setUpDependencies } from '../support/dependencies';
import { expectErrorCode } from '../support/expectFailure';
import { addGuardian } from '../support/fixtures';
import { buildInvocation } from '../support/invocation';
import { readDatabase } from '../support/readDatabase';
import { setUpWatch } from '../support/watchHarness';

const dependencies = setUpDependencies();
const watch = setUpWatch(dependencies);

describe.each(
  Object.entries({
    acknowledgeAlert,
    confirmPushReceipt,
    deleteGeofence,
    sendSosTest,
  }),
)('%s', (_name, handler) => {
  /** Each callable ignores the keys of the others. */
  function callHandlerAs(userId: string | null) {
    const request = {
      watchId: watch.id,
      alertId: 'alert-1',
      geofenceId: 'geofence-1',
      pushMessageId: `${watch.id}__sos__alert-1__0`,
    };
    return handler(dependencies, buildInvocation(userId, request));
  }

  it('refuses a signed-out caller', async () => {
    await expectErrorCode(callHandlerAs(null), 'unauthenticated');
  });

  it('refuses an unrelated user and writes nothing', async () => {
    const documentsBefore = await readDatabase(dependencies);

    await expectErrorCode(callHandlerAs('kim'), 'permission-denied');

    expect(await readDatabase(dependencies)).toEqual(documentsBefore);
  });

  it.each(['invited', 'removed'] as const)(
    'refuses a guardian whose state is %s',
    async state => {
      await addGuardian(dependencies, watch.id, { userId: 'kim', state });

      await expectErrorCode(callHandlerAs('kim'), 'permission-denied');
    },
  );
});
