import type { LOCATION_INTERVALS_MIN } from '../limits';
import type { SettingsCommandType } from './command';
import type { EpochMs, IsoDate, Weekday } from './common';
import type { LocationFix } from './fix';

export const AVATAR_IDS = ['fox', 'bear', 'rabbit', 'koala'] as const;
export type AvatarId = (typeof AVATAR_IDS)[number];

export type LocationIntervalMin = (typeof LOCATION_INTERVALS_MIN)[number];

/** Minutes count from midnight in the watch's timeZone; startMinute < endMinute. */
export interface SchoolModeRange {
  weekdays: Weekday[];
  startMinute: number;
  endMinute: number;
}

export interface SchoolMode {
  enabled: boolean;
  ranges: SchoolModeRange[];
}

export interface AllowedCaller {
  name: string;
  phoneE164: string;
}

export interface AllowedCallers {
  enabled: boolean;
  callers: AllowedCaller[];
}

/** The Watch fields that the primary guardian writes directly. */
export interface WatchProfile {
  nickname: string;
  birthdate: IsoDate | null;
  simE164: string;
  /** `media/{id}`, relative to the watch document. */
  photoUri: string | null;
  avatarId: AvatarId;
  /** IANA name. */
  timeZone: string;
}

/** watches/{watchId} */
export interface Watch<Time = EpochMs> extends WatchProfile {
  imei: string;
  createdAt: Time;

  bindingState: 'pending' | 'bound' | 'unbound';
  /** The user who called pairWatch. Null once the watch has been bound. */
  claimantId: string | null;
  claimantRelationship: string | null;
  /** Set while a claim made by typed IMEI is pending. */
  confirmationCode: string | null;
  /** Deadline; set only while bindingState is pending. */
  pairingExpiresAt: Time | null;
  unboundReason: 'expired' | 'replaced' | 'unpaired' | null;

  online: boolean;
  lastSeenAt: Time | null;
  batteryPct: number | null;
  isCharging: boolean;
  isOnWrist: boolean;
  latestFix: LocationFix<Time> | null;
  liveTrackingUntil: Time | null;

  locationIntervalMin: LocationIntervalMin;
  schoolMode: SchoolMode;
  allowedCallers: AllowedCallers;
  /** Settings that are stored but that the watch has not received yet. */
  pendingSettings: SettingsCommandType[];
}

/** watches/{watchId}/emergencyContacts/{order} */
export interface EmergencyContact {
  phoneE164: string;
  /** 1 to MAX_EMERGENCY_CONTACTS. */
  order: number;
}
