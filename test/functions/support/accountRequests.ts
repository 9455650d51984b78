import type { ACCOUNT_CALLABLE_HANDLERS } from '../../../functions/src/accountFunctions';
import type { Family } from './family';
import { buildPairingRequest } from './pairingRequest';

export type AccountCallableName = keyof typeof ACCOUNT_CALLABLE_HANDLERS;

/** Returns a well-formed request about the family's watch for each callable. */
export function buildRequests({
  watchId,
  imei,
}: Family): Record<AccountCallableName, object> {
  const email = 'rosa@example.com';
  const requestId = `${watchId}_kim`;
  return {
    getServerTime: {},
    requestSignInCode: { email },
    verifySignInCode: { email, code: '123456' },
    requestPhoneCode: { phoneE164: '+15415550199' },
    verifyPhoneCode: { code: '123456' },
    deleteAccount: {},
    pairWatch: buildPairingRequest(imei),
    unpairWatch: { watchId },
    inviteGuardian: { watchId, email, relationship: 'Grandma' },
    respondToInvitation: { watchId, isAccepted: true },
    removeGuardian: { watchId, userId: 'alex' },
    transferPrimaryRole: { watchId, userId: 'alex' },
    requestAccess: { imei, relationship: 'Aunt' },
    respondToAccessRequest: { requestId, isApproved: true },
    cancelAccessRequest: { requestId },
    createVoiceClipUrl: { watchId, messageId: 'voice' },
  };
}
