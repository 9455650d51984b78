import { HOUR_MS } from '@pipit/domain/limits';
import { expectHidden, expectVisible } from '../support/browser/assertions';
import { captureState } from '../support/browser/captureState';
import { getButton, getTextbox } from '../support/browser/controls';
import { stallSnapshots } from '../support/browser/networkFaults';
import { setAirplaneMode } from '../support/browser/phone';
import { openSettings } from '../support/browser/settings';
import { createFamily } from '../support/fixtures/family';
import { createUser } from '../support/fixtures/users';
import {
  addEmergencyContact,
  addWatchDocument,
} from '../support/fixtures/watchDocuments';
import { addGuardian } from '../support/fixtures/watches';

it('guardians', async () => {
  const { primary, coGuardian, watch } = await createFamily();
  await addEmergencyContact(watch, coGuardian.phoneE164!);
  await addGuardian(watch, await createUser(), {
    state: 'invited',
    relationship: 'Grandparent',
  });
  const page = await openSettings({ user: primary });

  await getButton(page, /^Invite/).click();
  await captureState(page, 'family/invite', { includesSmallPhone: true });
  await getTextbox(page, 'Their email address').fill('rosa@example');
  await getButton(page, 'Send invitation').click();
  await expectVisible(page.getByText('Choose one.'));
  await captureState(page, 'family/invite-errors');
  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();

  await getButton(page, /^Grandparent/).click();
  await captureState(page, 'family/cancel-invitation');
  await getButton(page, 'Keep waiting').click();

  await getButton(page, 'Dad, Co-guardian').click();
  await captureState(page, 'family/guardian');
  await getButton(page, 'Make primary guardian').click();
  await captureState(page, 'family/hand-over');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Remove guardian').click();
  await captureState(page, 'family/remove', { includesSmallPhone: true });
});

it('family activity', async () => {
  const { primary, coGuardian, watch } = await createFamily();
  const page = await openSettings({ user: primary });
  await getButton(page, 'Family activity').click();
  await expectVisible(page.getByText('No activity yet'));
  await captureState(page, 'family/activity-empty');

  const events = [
    { type: 'listen_requested', actorId: coGuardian.userId },
    { type: 'contacts_changed', actorId: primary.userId },
    { type: 'sos_acknowledged', actorId: coGuardian.userId },
    { type: 'school_mode_changed', actorId: coGuardian.userId },
    {
      type: 'guardian_removed',
      actorId: primary.userId,
      subjectLabel: 'Nanny',
    },
    { type: 'guardian_joined', actorId: coGuardian.userId },
    { type: 'watch_paired', actorId: primary.userId },
  ];
  for (const [index, event] of events.entries()) {
    await addWatchDocument(watch, 'auditEvents', {
      actorLabel: 'Dad',
      createdAt: Date.now() - index * 7.3 * HOUR_MS,
      ...event,
    });
  }
  await expectVisible(page.getByText('You paired the watch'));
  await captureState(page, 'family/activity', { includesSmallPhone: true });

  await getButton(page, 'Back').click();
  await expectHidden(page.getByText('You paired the watch'));
  await stallSnapshots(page);
  await getButton(page, 'Family activity').click();
  await captureState(page, 'family/activity-loading');
  await setAirplaneMode(page, true);
  await expectVisible(page.getByText('Couldn’t load the activity'));
  await captureState(page, 'family/activity-error');
});
