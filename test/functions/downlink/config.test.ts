import { HOUR_MS } from '@pipit/domain/limits';
import { setUpDependencies } from '../support/dependencies';
import { INSIDE } from '../support/reportItems';
import {
  ALEX_PHONE,
  CONTACT_PHONE,
  SAM_PHONE,
  setUpWatch,
} from '../support/watchHarness';

const dependencies = setUpDependencies();
const watch = setUpWatch(dependencies);

async function readConfig() {
  return (await watch.pollDownlink()).config;
}

it('has the default settings and no pairing URI for a bound watch', async () => {
  expect(await readConfig()).toEqual({
    configVersion: expect.any(String),
    bindingState: 'bound',
    locationIntervalMin: 5,
    callKeyPhonesE164: [SAM_PHONE, ALEX_PHONE],
    emergencyPhonesE164: [],
    liveTrackingUntil: null,
    timeZone: 'America/Los_Angeles',
    schoolModeRanges: [],
    allowedCallerPhonesE164: null,
    allowAllCallersUntil: null,
  });
});

it('is the same in the responses to a report and a poll', async () => {
  const { config } = await watch.sendFix(INSIDE);

  expect(await readConfig()).toEqual(config);
});

it('orders the call key as primary, other guardians, emergency contacts', async () => {
  await watch.setEmergencyContacts(CONTACT_PHONE, SAM_PHONE);

  expect((await readConfig()).callKeyPhonesE164).toEqual([
    SAM_PHONE,
    ALEX_PHONE,
    CONTACT_PHONE,
  ]);
});

it('omits the ranges while school mode is disabled', async () => {
  await watch.ref.update({
    schoolMode: {
      enabled: false,
      ranges: [{ weekdays: [1], startMinute: 510, endMinute: 900 }],
    },
  });

  expect((await readConfig()).schoolModeRanges).toEqual([]);
});

it('clears the times of an SOS once they have passed', async () => {
  await watch.sendEvent('sos');

  dependencies.advanceTime(HOUR_MS);

  expect(await readConfig()).toMatchObject({
    liveTrackingUntil: null,
    allowAllCallersUntil: null,
  });
});

describe('with allowed callers enabled', () => {
  beforeEach(() =>
    watch.ref.update({
      allowedCallers: {
        enabled: true,
        callers: [{ name: 'Grandma', phoneE164: '+15415550199' }],
      },
    }),
  );

  it('allows guardians, emergency contacts and named callers', async () => {
    await watch.setEmergencyContacts(CONTACT_PHONE);

    expect((await readConfig()).allowedCallerPhonesE164).toEqual([
      SAM_PHONE,
      ALEX_PHONE,
      CONTACT_PHONE,
      '+15415550199',
    ]);
  });

  it('drops a removed guardian', async () => {
    await watch.removeGuardian('alex');

    expect((await readConfig()).allowedCallerPhonesE164).toEqual([
      SAM_PHONE,
      '+15415550199',
    ]);
  });
});
