import type { EpochMs } from '@pipit/domain/types/common';
import type { z } from 'zod';
import { deriveDocumentId } from '../runtime/deriveDocumentId';
import { isUniqueId, normalizeItemId } from './itemId';
import type { sosEventSchema, statusEventSchema } from './reportSchemas';
import { findTimeError, timeSchema } from './reportTime';

type SosEvent = z.output<typeof sosEventSchema>;
type StatusEvent = z.output<typeof statusEventSchema>;

export interface WatchEvent {
  id: string;
  type: SosEvent['type'] | StatusEvent['type'];
  /** On the watch's clock, like the recordedAt of a fix. */
  occurredAt: EpochMs;
  /**
   * Set for an SOS with neither a UUID nor a plausible occurredAt. Its id differs
   * at each receipt, and starts with this hash of the two reported values.
   */
  contentHash?: string;
}

function normalizeTimedEvent({ id, type, occurredAt }: WatchEvent): WatchEvent {
  return { id: normalizeItemId(id, type, occurredAt), type, occurredAt };
}

function normalizeSosEvent(event: SosEvent, currentTime: EpochMs): WatchEvent {
  const occurredAt = timeSchema.safeParse(event.occurredAt).data;
  if (occurredAt && !findTimeError('occurredAt', occurredAt, currentTime)) {
    return normalizeTimedEvent({ ...event, occurredAt });
  }
  if (isUniqueId(event.id)) {
    return { ...event, occurredAt: currentTime };
  }
  const contentHash = deriveDocumentId(event.id, event.occurredAt);
  return {
    id: `${contentHash}-${currentTime}`,
    type: 'sos',
    occurredAt: currentTime,
    contentHash,
  };
}

/** Returns the event with a valid document id and a plausible occurredAt. */
export function normalizeEvent(
  event: SosEvent | StatusEvent,
  currentTime: EpochMs,
): WatchEvent {
  return event.type === 'sos'
    ? normalizeSosEvent(event, currentTime)
    : normalizeTimedEvent(event);
}
