import type { Alert } from '@pipit/domain/types/alert';
import { TOWN } from '../../dev/town/coordinates';

/** Builds the alert "arrived at School". */
export function buildAlert(overrides: Partial<Alert> = {}): Alert {
  const occurredAt = overrides.occurredAt ?? Date.now();
  return {
    type: 'fence_enter',
    occurredAt,
    createdAt: occurredAt,
    isDelayed: false,
    ...TOWN.school,
    accuracyM: 12,
    source: 'gps',
    positionRecordedAt: occurredAt,
    batteryPct: 72,
    geofenceId: null,
    geofenceName: 'School',
    reason: null,
    expectedAt: null,
    receivedByUserIds: [],
    smsDeliveries: {},
    smsSent: false,
    acknowledgedBy: null,
    acknowledgedByLabel: null,
    acknowledgedAt: null,
    ...overrides,
  };
}

export const NO_POSITION = {
  lat: null,
  lng: null,
  accuracyM: null,
  source: null,
  positionRecordedAt: null,
  geofenceName: null,
};
