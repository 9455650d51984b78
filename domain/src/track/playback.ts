import { interpolateCoordinate } from '../geo';
import { SECOND_MS } from '../limits';
import type { Coordinate, EpochMs } from '../types/common';
import type { TrackPoint } from './stops';

// A playback position is a fractional index into a track's points.

export const PLAYBACK_SPEEDS = [1, 4, 16] as const;
/** In track points per second. */
export type PlaybackSpeed = (typeof PLAYBACK_SPEEDS)[number];

export function advancePosition(
  position: number,
  elapsedMs: number,
  speed: PlaybackSpeed,
): number {
  return position + (speed * elapsedMs) / SECOND_MS;
}

/** Interpolates between two points. The time at a stop is its startTime. A position past the end is the last point. */
export function interpolateTrack(
  points: readonly TrackPoint[],
  position: number,
): { coordinate: Coordinate; time: EpochMs } {
  const clampedPosition = Math.min(position, points.length - 1);
  const from = points[Math.floor(clampedPosition)];
  const to = points[Math.ceil(clampedPosition)];
  const fraction = clampedPosition % 1;
  return {
    coordinate: interpolateCoordinate(from, to, fraction),
    time:
      from === to
        ? from.startTime
        : from.endTime + (to.startTime - from.endTime) * fraction,
  };
}
