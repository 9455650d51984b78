import type { Alert } from './types/alert';
import type { LocationFix } from './types/fix';

export type AlertPosition = Omit<LocationFix, 'steps' | 'receivedAt'>;

export function getAlertPosition(alert: Alert): AlertPosition | null {
  const { lat, lng, accuracyM, source, positionRecordedAt: recordedAt } = alert;
  return lat === null ||
    lng === null ||
    accuracyM === null ||
    source === null ||
    recordedAt === null
    ? null
    : { lat, lng, accuracyM, source, recordedAt };
}
