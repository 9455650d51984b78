import { SECOND_MS } from '@pipit/domain/limits';
import type { EpochMs } from '@pipit/domain/types/common';
import { parseISO } from 'date-fns/parseISO';

const ISO_TIME_PATTERN = /^\d{4}-\d\d-\d\d[T ][\d:.,]+(Z|[+-]\d\d(:?\d\d)?)$/;
const EPOCH_SECONDS_PATTERN = /^\d{10}(\.\d+)?$/;
const EPOCH_MILLISECONDS_PATTERN = /^\d{13}$/;
const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;
const THOUSANDS_SEPARATOR_PATTERNS = {
  '.': /[,'’\s](?=\d{3}\b)/g,
  ',': /[.'’\s](?=\d{3}\b)/g,
};

/** Parses ISO 8601 with an offset, or epoch seconds or milliseconds. A time without an offset is ambiguous. */
export function parseTime(columnName: string, text: string): EpochMs {
  if (EPOCH_MILLISECONDS_PATTERN.test(text)) {
    return Number(text);
  }
  if (EPOCH_SECONDS_PATTERN.test(text)) {
    return Math.round(Number(text) * SECOND_MS);
  }
  const isoText = text
    .toUpperCase()
    .replace(/ ?UTC$/, 'Z')
    .replace(/ (?=[+-])/, '');
  const time = ISO_TIME_PATTERN.test(isoText)
    ? parseISO(isoText).getTime()
    : NaN;
  if (Number.isNaN(time)) {
    throw new Error(
      `${columnName} must be an ISO 8601 time with an offset, such as 2027-01-08T15:04:05Z, received "${text}"`,
    );
  }
  return time;
}

export function parseDecimal(
  columnName: string,
  text: string,
  decimalMark: '.' | ',',
): number {
  const plainText = text
    .replace('\u2212', '-')
    .replace(THOUSANDS_SEPARATOR_PATTERNS[decimalMark], '')
    .replace(decimalMark, '.');
  if (!DECIMAL_PATTERN.test(plainText)) {
    throw new Error(`${columnName} must be a number, received "${text}"`);
  }
  return Number(plainText);
}
