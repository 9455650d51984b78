import { HOUR_MS, MINUTE_MS } from '@pipit/domain/limits';
import type { Coordinate, EpochMs } from '@pipit/domain/types/common';
import { eachMinuteOfInterval } from 'date-fns/eachMinuteOfInterval';
import { endOfDay } from 'date-fns/endOfDay';
import { isWeekend } from 'date-fns/isWeekend';
import { parse } from 'date-fns/parse';
import { startOfDay } from 'date-fns/startOfDay';
import { STEP_LENGTH_M } from '../simulator/positioning';
import type { WatchState } from '../simulator/watchState';
import { TOWN, type LandmarkId } from '../town/coordinates';
import { advanceAlongRoute, planRoute } from '../town/routes';

const WALK_SPEED_M_PER_MIN = 70;
const STATIONARY_FIX_INTERVAL_MIN = 5;
const STATIONARY_STEPS_PER_MIN = 4;
/** About 3 m. */
const DRIFT_DEGREES = 0.00003;
const MAX_DELAY_MIN = 7;
const UNPLUG_TIME = '07:00';
const PLUG_IN_TIME = '20:00';

/** The destination of each walk, keyed by its departure time (HH:mm). */
type Itinerary = Record<string, LandmarkId>;

export interface Routine {
  schoolDay: Itinerary;
  weekend: Itinerary;
  dischargePctPerHour: number;
}

export type Sample = { time: EpochMs } & Pick<
  WatchState,
  'position' | 'steps' | 'batteryPct' | 'isCharging' | 'destinationId'
>;

export function getTimeOnDay(day: Date, timeOfDay: string): EpochMs {
  return parse(timeOfDay, 'HH:mm', day).getTime();
}

function getDestinationsByTime(
  routine: Routine,
  day: Date,
): Map<EpochMs, LandmarkId> {
  const itinerary = isWeekend(day) ? routine.weekend : routine.schoolDay;
  return new Map(
    Object.entries(itinerary).map(([timeOfDay, landmarkId], walkIndex) => {
      // Varies by date, so that consecutive days differ.
      const delayMin = (day.getDate() * (walkIndex + 2)) % MAX_DELAY_MIN;
      return [getTimeOnDay(day, timeOfDay) + delayMin * MINUTE_MS, landmarkId];
    }),
  );
}

function addDrift({ lat, lng }: Coordinate, minuteIndex: number): Coordinate {
  return {
    lat: lat + DRIFT_DEGREES * Math.sin(minuteIndex),
    lng: lng + DRIFT_DEGREES * Math.cos(minuteIndex * 3),
  };
}

/** Returns the watch's state at each fix of the local day: every minute of a walk, otherwise every 5 minutes. */
export function simulateDay(routine: Routine, day: Date): Sample[] {
  const destinationsByTime = getDestinationsByTime(routine, day);
  const unplugTime = getTimeOnDay(day, UNPLUG_TIME);
  const plugInTime = getTimeOnDay(day, PLUG_IN_TIME);
  const minutes = eachMinuteOfInterval({
    start: startOfDay(day),
    end: endOfDay(day),
  });
  const samples: Sample[] = [];
  let destinationId: LandmarkId = 'home';
  let route: Coordinate[] = [TOWN.home];
  let steps = 0;

  for (const [minuteIndex, time] of minutes.map(Number).entries()) {
    const nextDestinationId = destinationsByTime.get(time);
    if (nextDestinationId) {
      destinationId = nextDestinationId;
      route = planRoute(route[0], TOWN[destinationId]);
    }
    const isWalking = route.length > 1;
    const isCharging = time < unplugTime || time >= plugInTime;
    if (isWalking) {
      route = advanceAlongRoute(route, WALK_SPEED_M_PER_MIN);
      steps += WALK_SPEED_M_PER_MIN / STEP_LENGTH_M;
    } else if (!isCharging) {
      steps += STATIONARY_STEPS_PER_MIN;
    }
    if (isWalking || minuteIndex % STATIONARY_FIX_INTERVAL_MIN === 0) {
      const dischargeHours = isCharging ? 0 : (time - unplugTime) / HOUR_MS;
      samples.push({
        time,
        position: addDrift(route[0], minuteIndex),
        steps,
        batteryPct: Math.round(
          100 - routine.dischargePctPerHour * dischargeHours,
        ),
        isCharging,
        destinationId: isWalking ? destinationId : null,
      });
    }
  }
  return samples;
}
