import { MINUTE_MS, SECOND_MS } from '@pipit/domain/limits';
import { captureLogs } from '../support/captureLogs';
import { setUpDependencies } from '../support/dependencies';
import {
  startFaultySmtpServer,
  type FaultySmtpServer,
} from '../support/faultySmtpServer';
import { ALEX_PHONE, SAM_PHONE, setUpWatch } from '../support/watchHarness';

const dependencies = setUpDependencies();
const watch = setUpWatch(dependencies);

const CONTACT_PHONES = ['+15415550191', '+15415550192', '+15415550193'];
let smtpServer: FaultySmtpServer;
let logEntries: object[];

beforeEach(async () => {
  logEntries = captureLogs();
  smtpServer = await startFaultySmtpServer();
  dependencies.mailer.sendSms = smtpServer.mailer.sendSms;
  await watch.setEmergencyContacts(...CONTACT_PHONES);
});
afterEach(() => smtpServer.close());

async function readContactStatuses() {
  const [{ smsDeliveries }] = await watch.readAlerts();
  return CONTACT_PHONES.map(phoneE164 => smsDeliveries[phoneE164].status);
}

it.each(['refuse', 'hang'] as const)(
  'sends the SMS to the other contacts when the second has the fault %s',
  async fault => {
    smtpServer.faults.set(CONTACT_PHONES[1], fault);

    await watch.sendEvent('sos');

    expect(await readContactStatuses()).toEqual(['sent', 'failed', 'sent']);
  },
);

it('retries only the failed SMS, until the server has recovered', async () => {
  smtpServer.faults.set(CONTACT_PHONES[1], 'refuse');
  await watch.sendEvent('sos');
  await watch.processDeadlinesAfter(30 * SECOND_MS);

  smtpServer.faults.clear();
  await watch.processDeadlinesAfter(MINUTE_MS);

  expect(smtpServer.listAcceptedPhones()).toEqual([
    SAM_PHONE,
    ALEX_PHONE,
    ...CONTACT_PHONES,
  ]);
  expect(await readContactStatuses()).toEqual(['sent', 'sent', 'sent']);
});

it('does not retry a number that is no longer a contact', async () => {
  smtpServer.faults.set(CONTACT_PHONES[1], 'refuse');
  await watch.sendEvent('sos');
  smtpServer.faults.clear();

  await watch.ref.collection('emergencyContacts').doc('2').delete();
  await watch.processDeadlinesAfter(30 * SECOND_MS);

  expect(smtpServer.listAcceptedPhones()).not.toContain(CONTACT_PHONES[1]);
});

it('pushes and leaves smsSent false when the server is down', async () => {
  await smtpServer.close();

  await watch.sendEvent('sos');

  expect(watch.listPushRecipients()).toEqual(['alex', 'sam']);
  expect(await watch.readAlerts()).toMatchObject([{ smsSent: false }]);
});

it('logs a refusal with its SMTP code and without the number', async () => {
  smtpServer.faults.set('+15415550192', 'refuse');

  await watch.sendEvent('sos');

  expect(logEntries).toMatchObject([{ channel: 'sms', smtpResponseCode: 550 }]);
  expect(JSON.stringify(logEntries)).not.toContain('5550192');
});
