import { SECOND_MS } from '@pipit/domain/limits';
import type { EpochMs, WithId } from '@pipit/domain/types/common';
import type {
  ReportedEvent,
  VoiceClipPayload,
} from '@pipit/domain/types/watchApi';
import { randomUUID } from 'node:crypto';
import { synthesizeVoice } from '../audio/synthesizeVoice';

export function createEvent(
  type: ReportedEvent['type'],
  time: EpochMs = Date.now(),
): ReportedEvent {
  return { id: randomUUID(), type, occurredAt: new Date(time).toISOString() };
}

export function createVoiceMessage(
  durationS: number,
): WithId<VoiceClipPayload> {
  const { mimeType, contentBase64 } = synthesizeVoice(durationS * SECOND_MS);
  return { id: randomUUID(), durationS, mimeType, audioBase64: contentBase64 };
}
