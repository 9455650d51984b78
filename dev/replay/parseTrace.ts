import type { Coordinate, EpochMs } from '@pipit/domain/types/common';
import { parse } from 'csv-parse/sync';
import { parseDecimal, parseTime } from './parseCells';

const DELIMITERS = [',', ';', '\t', '|'];
/** Matched against a header cell without its spaces and punctuation. */
const COLUMN_PATTERNS = [
  /^(recordedAt|time|timestamp)$/i,
  /^(lat|latitude)$/i,
  /^(lng|lon|long|longitude)$/i,
  /^accuracyM?$/i,
];

export interface TraceRow extends Coordinate {
  lineNumber: number;
  recordedAt: EpochMs;
  accuracyM: number;
}

export interface RejectedRow {
  lineNumber: number;
  reason: string;
}

interface Trace {
  rows: TraceRow[];
  rejectedRows: RejectedRow[];
}

interface CsvRecord {
  lineNumber: number;
  cells: string[];
}

function readRecords(content: Buffer, delimiter: string): CsvRecord[] {
  const records: CsvRecord[] = [];
  parse(content, {
    delimiter,
    bom: true,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    on_record(cells, { lines }) {
      records.push({
        lineNumber: lines,
        cells: cells.map(cell => cell.trim()),
      });
      return null;
    },
  });
  return records.filter(({ cells }) => cells.some(cell => cell !== ''));
}

/** Returns the indexes of recordedAt, lat, lng and accuracyM in cells, with -1 for a missing one. */
function findColumnIndexes({ cells }: CsvRecord): number[] {
  const names = cells.map(cell => cell.replace(/[\W_]/g, ''));
  return COLUMN_PATTERNS.map(pattern =>
    names.findIndex(name => pattern.test(name)),
  );
}

function isHeader(record: CsvRecord): boolean {
  return !findColumnIndexes(record).includes(-1);
}

function parseRow(
  { lineNumber, cells }: CsvRecord,
  header: CsvRecord,
): TraceRow {
  const columnCount = header.cells.length;
  if (cells.slice(columnCount).some(cell => cell !== '')) {
    throw new Error(`expected ${columnCount} cells, received ${cells.length}`);
  }
  const [recordedAt, lat, lng, accuracyM] = findColumnIndexes(header).map(
    index => cells[index] ?? '',
  );
  // A coordinate has no thousands separator, so a comma in one is the decimal mark.
  const decimalMark = `${lat}${lng}`.includes(',') ? ',' : '.';
  return {
    lineNumber,
    recordedAt: parseTime('recordedAt', recordedAt),
    lat: parseDecimal('lat', lat, decimalMark),
    lng: parseDecimal('lng', lng, decimalMark),
    accuracyM: parseDecimal('accuracyM', accuracyM, decimalMark),
  };
}

function parseRows([header, ...records]: CsvRecord[]): Trace {
  const trace: Trace = { rows: [], rejectedRows: [] };
  for (const record of records.filter(candidate => !isHeader(candidate))) {
    try {
      trace.rows.push(parseRow(record, header));
    } catch (error) {
      const reason = (error as Error).message;
      trace.rejectedRows.push({ lineNumber: record.lineNumber, reason });
    }
  }
  return trace;
}

/** Parses a CSV trace. Lines above the header are ignored, and a malformed row is rejected alone. */
export function parseTrace(content: Buffer): Trace {
  for (const delimiter of DELIMITERS) {
    const records = readRecords(content, delimiter);
    const headerIndex = records.findIndex(isHeader);
    if (headerIndex >= 0) {
      return parseRows(records.slice(headerIndex));
    }
  }
  throw new Error(
    'The file has no header with the columns recordedAt, lat, lng and accuracyM',
  );
}
