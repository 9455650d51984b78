import { parseEmail } from '@pipit/domain/input/email';
import { parseImei } from '@pipit/domain/input/imei';
import { parseName } from '@pipit/domain/input/name';
import { parsePhoneNumber } from '@pipit/domain/input/phoneNumber';
import { parseVerificationCode } from '@pipit/domain/input/verificationCode';
import type { ParseResult } from '@pipit/domain/types/common';
import { z } from 'zod';

const MAX_INPUT_LENGTH = 1000;
/** Half of an emoji, for example. It has no UTF-8 encoding, so Firestore cannot store it. */
const UNPAIRED_SURROGATE_PATTERN = /\p{Cs}/u;

/** Adapts a domain parser, so that the form and the server apply the same rule. */
function createParserSchema(
  parseInput: (input: string) => ParseResult<string>,
): z.ZodType<string> {
  return z
    .string()
    .max(MAX_INPUT_LENGTH)
    .refine(
      input => !UNPAIRED_SURROGATE_PATTERN.test(input),
      'Expected well-formed UTF-16',
    )
    .transform((input, context) => {
      const result = parseInput(input);
      if (!result.isValid) {
        context.addIssue(result.message);
        return z.NEVER;
      }
      return result.value;
    });
}

export const emailSchema = createParserSchema(parseEmail);
export const imeiSchema = createParserSchema(parseImei);
export const nameSchema = createParserSchema(parseName);
export const phoneNumberSchema = createParserSchema(parsePhoneNumber);
export const verificationCodeSchema = createParserSchema(parseVerificationCode);
