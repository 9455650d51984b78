import { DAY_MS, HOUR_MS, MINUTE_MS } from '@pipit/domain/limits';
import { parseReport } from '../../functions/src/ingest/parseReport';
import {
  buildEvent,
  buildFix,
  buildVoiceMessage,
} from '../functions/support/reportItems';

const CURRENT_TIME = Date.parse('2027-01-11T16:00:00Z');

function parseSos(fields: object, currentTime = CURRENT_TIME) {
  return parseReport({ events: [{ type: 'sos', ...fields }] }, currentTime)
    .events[0];
}

it.each([
  [{ lat: 90.1 }, 'lat'],
  [{ lng: '-123.09' }, 'lng'],
  [{ lat: 0, lng: 0 }, 'lat and lng are both 0'],
  [{ accuracyM: -1 }, 'accuracyM'],
  [{ source: 'wifi' }, 'source'],
  [{ recordedAt: '2027-01-11T16:00:00' }, 'recordedAt'],
  [{ recordedAt: '1970-01-01T00:00:00Z' }, 'received 1970-01-01T00:00:00.000Z'],
])(
  'rejects only the fix with %j and names "%s"',
  (overrides, expectedReason) => {
    const report = parseReport(
      { fixes: [buildFix(CURRENT_TIME), buildFix(CURRENT_TIME, overrides)] },
      CURRENT_TIME,
    );

    expect(report.fixes).toHaveLength(1);
    expect(report.rejectedItems).toEqual([
      { path: 'fixes[1]', reason: expect.stringContaining(expectedReason) },
    ]);
  },
);

it.each([
  [-30 * DAY_MS - 1, 0],
  [-30 * DAY_MS, 1],
  [5 * MINUTE_MS, 1],
  [5 * MINUTE_MS + 1, 0],
])(
  'for a fix %d ms from the server time, keeps %d',
  (offsetMs, expectedCount) => {
    const report = parseReport(
      { fixes: [buildFix(CURRENT_TIME + offsetMs)] },
      CURRENT_TIME,
    );

    expect(report.fixes).toHaveLength(expectedCount);
  },
);

it.each([
  '2027-01-11T18:00:00+02:00',
  '2027-01-11T21:30:00+0530',
  '2027-01-11T08:00:00-08',
])('reads the offset of %s', recordedAt => {
  const { fixes } = parseReport(
    { fixes: [buildFix(CURRENT_TIME, { recordedAt })] },
    CURRENT_TIME,
  );

  expect(fixes[0].recordedAt.toMillis()).toBe(CURRENT_TIME);
});

it.each([
  ['audio/AMR', 'audio/amr'],
  ['audio/mp4; codecs="mp4a.40.2"', 'audio/mp4; codecs="mp4a.40.2"'],
])('accepts the mimeType %s as %s', (mimeType, expectedMimeType) => {
  const { voiceMessages } = parseReport(
    { voiceMessages: [buildVoiceMessage({ mimeType })] },
    CURRENT_TIME,
  );

  expect(voiceMessages).toMatchObject([{ mimeType: expectedMimeType }]);
});

it('keeps a fix whose step count is invalid', () => {
  const report = parseReport(
    { fixes: [buildFix(CURRENT_TIME, { steps: -1 })] },
    CURRENT_TIME,
  );

  expect(report.fixes).toMatchObject([{ lat: 44.05, steps: null }]);
});

it.each([
  ['a battery level over 100', { batteryPct: 101 }, 'batteryPct'],
  ['a list that is not an array', { fixes: {} }, 'fixes'],
  [
    'an unknown event type',
    { events: [buildEvent('dance', CURRENT_TIME)] },
    'events[0]',
  ],
  [
    'a power_off dated 1970',
    { events: [buildEvent('power_off', 0)] },
    'events[0]',
  ],
  [
    'a clip over 15 s',
    { voiceMessages: [buildVoiceMessage({ durationS: 16 })] },
    'voiceMessages[0]',
  ],
  [
    'a clip that is not audio',
    { voiceMessages: [buildVoiceMessage({ mimeType: 'text/html' })] },
    'voiceMessages[0]',
  ],
  [
    'a clip that is not base64',
    { voiceMessages: [buildVoiceMessage({ audioBase64: '%%%%' })] },
    'voiceMessages[0]',
  ],
  [
    'a clip over 700,000 characters',
    {
      voiceMessages: [buildVoiceMessage({ audioBase64: 'A'.repeat(700_004) })],
    },
    'voiceMessages[0]',
  ],
  [
    'an acknowledgement with a path as its id',
    { messageAcks: ['a/b'] },
    'messageAcks[0]',
  ],
])('rejects %s', (_description, body, path) => {
  expect(parseReport(body, CURRENT_TIME).rejectedItems).toMatchObject([
    { path },
  ]);
});

it.each([
  ['unknown keys', { firmware: '1.2' }],
  ['null values', { batteryPct: null, fixes: null }],
  [
    'a clip of 700,000 characters',
    {
      voiceMessages: [buildVoiceMessage({ audioBase64: 'A'.repeat(700_000) })],
    },
  ],
])('accepts %s', (_description, body) => {
  expect(parseReport(body, CURRENT_TIME).rejectedItems).toEqual([]);
});

describe('an SOS', () => {
  it.each([
    undefined,
    'yesterday',
    '1970-01-01T00:00:00Z',
    '2035-01-01T00:00:00Z',
  ])('with occurredAt %j gets the time of receipt', occurredAt => {
    expect(parseSos({ occurredAt }).occurredAt).toBe(CURRENT_TIME);
  });

  it.each([
    ['version 1', 'c232ab00-9414-11ec-b3c8-9f6bdeced846'],
    ['version 7', '017F22E2-79B0-7CC3-98C4-DC0C0C07398F'],
    ['no version', '7c1e5a02-93d4-e6b1-2f80-5d3c9a41b7e6'],
  ])('keeps a UUID of %s as its id', (_description, id) => {
    expect(parseSos({ id }).id).toBe(id);
  });

  it('is distinct from an event of another type with the same counter and time', () => {
    const events = [
      buildEvent('sos', CURRENT_TIME, { id: '1' }),
      buildEvent('wrist_removed', CURRENT_TIME, { id: '1' }),
    ];

    expect(parseReport({ events }, CURRENT_TIME).events).toMatchObject([
      { type: 'sos' },
      { type: 'wrist_removed' },
    ]);
  });

  it.each([
    undefined,
    '',
    7,
    'a/b',
    {},
    '00000000-0000-0000-0000-000000000000',
  ])('with id %j gets a derived id that is stable across resends', id => {
    const fields = { id, occurredAt: '2027-01-11T15:59:00Z' };

    expect(parseSos(fields).id).toMatch(/^[\da-f]{32}$/);
    expect(parseSos(fields, CURRENT_TIME + HOUR_MS).id).toBe(
      parseSos(fields).id,
    );
  });

  it('is distinct from an earlier one with the same counter as its id', () => {
    expect(
      parseSos({ id: '1', occurredAt: '2027-01-11T15:59:00Z' }).id,
    ).not.toBe(parseSos({ id: '1', occurredAt: '2027-01-10T09:00:00Z' }).id);
  });

  it.each([{}, { id: '1', occurredAt: '1970-01-01T00:00:00Z' }])(
    'with the fields %j is distinct from an equal one an hour earlier',
    fields => {
      expect(parseSos(fields, CURRENT_TIME + HOUR_MS).id).not.toBe(
        parseSos(fields).id,
      );
    },
  );
});
