import { HOUR_MS } from '@pipit/domain/limits';
import { consumeRateLimit } from '../../functions/src/rateLimit/consumeRateLimit';
import { expectVisible } from '../support/browser/assertions';
import { captureState } from '../support/browser/captureState';
import { getButton } from '../support/browser/controls';
import { pickTime } from '../support/browser/pickers';
import { openSettings } from '../support/browser/settings';
import { fixtureDependencies } from '../support/fixtures/admin';
import { createFamily } from '../support/fixtures/family';
import {
  addEmergencyContact,
  addWatchDocument,
} from '../support/fixtures/watchDocuments';
import { updateWatch } from '../support/fixtures/watches';

it('school mode', async () => {
  const { primary, watch } = await createFamily();
  const page = await openSettings({
    user: primary,
    timezoneId: 'America/Los_Angeles',
  });
  await getButton(page, /^School mode/).click();
  await captureState(page, 'school-mode/off');

  await updateWatch(watch, {
    schoolMode: {
      enabled: true,
      ranges: [
        { weekdays: [1, 2, 3, 4, 5], startMinute: 480, endMinute: 900 },
        { weekdays: [0, 1, 2, 3, 4, 5, 6], startMinute: 0, endMinute: 1439 },
      ],
    },
  });
  await expectVisible(page.getByText('On during the hours below'));
  await captureState(page, 'school-mode/active', { includesSmallPhone: true });

  await getButton(page, /^8:00/).click();
  await captureState(page, 'school-mode/hours', { includesSmallPhone: true });
  await getButton(page, /^Ends/).click();
  await pickTime(page, '7:00 AM');
  await captureState(page, 'school-mode/hours-error');
});

it('allowed callers', async () => {
  const callers = [{ name: 'Grandma Rosa', phoneE164: '+15415550163' }];
  const { primary } = await createFamily({
    watch: { allowedCallers: { enabled: false, callers } },
    coGuardian: { phoneE164: null },
  });
  const page = await openSettings({ user: primary });
  await getButton(page, /^Allowed callers/).click();
  await captureState(page, 'allowed-callers/off', { includesSmallPhone: true });

  await page.getByRole('switch', { name: 'Block unknown callers' }).click();
  await captureState(page, 'allowed-callers/guardian-without-number');
  await getButton(page, 'Turn on anyway').click();
  await expectVisible(page.getByText('Saved, waiting for the watch'));
  await captureState(page, 'allowed-callers/on');
  await getButton(page, /^Add a caller/).click();
  await captureState(page, 'allowed-callers/add');
});

it('a first SOS test that succeeds', async () => {
  const { primary, coGuardian, watch } = await createFamily();
  await addEmergencyContact(watch, '+15415550117');
  const page = await openSettings({ user: primary });
  await getButton(page, /^SOS test/).click();
  await expectVisible(page.getByText('Who gets it'));
  await captureState(page, 'sos-test/first');

  await getButton(page, 'Send a test').click();
  await expectVisible(page.getByText('App got it'));
  await captureState(page, 'sos-test/in-progress');

  const [sosTestRef] = await watch.watchRef
    .collection('sosTests')
    .listDocuments();
  await sosTestRef.update({
    receivedByUserIds: [primary.userId, coGuardian.userId],
  });
  await expectVisible(page.getByText('Sent to everyone'));
  await captureState(page, 'sos-test/succeeded');
});

it('an SOS test with failures, and the rate limit', async () => {
  const { primary, coGuardian, watch } = await createFamily({
    coGuardian: { phoneE164: null },
  });
  await addEmergencyContact(watch, '+15415550117');
  await addWatchDocument(watch, 'sosTests', {
    requestedBy: primary.userId,
    guardianUserIds: [primary.userId, coGuardian.userId],
    receivedByUserIds: [primary.userId],
    smsDeliveries: {
      [primary.phoneE164!]: { userId: primary.userId, status: 'sent' },
      '+15415550117': { userId: null, status: 'failed' },
    },
    createdAt: Date.now() - HOUR_MS,
  });
  for (let requestCount = 0; requestCount < 3; requestCount++) {
    await consumeRateLimit(fixtureDependencies, 'sosTest', watch.watchId);
  }
  const page = await openSettings({ user: primary });
  await getButton(page, /^SOS test/).click();
  await expectVisible(page.getByText('Text failed'));
  await captureState(page, 'sos-test/failures', { includesSmallPhone: true });

  await getButton(page, 'Send another test').click();
  await expectVisible(page.getByText('Try again in'));
  await page.getByText('on their own phone').scrollIntoViewIfNeeded();
  await captureState(page, 'sos-test/rate-limited');
});
