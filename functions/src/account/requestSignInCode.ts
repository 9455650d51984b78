import { z } from 'zod';
import { consumeRateLimit } from '../rateLimit/consumeRateLimit';
import { createPublicHandler } from '../runtime/callable';
import { emailSchema } from '../runtime/schemas';
import { getUserId } from './userId';
import {
  CODE_TTL_MIN,
  generateCode,
  getCodeRef,
  throwCodeSendFailure,
} from './verificationCodes';

/** Reads no User document, so the response is the same for known and unknown addresses. */
export const requestSignInCode = createPublicHandler<'requestSignInCode'>(
  z.object({ email: emailSchema }),
  async (dependencies, { email }) => {
    const { firestore, mailer, getCurrentTime } = dependencies;
    await consumeRateLimit(dependencies, 'signInCode', email);

    const { code, storedCode } = generateCode(email, getCurrentTime());
    await getCodeRef(firestore, 'signIn', getUserId(email)).set(storedCode);

    await mailer
      .sendEmail({
        to: email,
        subject: 'Your Pipit sign-in code',
        text: [
          `Your Pipit sign-in code is ${code}.`,
          `Enter it in the app within ${CODE_TTL_MIN} minutes, and keep it to yourself. We’ll never ask you for it.`,
          'If you didn’t ask for a code, you can ignore this email.',
        ].join('\n\n'),
      })
      .catch(throwCodeSendFailure);
  },
);
