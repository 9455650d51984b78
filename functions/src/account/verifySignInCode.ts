import { z } from 'zod';
import { createPublicHandler } from '../runtime/callable';
import { getCollection } from '../runtime/references';
import { emailSchema, verificationCodeSchema } from '../runtime/schemas';
import { completeUserTasks } from '../tasks/pendingTasks';
import { buildUser } from './buildUser';
import { getUserId } from './userId';
import { consumeCode, getCodeRef } from './verificationCodes';

export const verifySignInCode = createPublicHandler<'verifySignInCode'>(
  z.object({ email: emailSchema, code: verificationCodeSchema }),
  async (dependencies, { email, code }) => {
    const { firestore, auth, getCurrentTime } = dependencies;
    const userId = getUserId(email);
    const codeRef = getCodeRef(firestore, 'signIn', userId);
    await consumeCode(dependencies, codeRef, code);

    // The uid is reused, so an interrupted deletion must not resume against the new account.
    await completeUserTasks(dependencies, userId);

    const userRef = getCollection(firestore, 'users').doc(userId);
    await firestore.runTransaction(async transaction => {
      if (!(await transaction.get(userRef)).exists) {
        transaction.create(userRef, buildUser(email, getCurrentTime()));
      }
    });
    return { customToken: await auth.createCustomToken(userId) };
  },
);
