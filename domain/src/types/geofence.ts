import type { EpochMs, IsoDate, Weekday } from './common';

export const GEOFENCE_ICON_IDS = [
  'home',
  'school',
  'park',
  'sports',
  'library',
  'family',
  'pin',
] as const;
export type GeofenceIconId = (typeof GEOFENCE_ICON_IDS)[number];

export type GeofenceTrigger = 'enter' | 'leave' | 'both';
export type InsideState = 'unknown' | 'inside' | 'outside';

/** Times and dates are in the watch's timeZone. */
export interface ExpectedArrival {
  minuteOfDay: number;
  weekdays: Weekday[];
  /** The last date on which the check is skipped. */
  pausedUntil: IsoDate | null;
}

/** The Geofence fields that its owner edits. */
export interface GeofenceSettings {
  name: string;
  iconId?: GeofenceIconId;
  centerLat: number;
  centerLng: number;
  radiusM: number;
  trigger: GeofenceTrigger;
  enabled: boolean;
  expectedArrival?: ExpectedArrival | null;
}

/** watches/{watchId}/geofences/{id} */
export interface Geofence<Time = EpochMs> extends GeofenceSettings {
  ownerId: string;
  /** The owner resets it to unknown on create, move, resize and re-enable. */
  insideState: InsideState;
  /** Server-written: recordedAt of the last crossing; null if the state was only initialized. */
  crossedAt?: Time | null;
  /**
   * Deadline of the missed-arrival check. The owner sets it to the server
   * timestamp with every write that holds an expectedArrival, and
   * processDeadlines then advances it towards the next expected time.
   */
  arrivalCheckAt?: Time | null;
  updatedAt: Time;
}
