import {
  DAY_MS,
  HISTORY_RETENTION_DAYS,
  MINUTE_MS,
} from '@pipit/domain/limits';
import type { EpochMs } from '@pipit/domain/types/common';
import type { LocationFix } from '@pipit/domain/types/fix';
import type { RejectedItem } from '@pipit/domain/types/watchApi';
import { Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';
import { documentIdSchema } from '../runtime/callable';
import { deriveDocumentId } from '../runtime/deriveDocumentId';
import { createReportReader } from './reportReader';
import {
  batteryPctSchema,
  commandAckSchema,
  eventSchema,
  fixSchema,
  voiceMessageSchema,
} from './reportSchemas';

const MAX_CLOCK_SKEW_MIN = 5;
const uuidSchema = z.uuidv4();

export interface WatchEvent {
  id: string;
  type: 'sos' | 'power_off' | 'wrist_removed' | 'wrist_attached';
  occurredAt: EpochMs;
}

/** The valid items of a report. Every id is a valid document id. */
export interface ParsedReport {
  batteryPct?: number;
  isCharging?: boolean;
  /** Sorted by recordedAt. */
  fixes: LocationFix<Timestamp>[];
  /** Unique by id and sorted by occurredAt. */
  events: WatchEvent[];
  /** The codes of the pairing_confirmed events. */
  confirmationCodes: string[];
  /** Unique by id. */
  voiceMessages: z.output<typeof voiceMessageSchema>[];
  commandAcks: z.output<typeof commandAckSchema>[];
  messageAcks: string[];
  rejectedItems: RejectedItem[];
}

/** Returns the reason for rejecting time, or null if it is plausible. */
function findTimeError(
  name: string,
  time: EpochMs,
  currentTime: EpochMs,
): string | null {
  const isPlausible =
    time >= currentTime - HISTORY_RETENTION_DAYS * DAY_MS &&
    time <= currentTime + MAX_CLOCK_SKEW_MIN * MINUTE_MS;
  return isPlausible
    ? null
    : `${name} must be at most ${HISTORY_RETENTION_DAYS} days before and ${MAX_CLOCK_SKEW_MIN} minutes after the server time, received ${new Date(time).toISOString()}`;
}

/** An id other than a random UUID may repeat after a reboot, so it is combined with the item's content. */
function normalizeItemId(id: string, content: string | number): string {
  return uuidSchema.safeParse(id).success ? id : deriveDocumentId(id, content);
}

function normalizeEvent(
  {
    id,
    type,
    occurredAt,
  }: Omit<WatchEvent, 'occurredAt'> & { occurredAt: EpochMs | null },
  currentTime: EpochMs,
): WatchEvent {
  const isTimeUsable =
    occurredAt !== null &&
    !findTimeError('occurredAt', occurredAt, currentTime);
  return {
    // Without a UUID or a plausible time, only copies received in the same minute count as one SOS.
    id: normalizeItemId(
      id,
      isTimeUsable ? occurredAt : Math.floor(currentTime / MINUTE_MS),
    ),
    type,
    occurredAt: isTimeUsable ? Math.min(occurredAt, currentTime) : currentTime,
  };
}

function deduplicateById<Item extends { id: string }>(items: Item[]): Item[] {
  return [...new Map(items.map(item => [item.id, item])).values()];
}

/** Validates each item by itself. Throws status 400 or 413 when the body as a whole is refused. */
export function parseReport(body: unknown, currentTime: EpochMs): ParsedReport {
  const { readValue, readList, rejectedItems } = createReportReader(body);
  const batteryPct = readValue('batteryPct', batteryPctSchema);
  const isCharging = readValue('isCharging', z.boolean());
  const fixes = readList('fixes', fixSchema, ({ recordedAt }) =>
    findTimeError('recordedAt', recordedAt, currentTime),
  );
  const events = readList('events', eventSchema, event =>
    event.type === 'sos' || event.type === 'pairing_confirmed'
      ? null
      : findTimeError('occurredAt', event.occurredAt, currentTime),
  );
  const voiceMessages = readList('voiceMessages', voiceMessageSchema);

  return {
    batteryPct,
    isCharging,
    fixes: fixes
      .sort((first, second) => first.recordedAt - second.recordedAt)
      .map(fix => ({
        ...fix,
        recordedAt: Timestamp.fromMillis(fix.recordedAt),
        receivedAt: Timestamp.fromMillis(currentTime),
      })),
    events: deduplicateById(
      events
        .filter(event => event.type !== 'pairing_confirmed')
        .map(event => normalizeEvent(event, currentTime)),
    ).sort((first, second) => first.occurredAt - second.occurredAt),
    confirmationCodes: events
      .filter(event => event.type === 'pairing_confirmed')
      .map(event => event.confirmationCode),
    voiceMessages: deduplicateById(
      voiceMessages.map(message => ({
        ...message,
        id: normalizeItemId(message.id, message.audioBase64),
      })),
    ),
    commandAcks: readList('commandAcks', commandAckSchema),
    messageAcks: readList('messageAcks', documentIdSchema),
    rejectedItems,
  };
}
