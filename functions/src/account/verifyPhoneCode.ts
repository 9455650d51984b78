import { z } from 'zod';
import { createAuthenticatedHandler } from '../runtime/callable';
import { getCollection } from '../runtime/references';
import { verificationCodeSchema } from '../runtime/schemas';
import { consumeCode, getCodeRef } from './verificationCodes';

export const verifyPhoneCode = createAuthenticatedHandler<'verifyPhoneCode'>(
  z.object({ code: verificationCodeSchema }),
  async (dependencies, callerId, { code }) => {
    const { firestore } = dependencies;
    const codeRef = getCodeRef(firestore, 'phone', callerId);
    const phoneE164 = await consumeCode(dependencies, codeRef, code);
    await getCollection(firestore, 'users').doc(callerId).update({ phoneE164 });
  },
);
