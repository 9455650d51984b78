import type { EpochMs } from '@pipit/domain/types/common';
import type { LocationFix } from '@pipit/domain/types/fix';
import type { RejectedItem } from '@pipit/domain/types/watchApi';
import { Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';
import { clientDocumentIdSchema } from '../runtime/documentIdSchemas';
import { normalizeItemId } from './itemId';
import { normalizeEvent, type WatchEvent } from './normalizeEvent';
import { createReportReader } from './reportReader';
import {
  batteryPctSchema,
  commandAckSchema,
  eventSchema,
  fixSchema,
  voiceMessageSchema,
} from './reportSchemas';
import { findTimeError } from './reportTime';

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
    messageAcks: readList('messageAcks', clientDocumentIdSchema),
    rejectedItems,
  };
}
