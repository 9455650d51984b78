import { z } from 'zod';
import { consumeRateLimit } from '../rateLimit/consumeRateLimit';
import { createAuthenticatedHandler } from '../runtime/callable';
import { phoneNumberSchema } from '../runtime/schemas';
import { requireUser } from './requireUser';
import {
  CODE_TTL_MIN,
  generateCode,
  getCodeRef,
  throwCodeSendFailure,
} from './verificationCodes';

export const requestPhoneCode = createAuthenticatedHandler<'requestPhoneCode'>(
  z.object({ phoneE164: phoneNumberSchema }),
  async (dependencies, callerId, { phoneE164 }) => {
    const { firestore, mailer, getCurrentTime } = dependencies;
    await consumeRateLimit(dependencies, 'phoneCodeByUser', callerId);
    await consumeRateLimit(dependencies, 'phoneCodeByNumber', phoneE164);

    const { code, storedCode } = generateCode(phoneE164, getCurrentTime());
    await firestore.runTransaction(async transaction => {
      await requireUser(transaction, firestore, callerId);
      transaction.set(getCodeRef(firestore, 'phone', callerId), storedCode);
    });

    await mailer
      .sendSms({
        phoneE164,
        text: `Your Pipit code is ${code}. It confirms this number and works for ${CODE_TTL_MIN} minutes. Don't share it.`,
      })
      .catch(throwCodeSendFailure);
  },
);
