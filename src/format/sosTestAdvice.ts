import type { RecipientResult } from '@pipit/domain/sosTestResults';

const OWN_ADVICE = {
  push: 'Allow notifications for Pipit, and keep the app open during the next test.',
  noNumber: 'Add your number, so an SOS reaches you when Pipit is closed.',
};

const OTHER_GUARDIAN_ADVICE = {
  push: 'Ask them to open Pipit and allow its notifications. An iPhone relies on the text while Pipit is closed.',
  noNumber:
    'Ask them to add their number under Account, so an SOS reaches them when Pipit is closed.',
};

const SMS_ADVICE =
  'Check the number and test again. If it still fails, use another number: a real SOS text may not go out either.';

/** Returns what to do about each of the recipient's failed channels. */
export function getSosTestAdvice(
  { guardian, phoneE164, pushStatus, smsStatus }: RecipientResult,
  ownUserId: string,
): string[] {
  const guardianAdvice =
    guardian?.userId === ownUserId ? OWN_ADVICE : OTHER_GUARDIAN_ADVICE;
  const advice = [];
  if (pushStatus === 'failed') {
    advice.push(guardianAdvice.push);
  }
  if (smsStatus === 'failed') {
    advice.push(phoneE164 ? SMS_ADVICE : guardianAdvice.noNumber);
  }
  return advice;
}
