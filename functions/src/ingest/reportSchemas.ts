import {
  MAX_MEDIA_BASE64_LENGTH,
  MAX_VOICE_DURATION_S,
} from '@pipit/domain/limits';
import { FIX_SOURCES } from '@pipit/domain/types/fix';
import { z } from 'zod';
import { clientDocumentIdSchema } from '../runtime/documentIdSchemas';
import { timeSchema } from './reportTime';

const itemIdSchema = z.string().min(1).max(200);
/** Accepts every value, since an SOS is never rejected. normalizeEvent interprets the text. */
const unvalidatedTextSchema = z
  .string()
  .or(z.number().transform(String))
  .catch('');
/** An audio media type, optionally with parameters such as `; codecs="mp4a.40.2"`. */
const AUDIO_TYPE_PATTERN = /^audio\/[\w.+-]{1,40}(;[\w .,;="+-]{1,60})?$/i;

export const batteryPctSchema = z
  .number()
  .min(0)
  .max(100)
  .transform(Math.round);

export const fixSchema = z
  .object({
    recordedAt: timeSchema,
    lat: z.number().min(-90).max(90),
    lng: z.number().min(-180).max(180),
    accuracyM: z.number().min(0),
    source: z.enum(FIX_SOURCES),
    // An invalid steps value does not reject the fix.
    steps: z.int().min(0).nullable().catch(null),
  })
  .refine(
    ({ lat, lng }) => lat !== 0 || lng !== 0,
    'lat and lng are both 0, which receivers report when they have no fix',
  );

export const sosEventSchema = z.object({
  type: z.literal('sos'),
  id: unvalidatedTextSchema,
  occurredAt: unvalidatedTextSchema,
});

export const statusEventSchema = z.object({
  type: z.enum(['power_off', 'wrist_removed', 'wrist_attached']),
  id: itemIdSchema,
  occurredAt: timeSchema,
});

export const eventSchema = z.discriminatedUnion('type', [
  sosEventSchema,
  statusEventSchema,
  z.object({
    type: z.literal('pairing_confirmed'),
    confirmationCode: z.string(),
  }),
]);

export const voiceMessageSchema = z.object({
  id: itemIdSchema,
  durationS: z.number().positive().max(MAX_VOICE_DURATION_S),
  mimeType: z.string().regex(AUDIO_TYPE_PATTERN).toLowerCase(),
  audioBase64: z.string().min(1).max(MAX_MEDIA_BASE64_LENGTH).pipe(z.base64()),
});

export const commandAckSchema = z.object({
  id: clientDocumentIdSchema,
  result: z.enum(['ok', 'failed']),
});
