import { onDocumentUpdated } from 'firebase-functions/firestore';
import { onRequest } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { getServerTime } from './account/getServerTime';
import { requestPhoneCode } from './account/requestPhoneCode';
import { requestSignInCode } from './account/requestSignInCode';
import { verifyPhoneCode } from './account/verifyPhoneCode';
import { verifySignInCode } from './account/verifySignInCode';
import { deleteAccount } from './deletion/deleteAccount';
import { unpairWatch } from './deletion/unpairWatch';
import { cancelAccessRequest } from './family/cancelAccessRequest';
import { inviteGuardian } from './family/inviteGuardian';
import { removeGuardian } from './family/removeGuardian';
import { requestAccess } from './family/requestAccess';
import { respondToAccessRequest } from './family/respondToAccessRequest';
import { respondToInvitation } from './family/respondToInvitation';
import { syncGuardianProfile } from './family/syncGuardianProfile';
import { transferPrimaryRole } from './family/transferPrimaryRole';
import { createVoiceClipUrl } from './media/createVoiceClipUrl';
import { getVoiceClip } from './media/getVoiceClip';
import { pairWatch } from './pairing/pairWatch';
import { purgeHistory } from './retention/purgeHistory';
import { createCallableFunction } from './runtime/callable';
import type { DependencyProvider } from './runtime/dependencies';

export const ACCOUNT_CALLABLE_HANDLERS = {
  getServerTime,
  requestSignInCode,
  verifySignInCode,
  requestPhoneCode,
  verifyPhoneCode,
  deleteAccount,
  pairWatch,
  unpairWatch,
  inviteGuardian,
  respondToInvitation,
  removeGuardian,
  transferPrimaryRole,
  requestAccess,
  respondToAccessRequest,
  cancelAccessRequest,
  createVoiceClipUrl,
};

/** Wires the sign-in, pairing, family, media and retention handlers to their triggers. */
export function createAccountFunctions(
  getDependencies: DependencyProvider,
): Record<string, unknown> {
  const callables = Object.entries(ACCOUNT_CALLABLE_HANDLERS).map(
    ([name, handler]) => [
      name,
      createCallableFunction<unknown>(getDependencies, handler),
    ],
  );
  return {
    ...Object.fromEntries(callables),

    getVoiceClip: onRequest((request, response) =>
      getVoiceClip(getDependencies(), request, response),
    ),

    syncGuardianProfile: onDocumentUpdated(
      { document: 'users/{userId}', retry: true },
      ({ params, data }) =>
        syncGuardianProfile(
          getDependencies(),
          params.userId,
          data?.before.data(),
          data?.after.data(),
        ),
    ),

    // 1800 s is the maximum of a scheduled function; the next run continues where one timed out.
    purgeHistory: onSchedule(
      { schedule: 'every 60 minutes', timeoutSeconds: 1800 },
      () => purgeHistory(getDependencies()),
    ),
  };
}
