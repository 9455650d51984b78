import {
  getOverallStatus,
  getSosTestResults,
} from '@pipit/domain/sosTestResults';
import type { SosTest } from '@pipit/domain/types/alert';
import type { Guardianship } from '@pipit/domain/types/family';

const GUARDIAN_PHONE = '+15415550117';
const CONTACT_PHONE = '+15415550163';
const GUARDIAN = { userId: 'mom', phoneE164: GUARDIAN_PHONE } as Guardianship;
const FAMILY = { guardians: [GUARDIAN], emergencyPhonesE164: [] };
const SUCCESSFUL_TEST: SosTest = {
  requestedBy: 'mom',
  guardianUserIds: ['mom'],
  receivedByUserIds: ['mom'],
  smsDeliveries: { [GUARDIAN_PHONE]: { userId: 'mom', status: 'sent' } },
  createdAt: 0,
};

describe('getSosTestResults', () => {
  it.each([
    [59_999, 'pending'],
    [60_000, 'failed'],
  ])('after %d ms an unconfirmed push is %s', (currentTime, expected) => {
    const [result] = getSosTestResults(
      { ...SUCCESSFUL_TEST, receivedByUserIds: [] },
      FAMILY,
      currentTime,
    );

    expect(result.pushStatus).toBe(expected);
  });

  it.each([
    ['sent', 0, 'succeeded'],
    ['failed', 0, 'failed'],
    ['pending', 0, 'pending'],
    ['pending', 60_000, 'failed'],
  ] as const)(
    'an SMS stored as %s after %d ms is %s',
    (status, currentTime, expected) => {
      const smsDeliveries = { [GUARDIAN_PHONE]: { userId: 'mom', status } };

      const [result] = getSosTestResults(
        { ...SUCCESSFUL_TEST, smsDeliveries },
        FAMILY,
        currentTime,
      );

      expect(result.smsStatus).toBe(expected);
    },
  );

  it('lists a guardian who is also an emergency contact once', () => {
    expect(
      getSosTestResults(
        null,
        { ...FAMILY, emergencyPhonesE164: [GUARDIAN_PHONE] },
        0,
      ),
    ).toHaveLength(1);
  });
});

describe('getOverallStatus', () => {
  it.each([
    ['succeeded', 'every recipient was reached', {}],
    [
      'untested',
      'a contact was added after the test',
      { emergencyPhonesE164: [CONTACT_PHONE] },
    ],
    [
      'failed',
      'a guardian has no number',
      { guardians: [{ ...GUARDIAN, phoneE164: null }] },
    ],
  ])('is %s when %s', (expected, _condition, changes) => {
    const results = getSosTestResults(
      SUCCESSFUL_TEST,
      { ...FAMILY, ...changes },
      0,
    );

    expect(getOverallStatus(results)).toBe(expected);
  });
});
