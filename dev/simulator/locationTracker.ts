import { SECOND_MS } from '@pipit/domain/limits';
import type { Coordinate } from '@pipit/domain/types/common';
import type { ReportedFix } from '@pipit/domain/types/watchApi';
import { isSameDay } from 'date-fns/isSameDay';
import { TOWN, type LandmarkId } from '../town/coordinates';
import { advanceAlongRoute, planRoute } from '../town/routes';
import { getFixIntervalMs, isLiveTracking } from './configRules';
import { measureFix, STEP_LENGTH_M } from './positioning';
import type { WatchState } from './watchState';

// A walk is accelerated and reported often, so that crossing the town takes about a minute.
const WALK_SPEED_M_PER_S = 20;
const WALK_FIX_INTERVAL_MS = 2 * SECOND_MS;
/** About 12 m. */
const LIVE_DRIFT_STEP_DEGREES = 0.00012;
const LIVE_DRIFT_TURN_RADIANS = Math.PI / 4;

export interface LocationTracker {
  recordFix(): ReportedFix;
  isFixDue(): boolean;
  startWalk(landmarkId: LandmarkId): void;
  advanceWalk(elapsedMs: number): void;
}

export function createLocationTracker(state: WatchState): LocationTracker {
  let route: Coordinate[] = [];
  let lastFixTime = Date.now();
  let lastFixPosition = state.position;
  let headingRadians = 0;

  /** Moves a stationary watch along a small octagon, so that live tracking shows movement. */
  function applyLiveDrift(): void {
    headingRadians += LIVE_DRIFT_TURN_RADIANS;
    state.position = {
      lat:
        state.position.lat + LIVE_DRIFT_STEP_DEGREES * Math.cos(headingRadians),
      lng:
        state.position.lng + LIVE_DRIFT_STEP_DEGREES * Math.sin(headingRadians),
    };
  }

  return {
    recordFix() {
      const isLive = state.config && isLiveTracking(state.config, Date.now());
      if (isLive && state.position === lastFixPosition) {
        applyLiveDrift();
      }
      if (!isSameDay(lastFixTime, Date.now())) {
        state.steps = 0;
      }
      lastFixTime = Date.now();
      lastFixPosition = state.position;
      return measureFix(state.position, state.steps, lastFixTime);
    },
    isFixDue() {
      if (state.config?.bindingState !== 'bound') {
        return false;
      }
      const intervalMs =
        state.position === lastFixPosition
          ? getFixIntervalMs(state.config, Date.now())
          : WALK_FIX_INTERVAL_MS;
      return Date.now() - lastFixTime >= intervalMs;
    },
    startWalk(landmarkId) {
      state.destinationId = landmarkId;
      route = planRoute(state.position, TOWN[landmarkId]);
    },
    advanceWalk(elapsedMs) {
      if (state.destinationId === null) {
        return;
      }
      const distanceM = (WALK_SPEED_M_PER_S * elapsedMs) / SECOND_MS;
      route = advanceAlongRoute(route, distanceM);
      state.position = route[0];
      state.steps += distanceM / STEP_LENGTH_M;
      if (route.length === 1) {
        state.destinationId = null;
      }
    },
  };
}
