import { HOUR_MS, MINUTE_MS } from '@pipit/domain/limits';
import { TOWN } from '../../dev/town/coordinates';
import { describeSosStatus } from '../../src/format/sos';
import { summarizeSosDelivery } from '../../src/format/sosDelivery';
import { buildAlert, NO_POSITION } from '../support/buildAlert';

describe('describeSosStatus', () => {
  const park = {
    name: 'Park',
    centerLat: TOWN.park.lat,
    centerLng: TOWN.park.lng,
    radiusM: 300,
    enabled: true,
  };
  const fix = {
    ...TOWN.park,
    accuracyM: 40,
    source: 'gps',
    recordedAt: 56_000,
  };

  /** Describes an SOS that occurred at time 0. */
  function describeSos({
    alert = {},
    watch = {},
    currentTime = MINUTE_MS,
  } = {}) {
    return describeSosStatus({
      alert: buildAlert({ type: 'sos', occurredAt: 0, ...alert }),
      watch: {
        latestFix: fix,
        online: true,
        isOnWrist: true,
        batteryPct: 72,
        ...watch,
      },
      geofences: [park],
      trailFixes: [fix],
      currentTime,
    });
  }

  it('is live while fixes arrive', () => {
    expect(describeSos()).toMatchObject({
      trackingLabel: 'Live · 9 min left',
      headline: 'At Park',
      detail: 'Satellite · ±40 m · updated 4 s ago · battery 72%',
    });
  });

  it('is not live when the newest fix is over a minute old', () => {
    expect(describeSos({ currentTime: 3 * MINUTE_MS })).toMatchObject({
      trackingLabel: 'Waiting for a new position',
      headline: 'Last seen at Park',
    });
  });

  it('does not locate the child by a watch that is off the wrist', () => {
    expect(describeSos({ watch: { isOnWrist: false } }).headline).toBe(
      'Last seen at Park',
    );
  });

  it('has no position when the watch never sent one', () => {
    expect(
      describeSos({ alert: NO_POSITION, watch: { latestFix: null } }),
    ).toMatchObject({ position: null, headline: 'No position yet' });
  });

  describe('after the live period', () => {
    const later = {
      watch: { latestFix: { ...fix, ...TOWN.home, recordedAt: HOUR_MS } },
      currentTime: HOUR_MS,
    };

    it('follows the latest fix while the SOS is unacknowledged', () => {
      expect(describeSos(later)).toMatchObject({
        position: TOWN.home,
        trackingLabel: 'Live updates have ended',
      });
    });

    it('keeps the last fix of the period once the SOS is acknowledged', () => {
      expect(
        describeSos({ ...later, alert: { acknowledgedBy: 'dad' } }).position,
      ).toMatchObject(TOWN.park);
    });
  });
});

describe('summarizeSosDelivery', () => {
  const guardianships = [
    { userId: 'dad', relationship: 'Dad' },
    { userId: 'mom', relationship: 'Mom' },
  ];

  it.each([
    [
      ['dad', 'mom'],
      ['sent', 'sent'],
      'Received by you and Dad · SMS sent to 2',
      'reached',
    ],
    [
      ['dad'],
      ['sent', 'failed'],
      'Received by Dad · SMS sent to 1 · 1 SMS failed',
      'failed',
    ],
    [[], ['pending'], '1 SMS sending', 'pending'],
    [[], [], 'No phone has confirmed it', 'pending'],
  ])(
    'summarizes receipts %j and SMS statuses %j',
    (receivedByUserIds, statuses, text, outcome) => {
      const smsDeliveries = Object.fromEntries(
        statuses.map((status, index) => [
          `+1541555010${index}`,
          { userId: null, status },
        ]),
      );

      expect(
        summarizeSosDelivery(
          { receivedByUserIds, smsDeliveries },
          guardianships,
          'mom',
        ),
      ).toEqual({ text, outcome });
    },
  );
});
