import {
  MAX_MEDIA_BASE64_LENGTH,
  MAX_VOICE_DURATION_S,
} from '@pipit/domain/limits';
import { FIX_SOURCES } from '@pipit/domain/types/fix';
import { z } from 'zod';
import { documentIdSchema } from '../runtime/callable';

const itemIdSchema = z.string().min(1).max(200);
const timeSchema = z.iso.datetime({ offset: true }).transform(Date.parse);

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
    // A faulty step counter must not cost the position.
    steps: z.int().min(0).nullable().catch(null),
  })
  .refine(
    ({ lat, lng }) => lat !== 0 || lng !== 0,
    'lat and lng are both 0, which receivers report when they have no fix',
  );

export const eventSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('sos'),
    id: itemIdSchema.or(z.number().transform(String)).catch(''),
    occurredAt: timeSchema.nullable().catch(null),
  }),
  z.object({
    type: z.enum(['power_off', 'wrist_removed', 'wrist_attached']),
    id: itemIdSchema,
    occurredAt: timeSchema,
  }),
  z.object({
    type: z.literal('pairing_confirmed'),
    confirmationCode: z.string(),
  }),
]);

export const voiceMessageSchema = z.object({
  id: itemIdSchema,
  durationS: z.number().positive().max(MAX_VOICE_DURATION_S),
  mimeType: z.string().regex(/^audio\/[\w.+-]{1,40}(; ?codecs=[\w.]{1,20})?$/),
  audioBase64: z.string().min(1).max(MAX_MEDIA_BASE64_LENGTH).pipe(z.base64()),
});

export const commandAckSchema = z.object({
  id: documentIdSchema,
  result: z.enum(['ok', 'failed']),
});
