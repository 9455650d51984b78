import { formatAlertTitle } from '@pipit/domain/alertText';
import { formatMapLink } from '@pipit/domain/geo';
import {
  DAY_MS,
  HOUR_MS,
  MAX_TRACK_ACCURACY_M,
  MINUTE_MS,
} from '@pipit/domain/limits';
import type { Alert } from '@pipit/domain/types/alert';
import type { Coordinate, EpochMs } from '@pipit/domain/types/common';

const MAX_SMS_LENGTH = 160;
/** Two names of this length fit in the longest text. */
const SHORT_NAME_LENGTH = 15;
const ELLIPSIS = '...';

export interface SmsPosition extends Coordinate {
  accuracyM: number;
  ageMs: number;
}

interface AlertSms extends Pick<
  Alert,
  'type' | 'geofenceName' | 'reason' | 'occurredAt'
> {
  nickname: string;
  timeZone: string;
  position: SmsPosition | null;
}

/** Replaces each run of white space and control characters with one space. */
export function collapseWhitespace(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
}

export function formatDuration(durationMs: number): string {
  if (durationMs < HOUR_MS) {
    return `${Math.floor(durationMs / MINUTE_MS)} min`;
  }
  return durationMs < 2 * DAY_MS
    ? `${Math.round(durationMs / HOUR_MS)} h`
    : `${Math.round(durationMs / DAY_MS)} days`;
}

/** Truncates name to SHORT_NAME_LENGTH UTF-16 code units without splitting a grapheme. */
function shortenName(name: string): string {
  if (name.length <= SHORT_NAME_LENGTH) {
    return name;
  }
  const firstOmitted = new Intl.Segmenter()
    .segment(name)
    .containing(SHORT_NAME_LENGTH - ELLIPSIS.length);
  return name.slice(0, firstOmitted?.index).trimEnd() + ELLIPSIS;
}

/** Formats time as `10 March, 08:30`. UTC is named, since it also replaces an unknown zone. */
function formatLocalTime(time: EpochMs, timeZone: string): string {
  const date = new Date(time);
  const day = date.toLocaleDateString('en-GB', {
    timeZone,
    day: 'numeric',
    month: 'long',
  });
  const clockTime = date.toLocaleTimeString('en-GB', {
    timeZone,
    timeStyle: 'short',
  });
  return `${day}, ${clockTime}${timeZone === 'UTC' ? ' UTC' : ''}`;
}

function formatPosition(position: SmsPosition | null): string {
  if (!position) {
    return 'The watch has no position yet.';
  }
  const label =
    position.accuracyM > MAX_TRACK_ACCURACY_M ? 'Rough position' : 'Position';
  const age =
    position.ageMs < MINUTE_MS
      ? 'now'
      : `${formatDuration(position.ageMs)} ago`;
  return `${label} ${age}: ${formatMapLink(position)}`;
}

function joinAlertSms(sms: AlertSms): string {
  // The typographic apostrophe is not in the GSM alphabet, and would cut an SMS to 70 characters.
  const title = collapseWhitespace(
    formatAlertTitle(sms, sms.nickname),
  ).replaceAll('’', "'");
  return `Pipit: ${title}. ${formatLocalTime(sms.occurredAt, sms.timeZone)}. ${formatPosition(sms.position)}`;
}

/** Returns at most MAX_SMS_LENGTH characters. Names are shortened if necessary; the map link never is. */
export function formatAlertSms(sms: AlertSms): string {
  const text = joinAlertSms(sms);
  return text.length <= MAX_SMS_LENGTH
    ? text
    : joinAlertSms({
        ...sms,
        nickname: shortenName(sms.nickname),
        geofenceName: sms.geofenceName && shortenName(sms.geofenceName),
      });
}

export function formatSosTestSms(nickname: string): string {
  return `Pipit TEST, not an emergency. If ${collapseWhitespace(nickname)} sends an SOS, it will reach you by text like this one. There is nothing to do.`;
}
