import { MINUTE_MS } from '@pipit/domain/limits';
import { confirmPushReceipt } from '../../../functions/src/notifications/confirmPushReceipt';
import { setUpDependencies } from '../support/dependencies';
import { buildInvocation } from '../support/invocation';
import { INSIDE } from '../support/reportItems';
import { ALEX_PHONE, SAM_PHONE, setUpWatch } from '../support/watchHarness';

const dependencies = setUpDependencies();
const watch = setUpWatch(dependencies);

async function raiseGeofenceAlert() {
  await watch.addGeofence({ insideState: 'outside' });
  await watch.sendFix(INSIDE);
}

function confirmLastPush(userId: string) {
  const pushMessageId = watch.listPushesTo(userId).at(-1)?.id;
  return confirmPushReceipt(
    dependencies,
    buildInvocation(userId, { pushMessageId }),
  );
}

it('sends an SMS only to the guardian whose phone has not confirmed after 60 s, once', async () => {
  await raiseGeofenceAlert();
  await confirmLastPush('sam');

  await watch.processDeadlinesAfter(MINUTE_MS);
  await watch.processDeadlinesAfter(MINUTE_MS);

  expect(dependencies.mailer.smsMessages).toEqual([
    {
      phoneE164: ALEX_PHONE,
      text: 'Pipit: Mia arrived at School. 11 January, 08:00. Position 1 min ago: https://maps.google.com/?q=44.05000,-123.09000',
    },
  ]);
});

it('sends no SMS before 60 s', async () => {
  await raiseGeofenceAlert();

  await watch.processDeadlinesAfter(MINUTE_MS - 1);

  expect(watch.listSmsRecipients()).toEqual([]);
});

it('e-mails a guardian who has no verified number', async () => {
  await watch.updateUser('alex', { phoneE164: null });
  await raiseGeofenceAlert();

  await watch.processDeadlinesAfter(MINUTE_MS);

  expect(dependencies.mailer.emails).toMatchObject([
    { to: 'alex@example.com', subject: 'Mia arrived at School' },
  ]);
});

it.each([
  ['geofences', raiseGeofenceAlert],
  ['watchStatus', () => watch.sendReport({ batteryPct: 10 })],
])(
  'sends neither push nor SMS to a guardian whose %s toggle is off',
  async (settingName, raiseAlert) => {
    await watch.updateUser('alex', {
      [`notificationSettings.${settingName}`]: false,
    });
    await raiseAlert();

    await watch.processDeadlinesAfter(MINUTE_MS);

    expect(watch.listPushRecipients()).toEqual(['sam']);
    expect(watch.listSmsRecipients()).toEqual([SAM_PHONE]);
  },
);

it('sends no SMS to a guardian who was removed meanwhile', async () => {
  await raiseGeofenceAlert();
  await watch.removeGuardian('alex');

  await watch.processDeadlinesAfter(MINUTE_MS);

  expect(watch.listSmsRecipients()).toEqual([SAM_PHONE]);
});

it('records the guardians whose phone confirmed on the alert', async () => {
  await watch.sendEvent('sos');

  await confirmLastPush('alex');
  await confirmLastPush('alex');

  expect(await watch.readAlerts()).toMatchObject([
    { receivedByUserIds: ['alex'] },
  ]);
});

describe('for an SOS', () => {
  it('e-mails a guardian with no number and sends the others no second SMS', async () => {
    await watch.updateUser('alex', { phoneE164: null });
    await watch.sendEvent('sos');

    await watch.processDeadlinesAfter(MINUTE_MS);

    expect(watch.listSmsRecipients()).toEqual([SAM_PHONE]);
    expect(dependencies.mailer.emails).toMatchObject([
      { to: 'alex@example.com', subject: 'Mia sent an SOS' },
    ]);
  });

  it('sends another SMS to the guardian whose phone has not confirmed a repeat', async () => {
    await watch.sendEvent('sos');
    await watch.processDeadlinesAfter(2 * MINUTE_MS);
    await confirmLastPush('sam');

    await watch.processDeadlinesAfter(MINUTE_MS);

    expect(watch.listSmsRecipients()).toEqual([
      SAM_PHONE,
      ALEX_PHONE,
      ALEX_PHONE,
    ]);
  });
});
