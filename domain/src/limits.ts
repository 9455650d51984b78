export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const VERIFICATION_CODE_LENGTH = 6;
export const VERIFICATION_CODE_TTL_MS = 10 * MINUTE_MS;
export const MAX_VERIFICATION_ATTEMPTS = 5;
export const REQUEST_TIMEOUT_MS = 20 * SECOND_MS;

export const PAIRING_TIMEOUT_MS = 10 * MINUTE_MS;
export const COMMAND_TIMEOUT_MS = 60 * SECOND_MS;
export const OFFLINE_TIMEOUT_MS = 15 * MINUTE_MS;
export const PUSH_CONFIRMATION_TIMEOUT_MS = 60 * SECOND_MS;

export const SOS_REPEAT_INTERVAL_MS = 2 * MINUTE_MS;
export const MAX_SOS_REPEATS = 5;
export const LIVE_TRACKING_DURATION_MS = 10 * MINUTE_MS;

export const LOW_BATTERY_PCT = 15;
export const HISTORY_RETENTION_DAYS = 30;
export const MAX_TRACK_ACCURACY_M = 500;
export const LOCATION_INTERVALS_MIN = [1, 5, 10, 30] as const;

export const MAX_ACTIVE_GUARDIANS = 5;
export const MAX_EMERGENCY_CONTACTS = 3;
export const MAX_ALLOWED_CALLERS = 20;
export const MAX_SCHOOL_MODE_RANGES = 4;
export const MAX_GEOFENCES = 20;
export const MIN_GEOFENCE_RADIUS_M = 100;
export const MAX_GEOFENCE_RADIUS_M = 2000;

/** Applies to nickname, displayName, relationship, and geofence and caller names. */
export const MAX_NAME_LENGTH = 40;
export const MAX_MESSAGE_LENGTH = 100;
export const MAX_VOICE_DURATION_S = 15;
export const MAX_WAVEFORM_LEVELS = 32;
export const MAX_MEDIA_BASE64_LENGTH = 700_000;
