import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@pipit/domain/limits';
import { Timestamp } from 'firebase-admin/firestore';
import { acknowledgeAlert } from '../../../functions/src/alerts/acknowledgeAlert';
import { setUpDependencies, START_TIME } from '../support/dependencies';
import { expectErrorCode } from '../support/expectFailure';
import { buildInvocation } from '../support/invocation';
import { buildEvent } from '../support/reportItems';
import { ALEX_PHONE, SAM_PHONE, setUpWatch } from '../support/watchHarness';

const dependencies = setUpDependencies();
const watch = setUpWatch(dependencies);

function acknowledgeAlertAs(userId: string, alertId: string) {
  return acknowledgeAlert(
    dependencies,
    buildInvocation(userId, { watchId: watch.id, alertId }),
  );
}

it('records who acknowledged and when', async () => {
  const alertId = await watch.sendEvent('sos');
  dependencies.advanceTime(MINUTE_MS);

  await acknowledgeAlertAs('alex', alertId);

  expect(await watch.readDocument('alerts', alertId)).toMatchObject({
    acknowledgedBy: 'alex',
    acknowledgedByLabel: 'Dad',
    acknowledgedAt: Timestamp.fromMillis(START_TIME + MINUTE_MS),
  });
});

it('tells every guardian who acknowledged', async () => {
  const alertId = await watch.sendEvent('sos');

  await acknowledgeAlertAs('alex', alertId);

  const expectedPush = {
    kind: 'sos_acknowledged',
    alertId,
    title: 'Dad acknowledged Mia’s SOS',
  };
  expect(watch.listPushesTo('sam')[1]).toMatchObject(expectedPush);
  expect(watch.listPushesTo('alex')[1]).toMatchObject(expectedPush);
});

it('stops the repeats and their pending fallbacks', async () => {
  const alertId = await watch.sendEvent('sos');
  await watch.processDeadlinesAfter(2 * MINUTE_MS);

  await acknowledgeAlertAs('alex', alertId);
  await watch.processDeadlinesAfter(2 * MINUTE_MS);

  expect(watch.listPushesTo('sam').map(({ kind }) => kind)).toEqual([
    'sos',
    'sos',
    'sos_acknowledged',
  ]);
  expect(watch.listSmsRecipients()).toEqual([SAM_PHONE, ALEX_PHONE]);
});

it('keeps and audits only the first acknowledgement', async () => {
  const alertId = await watch.sendEvent('sos');

  await acknowledgeAlertAs('alex', alertId);
  await acknowledgeAlertAs('sam', alertId);

  expect(await watch.readAlerts()).toMatchObject([{ acknowledgedBy: 'alex' }]);
  expect(await watch.readCollection('auditEvents')).toMatchObject([
    { type: 'sos_acknowledged', actorLabel: 'Dad' },
  ]);
});

it('closes an older SOS but not a newer one', async () => {
  await watch.sendEvent('sos');
  dependencies.advanceTime(SECOND_MS);
  const alertId = await watch.sendEvent('sos');
  dependencies.advanceTime(SECOND_MS);
  await watch.sendEvent('sos');

  await acknowledgeAlertAs('sam', alertId);

  expect((await watch.readAlerts()).map(alert => alert.acknowledgedBy)).toEqual(
    ['sam', 'sam', null],
  );
});

it('does not close an earlier SOS that was received later', async () => {
  const alertId = await watch.sendEvent('sos');
  dependencies.advanceTime(SECOND_MS);
  await watch.sendReport({ events: [buildEvent('sos', START_TIME - HOUR_MS)] });

  await acknowledgeAlertAs('sam', alertId);

  expect((await watch.readAlerts()).map(alert => alert.acknowledgedBy)).toEqual(
    [null, 'sam'],
  );
});

it('refuses an unknown alertId', async () => {
  await expectErrorCode(acknowledgeAlertAs('sam', 'unknown'), 'not-found');
});
