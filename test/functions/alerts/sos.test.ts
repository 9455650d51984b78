import { HOUR_MS, MINUTE_MS } from '@pipit/domain/limits';
import { setUpDependencies, START_TIME } from '../support/dependencies';
import { injectFaults } from '../support/faultInjection';
import { addGuardian } from '../support/fixtures';
import { buildEvent, buildFix, INSIDE, OUTSIDE } from '../support/reportItems';
import {
  ALEX_PHONE,
  CONTACT_PHONE,
  SAM_PHONE,
  setUpWatch,
} from '../support/watchHarness';

const dependencies = setUpDependencies();
const watch = setUpWatch(dependencies);

it('stores the alert with its position and the geofence that contains it', async () => {
  await watch.addGeofence();

  await watch.sendReport({
    batteryPct: 64,
    fixes: [buildFix(START_TIME)],
    events: [buildEvent('sos', START_TIME)],
  });

  expect(await watch.readAlerts()).toMatchObject([
    {
      type: 'sos',
      ...INSIDE,
      geofenceName: 'School',
      batteryPct: 64,
      isDelayed: false,
      acknowledgedBy: null,
    },
  ]);
});

it('pushes to every active guardian, whatever their toggles', async () => {
  await watch.updateUser('alex', {
    notificationSettings: {
      geofences: false,
      watchStatus: false,
      messages: false,
    },
  });
  await addGuardian(dependencies, watch.id, {
    userId: 'kim',
    state: 'invited',
  });

  const alertId = await watch.sendEvent('sos');

  expect(watch.listPushRecipients()).toEqual(['alex', 'sam']);
  expect(watch.listPushesTo('alex')).toMatchObject([
    { kind: 'sos', alertId, title: 'Mia sent an SOS' },
  ]);
});

it('sends one SMS to each guardian and emergency contact, also to a number that is both', async () => {
  await watch.setEmergencyContacts(CONTACT_PHONE, ALEX_PHONE);

  await watch.sendEvent('sos');

  expect(watch.listSmsRecipients()).toEqual([
    SAM_PHONE,
    ALEX_PHONE,
    CONTACT_PHONE,
  ]);
});

it('records the status of each SMS on the alert', async () => {
  await watch.setEmergencyContacts(CONTACT_PHONE);

  await watch.sendEvent('sos');

  expect(await watch.readAlerts()).toMatchObject([
    {
      smsSent: true,
      smsDeliveries: {
        [SAM_PHONE]: { userId: 'sam', status: 'sent' },
        [ALEX_PHONE]: { userId: 'alex', status: 'sent' },
        [CONTACT_PHONE]: { userId: null, status: 'sent' },
      },
    },
  ]);
});

it('raises one alert and one SMS per number for an event sent three times', async () => {
  const report = { events: [buildEvent('sos', START_TIME)] };

  await watch.sendReport(report);
  await watch.sendReport(report);
  await watch.sendReport(report);

  expect(await watch.readAlertTypes()).toEqual(['sos']);
  expect(watch.listSmsRecipients()).toEqual([SAM_PHONE, ALEX_PHONE]);
});

it('sends the texts on a resend when the first attempt failed right after its commit', async () => {
  const report = { events: [buildEvent('sos', START_TIME)] };
  const shouldFail = jest.fn().mockReturnValueOnce(false).mockReturnValue(true);
  const endFaults = injectFaults(dependencies, shouldFail);
  await expect(watch.sendReport(report).finally(endFaults)).rejects.toThrow(
    'Injected fault',
  );

  await watch.sendReport(report);

  expect(watch.listSmsRecipients()).toEqual([SAM_PHONE, ALEX_PHONE]);
});

it('raises the alert although every other item of the report is invalid', async () => {
  await watch.sendReport({
    batteryPct: 900,
    fixes: [null],
    events: [{ type: 'dance' }, { type: 'sos' }],
  });

  expect(await watch.readAlertTypes()).toEqual(['sos']);
});

it('gives a buffered SOS the position at its own time', async () => {
  await watch.sendReport({
    fixes: [
      buildFix(START_TIME - HOUR_MS, OUTSIDE),
      buildFix(START_TIME, INSIDE),
    ],
    events: [buildEvent('sos', START_TIME - HOUR_MS)],
  });

  expect(await watch.readAlerts()).toMatchObject([
    { ...OUTSIDE, isDelayed: true },
  ]);
});

it('starts 10 minutes of live tracking and an hour in which anyone may call', async () => {
  const { config } = await watch.sendReport({
    events: [buildEvent('sos', START_TIME)],
  });

  expect(config).toMatchObject({
    liveTrackingUntil: '2027-01-11T16:10:00.000Z',
    allowAllCallersUntil: '2027-01-11T17:00:00.000Z',
  });
});

describe('the SMS', () => {
  function getSmsText() {
    return dependencies.mailer.smsMessages[0].text;
  }

  it('says that there is no position when the watch has no fix', async () => {
    await watch.sendEvent('sos');

    expect(getSmsText()).toBe(
      'Pipit: Mia sent an SOS. 11 January, 08:00. The watch has no position yet.',
    );
  });

  it('gives the last position with its age when the SOS repeats an old fix', async () => {
    const fixes = [buildFix(START_TIME - 25 * MINUTE_MS)];
    await watch.sendReport({ fixes });

    await watch.sendReport({ fixes, events: [buildEvent('sos', START_TIME)] });

    expect(getSmsText()).toBe(
      'Pipit: Mia sent an SOS. 11 January, 08:00. Position 25 min ago: https://maps.google.com/?q=44.05000,-123.09000',
    );
  });

  it('shows the time in the zone of the watch', async () => {
    await watch.ref.update({ timeZone: 'Australia/Sydney' });
    dependencies.setCurrentTime(Date.parse('2027-03-09T21:30:00Z'));

    await watch.sendEvent('sos');

    expect(getSmsText()).toContain('10 March, 08:30');
  });

  it('shows the time in UTC when the zone of the watch is unknown', async () => {
    await watch.ref.update({ timeZone: 'Mars/Olympus' });

    await watch.sendEvent('sos');

    expect(getSmsText()).toContain('11 January, 16:00 UTC');
  });
});
