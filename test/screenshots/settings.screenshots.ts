import { expectVisible } from '../support/browser/assertions';
import { captureState } from '../support/browser/captureState';
import { getButton, getTextbox } from '../support/browser/controls';
import { restartBeforeSnapshot } from '../support/browser/offlineCopy';
import { setAirplaneMode } from '../support/browser/phone';
import { pickPhoto } from '../support/browser/pickers';
import { openSettings } from '../support/browser/settings';
import { createFamily } from '../support/fixtures/family';
import { createUser } from '../support/fixtures/users';
import { addEmergencyContact } from '../support/fixtures/watchDocuments';
import { addGuardian, createBoundWatch } from '../support/fixtures/watches';

const PHOTO_PATH = 'android/app/src/main/res/mipmap-xxxhdpi/ic_launcher.png';

it('the primary guardian', async () => {
  const { primary, watch } = await createFamily();
  await addEmergencyContact(watch, '+15415550117');
  const page = await openSettings({ user: primary });
  await captureState(page, 'settings/primary');

  await page.getByRole('radio', { name: '10 min' }).click();
  await expectVisible(page.getByText('waiting for the watch'));
  await captureState(page, 'settings/waiting-for-watch');

  await getButton(page, 'Unpair watch').click();
  await captureState(page, 'settings/unpair');
  await getButton(page, 'Cancel').click();
  await getButton(page, /^Ring the watch/).click();
  await captureState(page, 'settings/ring-confirmation');
  await getButton(page, 'Ring').click();
  await captureState(page, 'settings/ring-requested');
});

it('emergency contacts', async () => {
  const { primary, watch } = await createFamily();
  await addEmergencyContact(watch, '+15415550117');
  const page = await openSettings({ user: primary });
  await getButton(page, /^Add a number/).click();
  await captureState(page, 'settings/contact-add');
  await getTextbox(page, 'Mobile number').fill('(541) 555-0117');
  await captureState(page, 'settings/contact-duplicate');
  await page.keyboard.press('Escape');
  await captureState(page, 'settings/contact-discard');
  await getButton(page, 'Discard').click();
  await getButton(page, '+1 541 555 0117').click();
  await captureState(page, 'settings/contact-edit');
  await getButton(page, 'Remove').click();
  await captureState(page, 'settings/contact-remove');
  await getButton(page, 'Remove').click();
  await expectVisible(page.getByText('Contact removed'));
  await captureState(page, 'settings/contact-removed');
});

it('the profile', async () => {
  const { primary } = await createFamily({
    watch: { birthdate: '2019-03-14' },
  });
  const page = await openSettings({ user: primary });
  await getButton(page, 'Edit profile').click();
  await pickPhoto(getButton(page, 'Choose a photo'), PHOTO_PATH);
  await expectVisible(getButton(page, 'Change the photo'));
  await captureState(page, 'settings/profile', { includesSmallPhone: true });

  await getButton(page, /^Time zone/).click();
  await captureState(page, 'settings/time-zones');
  await getTextbox(page, 'Search time zones').fill('Springfield');
  await captureState(page, 'settings/time-zones-no-result');
});

it('a co-guardian', async () => {
  const { coGuardian } = await createFamily();
  const page = await openSettings({ user: coGuardian });
  await captureState(page, 'settings/co-guardian');
  await getButton(page, 'View profile').click();
  await captureState(page, 'settings/co-guardian-profile');
  await getButton(page, 'Back').click();
  await setAirplaneMode(page, true);
  await expectVisible(page.getByText('You’re offline'));
  await captureState(page, 'settings/offline');
  await getButton(page, 'Leave this family').click();
  await captureState(page, 'settings/leave');
});

it('no number for SOS texts, then full lists with long names', async () => {
  const user = await createUser({ phoneE164: null });
  const watch = await createBoundWatch(user, {
    nickname: 'Maximiliana Alexandrina Featherstonehaug',
  });
  const page = await openSettings({ user });
  await expectVisible(getButton(page, 'Add yours'));
  await captureState(page, 'settings/no-sos-number', {
    includesSmallPhone: true,
  });

  for (const order of [1, 2, 3]) {
    await addEmergencyContact(watch, `+1541555011${order}`, order);
  }
  for (const relationship of [
    'Dad',
    'Great-grandmother Wilhelmina Featherston',
    '小明',
    'Nanny',
  ]) {
    await addGuardian(watch, await createUser(), { relationship });
  }
  await page
    .getByText('A watch can have 5 guardians')
    .evaluate(footnote => footnote.scrollIntoView(false));
  await captureState(page, 'settings/full-lists', { includesSmallPhone: true });
});

it('offline before the contacts were stored', async () => {
  const page = await openSettings({ user: (await createFamily()).primary });
  await restartBeforeSnapshot(page, 'emergencyContacts');
  await setAirplaneMode(page, true);
  await getButton(page, /^Mia,/).click();
  await getButton(page, 'Settings').click();
  await expectVisible(page.getByText('Couldn’t load the settings'));
  await captureState(page, 'settings/error');
});
