import { execFileSync } from 'node:child_process';

/** Evaluates expression in a process of its own, because Jest cannot change the time zone of a running one. */
function evaluateInTimeZone(timeZone: string, expression: string) {
  const script = `
    const { getDayRange } = require('@pipit/domain/track/dayRange');
    const { formatFullDay, formatTime } = require('./src/format/time');
    JSON.stringify(${expression})`;
  const output = execFileSync(
    process.execPath,
    ['--require', 'tsx/cjs', '--print', script],
    {
      env: { ...process.env, TZ: timeZone, LC_ALL: 'en_GB' },
      encoding: 'utf8',
    },
  );
  return JSON.parse(output);
}

it.each([
  [
    '23 h',
    'Europe/Berlin',
    '2027-03-28T12:00Z',
    '2027-03-27T23:00Z',
    '2027-03-28T22:00Z',
  ],
  [
    '25 h',
    'Europe/Berlin',
    '2027-10-31T12:00Z',
    '2027-10-30T22:00Z',
    '2027-10-31T23:00Z',
  ],
  [
    '24 h from half past a UTC hour',
    'Asia/Kolkata',
    '2027-01-08T12:00Z',
    '2027-01-07T18:30Z',
    '2027-01-08T18:30Z',
  ],
  [
    'the next UTC date',
    'Australia/Sydney',
    '2027-03-09T21:30Z',
    '2027-03-09T13:00Z',
    '2027-03-10T13:00Z',
  ],
])(
  'returns a day of %s in %s',
  (_description, timeZone, time, expectedStart, expectedEnd) => {
    expect(
      evaluateInTimeZone(timeZone, `getDayRange(${Date.parse(time)})`),
    ).toEqual({
      startTime: Date.parse(expectedStart),
      endTime: Date.parse(expectedEnd),
    });
  },
);

it('formats 2027-03-09T21:30Z as 10 March, 8:30 in Australia/Sydney', () => {
  const time = Date.parse('2027-03-09T21:30Z');

  const text = evaluateInTimeZone(
    'Australia/Sydney',
    `formatFullDay(${time}) + ', ' + formatTime(${time})`,
  );

  expect(text).toMatch(/10 March, 0?8:30$/);
});
