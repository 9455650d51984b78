import { DAY_MS, HOUR_MS, MINUTE_MS } from '@pipit/domain/limits';
import {
  formatAlertSms,
  formatSosTestSms,
} from '../../functions/src/notifications/smsText';

const POSITION = { lat: 44.05, lng: -123.09, accuracyM: 10, ageMs: 0 };
/** The values that give the longest date and position. */
const LONGEST_DETAILS = {
  occurredAt: Date.parse('2027-09-30T08:30Z'),
  timeZone: 'UTC',
  position: {
    lat: -33.86882,
    lng: -151.20929,
    accuracyM: 900,
    ageMs: 29 * DAY_MS,
  },
};

function formatSms(overrides: object) {
  return formatAlertSms({
    type: 'sos',
    reason: null,
    geofenceName: null,
    nickname: 'Mia',
    occurredAt: Date.parse('2027-03-09T21:30Z'),
    timeZone: 'Australia/Sydney',
    position: POSITION,
    ...overrides,
  });
}

it('names the child and the local time, and links to the position', () => {
  expect(formatSms({})).toBe(
    'Pipit: Mia sent an SOS. 10 March, 08:30. Position now: https://maps.google.com/?q=44.05000,-123.09000',
  );
});

it.each([
  [{ ageMs: 59 * MINUTE_MS }, 'Position 59 min ago:'],
  [{ ageMs: 3 * HOUR_MS }, 'Position 3 h ago:'],
  [{ ageMs: 2 * DAY_MS }, 'Position 2 days ago:'],
  [{ accuracyM: 1200 }, 'Rough position now:'],
])('describes a position with %j as "%s"', (overrides, expectedText) => {
  expect(formatSms({ position: { ...POSITION, ...overrides } })).toContain(
    expectedText,
  );
});

it.each([
  'sos',
  'fence_enter',
  'fence_leave',
  'low_battery',
  'watch_off',
  'arrival_missed',
  'arrival_unconfirmed',
  'arrival_late',
])(
  'keeps %s with names of 40 characters within 160 characters, with the link whole',
  type => {
    const text = formatSms({
      ...LONGEST_DETAILS,
      type,
      reason: 'wrist_removed',
      nickname: 'N'.repeat(40),
      geofenceName: 'G'.repeat(40),
    });

    expect(text.length).toBeLessThanOrEqual(160);
    expect(text).toMatch(
      / https:\/\/maps\.google\.com\/\?q=-33\.86882,-151\.20929$/,
    );
  },
);

it('shortens a name between graphemes', () => {
  const text = formatSms({
    ...LONGEST_DETAILS,
    type: 'fence_enter',
    nickname: '👩‍🚀'.repeat(8),
    geofenceName: 'G'.repeat(40),
  });

  expect(text).toContain('Pipit: 👩‍🚀👩‍🚀... arrived at');
});

it.each(['Zoë', '小明', "O'Neil", 'ليلى', '<b>Mia</b>', '$& 🦊'])(
  'keeps the nickname %s as text',
  nickname => {
    expect(formatSms({ nickname })).toContain(
      `Pipit: ${nickname} sent an SOS.`,
    );
  },
);

it('replaces a line break in the nickname with a space', () => {
  expect(formatSms({ nickname: 'Mia\r\nBcc: kim@example.com' })).toContain(
    'Pipit: Mia Bcc: kim@example.com sent an SOS.',
  );
});

it('uses the apostrophe of the GSM alphabet', () => {
  expect(formatSms({ type: 'low_battery' })).toContain("Mia's battery is low");
});

it('keeps an SOS test with a nickname of 40 characters within 160 characters', () => {
  expect(formatSosTestSms('N'.repeat(40)).length).toBeLessThanOrEqual(160);
});
