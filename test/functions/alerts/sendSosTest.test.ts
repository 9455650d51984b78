import { MINUTE_MS } from '@pipit/domain/limits';
import { sendSosTest } from '../../../functions/src/alerts/sendSosTest';
import { confirmPushReceipt } from '../../../functions/src/notifications/confirmPushReceipt';
import { captureLogs } from '../support/captureLogs';
import { setUpDependencies } from '../support/dependencies';
import { expectFailure } from '../support/expectFailure';
import { buildInvocation } from '../support/invocation';
import {
  ALEX_PHONE,
  CONTACT_PHONE,
  SAM_PHONE,
  setUpWatch,
} from '../support/watchHarness';

const dependencies = setUpDependencies();
const watch = setUpWatch(dependencies);

function sendSosTestAs(userId: string) {
  return sendSosTest(
    dependencies,
    buildInvocation(userId, { watchId: watch.id }),
  );
}

it('pushes a marked test to every guardian', async () => {
  await sendSosTestAs('alex');

  expect(watch.listPushRecipients()).toEqual(['alex', 'sam']);
  expect(watch.listPushesTo('sam')).toMatchObject([
    { kind: 'sos_test', alertId: null, title: 'Test: SOS alerts for Mia' },
  ]);
});

it('sends a marked test by SMS to every guardian and contact', async () => {
  await watch.setEmergencyContacts(CONTACT_PHONE);

  await sendSosTestAs('alex');

  expect(watch.listSmsRecipients()).toEqual([
    SAM_PHONE,
    ALEX_PHONE,
    CONTACT_PHONE,
  ]);
  expect(dependencies.mailer.smsMessages[0].text).toMatch(
    /^Pipit TEST, not an emergency\./,
  );
});

it('reports the result per guardian and number', async () => {
  captureLogs();
  dependencies.mailer.beforeSend = async recipient => {
    if (recipient === ALEX_PHONE) {
      throw new Error('550 Unknown recipient');
    }
  };

  const { sosTestId } = await sendSosTestAs('sam');
  const [{ id: pushMessageId }] = watch.listPushesTo('sam');
  await confirmPushReceipt(
    dependencies,
    buildInvocation('sam', { pushMessageId }),
  );

  expect(await watch.readDocument('sosTests', sosTestId)).toMatchObject({
    guardianUserIds: ['alex', 'sam'],
    receivedByUserIds: ['sam'],
    smsDeliveries: {
      [SAM_PHONE]: { status: 'sent' },
      [ALEX_PHONE]: { status: 'failed' },
    },
  });
});

it('does not retry a failed SMS', async () => {
  captureLogs();
  dependencies.mailer.beforeSend = jest
    .fn()
    .mockRejectedValueOnce(new Error('421 Service unavailable'));
  await sendSosTestAs('sam');

  await watch.processDeadlinesAfter(5 * MINUTE_MS);

  expect(watch.listSmsRecipients()).toEqual([ALEX_PHONE]);
});

it('raises no alert and starts no live tracking', async () => {
  await sendSosTestAs('sam');

  expect(await watch.readAlerts()).toEqual([]);
  expect(await watch.readWatch()).toMatchObject({ liveTrackingUntil: null });
});

it('records an audit event', async () => {
  await sendSosTestAs('alex');

  expect(await watch.readCollection('auditEvents')).toMatchObject([
    { type: 'sos_test_sent', actorId: 'alex' },
  ]);
});

it('refuses the fourth test of a watch in an hour', async () => {
  await sendSosTestAs('sam');
  await sendSosTestAs('sam');
  await sendSosTestAs('sam');

  await expectFailure(sendSosTestAs('alex'), 'rate_limited');
});
