import { MINUTE_MS } from '@pipit/domain/limits';
import {
  explainAlert,
  formatAlertSummary,
  formatPositionOffset,
} from '../../src/format/alert';
import { buildAlert, NO_POSITION } from '../support/buildAlert';

it.each([
  ['Satellite · ±12 m', {}],
  ['14% left', { type: 'low_battery', batteryPct: 14 }],
  ['Last seen at School', { type: 'watch_off' }],
  ['No position', { type: 'watch_off', ...NO_POSITION }],
  ['Acknowledged by Dad', { type: 'sos', acknowledgedByLabel: 'Dad' }],
] as const)('formatAlertSummary returns "%s"', (expected, overrides) => {
  expect(formatAlertSummary(buildAlert(overrides))).toBe(expected);
});

it.each([
  ['power_off', 3, 'Its battery was low, so it may have run out.'],
  [
    'power_off',
    72,
    'It still had battery, so someone probably switched it off.',
  ],
  [
    'report_timeout',
    72,
    'We heard nothing from it for 15 min. It may have lost its signal.',
  ],
  [
    'wrist_removed',
    3,
    'While the watch is off the wrist, Mia may be somewhere else.',
  ],
] as const)(
  'explainAlert explains %s with batteryPct %i',
  (reason, batteryPct, expected) => {
    expect(
      explainAlert(
        buildAlert({ type: 'watch_off', reason, batteryPct }),
        'Mia',
      ),
    ).toBe(expected);
  },
);

it.each([
  [-25 * MINUTE_MS, 'Position from 25 min earlier'],
  [3 * MINUTE_MS, 'Position from 3 min later'],
  [-5000, null],
  [null, null],
])(
  'formatPositionOffset maps an offset of %s ms to %j',
  (positionRecordedAt, expected) => {
    expect(
      formatPositionOffset(buildAlert({ occurredAt: 0, positionRecordedAt })),
    ).toBe(expected);
  },
);
