import type { EpochMs } from './common';

/** A guardian creates a message as `sent`; `sending` exists only in the outbox. */
export type MessageStatus = 'sending' | 'sent' | 'delivered' | 'failed';

/** watches/{watchId}/messages/{id} */
export interface Message<Time = EpochMs> {
  senderType: 'guardian' | 'watch';
  senderUserId: string | null;
  kind: 'text' | 'voice';
  text?: string | null;
  /** `media/{id}`, relative to the watch document. */
  audioUri?: string | null;
  durationS?: number | null;
  /** Measured input levels in [0, 1]; at most MAX_WAVEFORM_LEVELS. */
  levels?: number[];
  status: MessageStatus;
  createdAt: Time;
}

/** watches/{watchId}/media/{id} */
export interface Media<Time = EpochMs> {
  /** Null for a clip recorded on the watch. */
  ownerId: string | null;
  kind: 'voice' | 'photo';
  mimeType: string;
  contentBase64: string;
  createdAt: Time;
}
