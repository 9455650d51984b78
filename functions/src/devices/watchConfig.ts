import type { EpochMs, WithId } from '@pipit/domain/types/common';
import { formatPairingUri } from '@pipit/domain/pairingUri';
import type { WatchConfig } from '@pipit/domain/types/watchApi';
import type { Timestamp } from 'firebase-admin/firestore';
import {
  listFamilyPhones,
  type FamilyPhones,
} from '../notifications/recipients';
import { deriveDocumentId } from '../runtime/deriveDocumentId';
import type { Device } from '../runtime/references';
import type { StoredWatch } from '../runtime/serverDocuments';
import { resolveTimeZone } from '../runtime/timeZone';
import { isClaimPending } from './claim';

const UNBOUND_LOCATION_INTERVAL_MIN = 5;

/**
 * The version is a hash of the content, so no writer of a setting has to increment
 * it. It also covers watchId, so a poll never keeps listening to a replaced claim.
 */
function addConfigVersion(
  device: Device,
  content: Omit<WatchConfig, 'configVersion'>,
): WatchConfig {
  const configVersion = deriveDocumentId(
    device.watchId,
    JSON.stringify(content),
  );
  return { configVersion, ...content };
}

function formatFutureTime(
  time: Timestamp | null | undefined,
  currentTime: EpochMs,
): string | null {
  return time && time.toMillis() > currentTime
    ? time.toDate().toISOString()
    : null;
}

export function buildBoundConfig(
  device: Device,
  watch: StoredWatch,
  family: FamilyPhones,
  currentTime: EpochMs,
): WatchConfig {
  const { schoolMode, allowedCallers } = watch;
  const familyPhones = listFamilyPhones(family);
  const callerPhones = allowedCallers.callers.map(caller => caller.phoneE164);
  return addConfigVersion(device, {
    bindingState: 'bound',
    locationIntervalMin: watch.locationIntervalMin,
    callKeyPhonesE164: familyPhones,
    emergencyPhonesE164: family.emergencyPhonesE164,
    liveTrackingUntil: formatFutureTime(watch.liveTrackingUntil, currentTime),
    timeZone: resolveTimeZone(watch.timeZone),
    schoolModeRanges: schoolMode.enabled
      ? // Firestore returns map keys in no fixed order, which would change the hash.
        schoolMode.ranges.map(({ weekdays, startMinute, endMinute }) => ({
          weekdays,
          startMinute,
          endMinute,
        }))
      : [],
    allowedCallerPhonesE164: allowedCallers.enabled
      ? [...new Set([...familyPhones, ...callerPhones])]
      : null,
    allowAllCallersUntil: formatFutureTime(
      watch.allowAllCallersUntil,
      currentTime,
    ),
  });
}

/** Returns the config of a device that has no watch document, or one that is not bound. */
export function buildUnboundConfig(
  device: WithId<Device>,
  watch: StoredWatch | undefined,
  currentTime: EpochMs,
): WatchConfig {
  const claim = watch && isClaimPending(watch, currentTime) ? watch : null;
  return addConfigVersion(device, {
    bindingState: claim ? 'pending' : 'unbound',
    locationIntervalMin: UNBOUND_LOCATION_INTERVAL_MIN,
    callKeyPhonesE164: [],
    emergencyPhonesE164: [],
    liveTrackingUntil: null,
    timeZone: 'UTC',
    schoolModeRanges: [],
    allowedCallerPhonesE164: null,
    allowAllCallersUntil: null,
    pairingUri: formatPairingUri({
      imei: device.id,
      pairingToken: device.pairingToken,
    }),
    confirmationCode: claim?.confirmationCode ?? undefined,
  });
}
