import { DAY_MS } from '@pipit/domain/limits';
import { parseTrace } from '../../../dev/replay/parseTrace';
import { getTraceShiftMs } from '../../../dev/replay/sendTrace';

const HEADER = 'recordedAt,lat,lng,accuracyM';
const ROW = '2027-01-08T15:04:05Z,44.05,-123.09,1200.5';
const EXPECTED_FIX = {
  recordedAt: 1799420645000,
  lat: 44.05,
  lng: -123.09,
  accuracyM: 1200.5,
};

function parseLines(...lines: string[]) {
  return parseTrace(Buffer.from(lines.join('\n')));
}

describe('parseTrace', () => {
  it.each([
    ['plain CSV', HEADER, ROW],
    ['a byte order mark and CRLF', `\uFEFF${HEADER}\r`, `${ROW}\r\n`],
    ['a title and empty rows', `Walk to school\n\n${HEADER}`, `,,,\n${ROW}`],
    [
      'semicolons and decimal commas',
      'recordedAt;lat;lng;accuracyM',
      '2027-01-08T15:04:05Z;44,05;-123,09;1.200,5',
    ],
    [
      'renamed, reordered and extra columns',
      'Longitude, Latitude, Note, Accuracy (m), Time',
      '-123.09, 44.05,"gate, north","1,200.5", 2027-01-08 07:04:05-08:00',
    ],
    ['epoch seconds', HEADER, '1799420645,44.05,-123.09,1200.5'],
  ])('reads %s', (_name, header, row) => {
    expect(parseLines(header, row)).toMatchObject({
      rows: [EXPECTED_FIX],
      rejectedRows: [],
    });
  });

  it.each([
    ['2027-01-08T15:04:05Z,,-123.09,12', 'lat must be a number, received ""'],
    ['2027-01-08T15:04:05Z,44,05,-123,09,12', 'expected 4 cells, received 6'],
    [
      '2027-01-08 15:04:05,44.05,-123.09,12',
      'recordedAt must be an ISO 8601 time with an offset, such as 2027-01-08T15:04:05Z, received "2027-01-08 15:04:05"',
    ],
  ])('rejects only the row %s, by line number', (row, reason) => {
    expect(parseLines(HEADER, '', row, ROW)).toEqual({
      rows: [{ ...EXPECTED_FIX, lineNumber: 4 }],
      rejectedRows: [{ lineNumber: 3, reason }],
    });
  });

  it('names the required columns when the header is missing', () => {
    expect(() => parseLines(ROW)).toThrow('recordedAt, lat, lng and accuracyM');
  });
});

describe('getTraceShiftMs', () => {
  const CURRENT_TIME = Date.parse('2027-01-11T12:00Z');

  it.each([
    [10, ['2027-01-01T09:00Z', '2027-01-01T11:00Z']],
    [9, ['2027-01-01T09:00Z', '2027-01-01T13:00Z']],
    [10, ['2027-01-01T09:00Z', '2027-01-01T11:00Z', '1970-01-01T00:00Z']],
    [10, ['2027-01-01T09:00Z', '2027-01-01T11:00Z', '2035-01-01T00:00Z']],
  ])('returns %d days for the times %j', (expectedDayCount, times) => {
    const rows = times.map(time => ({ recordedAt: Date.parse(time) }));

    expect(getTraceShiftMs(rows, CURRENT_TIME)).toBe(expectedDayCount * DAY_MS);
  });
});
