import { PAIRING_TIMEOUT_MS } from '@pipit/domain/limits';
import type { PairWatchRequest } from '@pipit/domain/types/callables';
import type { EpochMs } from '@pipit/domain/types/common';
import type { Watch } from '@pipit/domain/types/watch';
import { Timestamp } from 'firebase-admin/firestore';
import { generateNumericCode } from '../runtime/numericCode';

const CONFIRMATION_CODE_LENGTH = 4;
const DEFAULT_AVATAR_ID = 'fox';
const DEFAULT_LOCATION_INTERVAL_MIN = 5;

/** Returns the Watch document of a new claim. A claim without a pairingToken gets a confirmationCode. */
export function buildPendingWatch(
  request: PairWatchRequest,
  claimantId: string,
  createdAt: EpochMs,
): Watch<Timestamp> {
  return {
    imei: request.imei,
    createdAt: Timestamp.fromMillis(createdAt),

    nickname: request.nickname,
    birthdate: request.birthdate ?? null,
    simE164: request.simE164,
    photoUri: null,
    avatarId: request.avatarId ?? DEFAULT_AVATAR_ID,
    timeZone: request.timeZone,

    bindingState: 'pending',
    claimantId,
    claimantRelationship: request.relationship,
    confirmationCode: request.pairingToken
      ? null
      : generateNumericCode(CONFIRMATION_CODE_LENGTH),
    pairingExpiresAt: Timestamp.fromMillis(createdAt + PAIRING_TIMEOUT_MS),
    unboundReason: null,

    online: false,
    lastSeenAt: null,
    batteryPct: null,
    isCharging: false,
    isOnWrist: true,
    latestFix: null,
    liveTrackingUntil: null,

    locationIntervalMin: DEFAULT_LOCATION_INTERVAL_MIN,
    schoolMode: { enabled: false, ranges: [] },
    allowedCallers: { enabled: false, callers: [] },
    pendingSettings: [],
  };
}
