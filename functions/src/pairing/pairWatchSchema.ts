import { AVATAR_IDS } from '@pipit/domain/types/watch';
import { z } from 'zod';
import { imeiSchema, nameSchema, phoneNumberSchema } from '../runtime/schemas';
import { isKnownTimeZone } from '../runtime/timeZone';

/** The pattern of firestore.rules. It excludes UTC offsets, which Intl also accepts. */
const TIME_ZONE_PATTERN = /^[A-Za-z][\w+/-]{1,63}$/;

export const pairWatchSchema = z.object({
  imei: imeiSchema,
  pairingToken: z.string().nullish(),
  nickname: nameSchema,
  birthdate: z.iso.date().nullish(),
  simE164: phoneNumberSchema,
  relationship: nameSchema,
  timeZone: z
    .string()
    .regex(TIME_ZONE_PATTERN)
    .refine(isKnownTimeZone, 'Expected an IANA time zone name'),
  avatarId: z.enum(AVATAR_IDS).nullish(),
});
