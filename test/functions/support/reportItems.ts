import { offsetNorth } from '@pipit/domain/geo';
import { randomUUID } from 'node:crypto';

/** The center of the default geofence, whose radius is 200 m. */
export const INSIDE = { lat: 44.05, lng: -123.09 };
export const OUTSIDE = offsetNorth(INSIDE, 2000);

export function buildFix(time: number, overrides: object = {}) {
  return {
    recordedAt: new Date(time).toISOString(),
    ...INSIDE,
    accuracyM: 10,
    source: 'gps',
    ...overrides,
  };
}

export function buildEvent(type: string, time: number, overrides: object = {}) {
  return {
    id: randomUUID(),
    type,
    occurredAt: new Date(time).toISOString(),
    ...overrides,
  };
}

export function buildVoiceMessage(overrides: object = {}) {
  return {
    id: randomUUID(),
    durationS: 6,
    mimeType: 'audio/mp4',
    audioBase64: 'AAECA/7/',
    ...overrides,
  };
}
