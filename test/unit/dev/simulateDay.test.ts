import { getDistanceM } from '@pipit/domain/geo';
import {
  getTimeOnDay,
  simulateDay,
  type Routine,
} from '../../../dev/seed/simulateDay';
import { TOWN } from '../../../dev/town/coordinates';

const ROUTINE: Routine = {
  schoolDay: { '07:45': 'school', '15:00': 'home' },
  weekend: { '10:00': 'park', '13:00': 'home' },
  dischargePctPerHour: 5,
};
const DAYS = { Monday: new Date(2027, 0, 11), Sunday: new Date(2027, 0, 10) };

it.each([
  ['home', 'Monday', '03:00'],
  ['school', 'Monday', '12:00'],
  ['home', 'Monday', '21:00'],
  ['park', 'Sunday', '12:00'],
] as const)(
  'puts the child at %s on %s at %s',
  (expectedLandmarkId, dayName, timeOfDay) => {
    const day = DAYS[dayName];

    const samples = simulateDay(ROUTINE, day);

    const sample = samples.find(
      ({ time }) => time === getTimeOnDay(day, timeOfDay),
    );
    expect(
      getDistanceM(sample!.position, TOWN[expectedLandmarkId]),
    ).toBeLessThan(5);
  },
);
