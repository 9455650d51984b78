import { getDistanceM } from '@pipit/domain/geo';
import {
  filterEnabledGeofences,
  findContainingGeofence,
  getGeofenceCenter,
  type MeasuredPosition,
} from '@pipit/domain/geofence';
import type { EpochMs } from '@pipit/domain/types/common';
import type { LocationFix } from '@pipit/domain/types/fix';
import type { Geofence } from '@pipit/domain/types/geofence';
import type { Watch } from '@pipit/domain/types/watch';
import {
  isFixCoarse,
  isFixStale,
  isWatchOnline,
} from '@pipit/domain/watchStatus';
import { formatDistance } from './numbers';
import { joinPhrases } from './text';
import { formatAge, formatTimeWithDay } from './time';

export interface WatchStatus {
  isOnline: boolean;
  /** False when latestFix is missing or stale, or the watch is offline or off the wrist. */
  isPositionCurrent: boolean;
  /** "Mia is at School" */
  headline: string;
  /** "Since 8:12 AM · updated 1 min ago" */
  detail: string;
  /** "At School · 1 min ago" */
  summary: string;
}

/** Returns "at School", "near School" or "350 m from Home"; null when geofences is empty. */
export function describePosition(
  position: MeasuredPosition,
  geofences: readonly Geofence[],
): string | null {
  const containingGeofence = findContainingGeofence(geofences, position);
  if (containingGeofence && !isFixCoarse(position)) {
    return `at ${containingGeofence.name}`;
  }
  const [nearest] = geofences
    .map(geofence => ({
      ...geofence,
      distanceM: getDistanceM(getGeofenceCenter(geofence), position),
    }))
    .sort((first, second) => first.distanceM - second.distanceM);
  if (!nearest) {
    return null;
  }
  if (nearest.distanceM <= nearest.radiusM + position.accuracyM) {
    return `near ${nearest.name}`;
  }
  const distance = formatDistance(Math.round(nearest.distanceM / 10) * 10);
  return `${isFixCoarse(position) ? 'about ' : ''}${distance} from ${nearest.name}`;
}

function formatArrival(
  fix: LocationFix,
  geofences: readonly Geofence[],
  currentTime: EpochMs,
): string | null {
  const geofence = findContainingGeofence(geofences, fix);
  return geofence?.insideState === 'inside' && geofence.crossedAt
    ? `since ${formatTimeWithDay(geofence.crossedAt, currentTime)}`
    : null;
}

/** isReachable is false when the phone cannot receive updates or the watch has not answered a command. */
export function describeWatchStatus(
  watch: Watch,
  allGeofences: readonly Geofence[],
  currentTime: EpochMs,
  isReachable: boolean,
): WatchStatus {
  const { nickname, latestFix, lastSeenAt, isOnWrist } = watch;
  const isOnline = isWatchOnline(watch, currentTime);
  // While isReachable is false, an old lastSeenAt may only mean that the offline copy is old.
  const isKnownOffline = isReachable ? !isOnline : !watch.online;

  if (!latestFix) {
    const lastSeen =
      lastSeenAt !== null && `seen ${formatAge(lastSeenAt, currentTime)}`;
    return {
      isOnline,
      isPositionCurrent: false,
      headline: `No position for ${nickname} yet`,
      detail: joinPhrases(
        isKnownOffline ? 'offline' : isOnline && 'online',
        lastSeen,
      ),
      summary: joinPhrases(
        isKnownOffline ? 'offline' : 'no position yet',
        lastSeen,
      ),
    };
  }

  const geofences = filterEnabledGeofences(allGeofences);
  const position = describePosition(latestFix, geofences);

  if (
    isReachable &&
    isOnline &&
    isOnWrist &&
    !isFixStale(latestFix, watch, currentTime)
  ) {
    const age = formatAge(latestFix.recordedAt, currentTime);
    return {
      isOnline,
      isPositionCurrent: true,
      headline: position
        ? `${nickname} is ${position}`
        : `${nickname} is ${isFixCoarse(latestFix) ? 'in this area' : 'here'}`,
      detail: joinPhrases(
        formatArrival(latestFix, geofences, currentTime),
        `updated ${age}`,
      ),
      summary: joinPhrases(position ?? 'online', age),
    };
  }

  const asOf = `as of ${formatTimeWithDay(latestFix.recordedAt, currentTime)}`;
  const cause = isKnownOffline ? 'offline' : !isOnWrist && 'taken off';
  const subject = isOnWrist ? nickname : `${nickname}’s watch`;
  return {
    isOnline,
    isPositionCurrent: false,
    headline: `${subject} was ${position ?? 'last seen here'}`,
    detail: joinPhrases(cause, asOf),
    summary: joinPhrases(cause || (position && `was ${position}`), asOf),
  };
}
