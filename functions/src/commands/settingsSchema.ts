import {
  LOCATION_INTERVALS_MIN,
  MAX_ALLOWED_CALLERS,
  MAX_EMERGENCY_CONTACTS,
  MAX_SCHOOL_MODE_RANGES,
} from '@pipit/domain/limits';
import type { SettingsCommandRequest } from '@pipit/domain/types/command';
import { z } from 'zod';
import { nameSchema, phoneNumberSchema } from '../runtime/schemas';

const MINUTES_PER_DAY = 24 * 60;

const schoolModeRangeSchema = z
  .object({
    weekdays: z
      .array(z.literal([0, 1, 2, 3, 4, 5, 6]))
      .min(1)
      .max(7),
    startMinute: z.int().min(0),
    endMinute: z.int().max(MINUTES_PER_DAY),
  })
  .refine(({ startMinute, endMinute }) => startMinute < endMinute);

export const settingsCommandSchema: z.ZodType<SettingsCommandRequest> =
  z.discriminatedUnion('type', [
    z.object({
      type: z.literal('set_interval'),
      payload: z.object({
        locationIntervalMin: z.literal(LOCATION_INTERVALS_MIN),
      }),
    }),
    z.object({
      type: z.literal('set_contacts'),
      payload: z.object({
        phonesE164: z
          .array(phoneNumberSchema)
          .max(MAX_EMERGENCY_CONTACTS)
          .transform(phones => [...new Set(phones)]),
      }),
    }),
    z.object({
      type: z.literal('set_school_mode'),
      payload: z.object({
        enabled: z.boolean(),
        ranges: z.array(schoolModeRangeSchema).max(MAX_SCHOOL_MODE_RANGES),
      }),
    }),
    z.object({
      type: z.literal('set_allowed_callers'),
      payload: z.object({
        enabled: z.boolean(),
        callers: z
          .array(z.object({ name: nameSchema, phoneE164: phoneNumberSchema }))
          .max(MAX_ALLOWED_CALLERS),
      }),
    }),
  ]);
