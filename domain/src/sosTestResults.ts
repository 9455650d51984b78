import { PUSH_CONFIRMATION_TIMEOUT_MS } from './limits';
import type { SosTest } from './types/alert';
import type { EpochMs } from './types/common';
import type { Guardianship } from './types/family';

/** `untested`: there is no test, or the recipient was added after it. */
export type ChannelStatus = 'untested' | 'pending' | 'succeeded' | 'failed';

export interface RecipientResult {
  /** Undefined for an emergency contact who is not a guardian. */
  guardian?: Guardianship;
  phoneE164: string | null;
  /** Undefined when guardian is. */
  pushStatus?: ChannelStatus;
  /** Always `failed` when phoneE164 is null. */
  smsStatus: ChannelStatus;
}

function getPushStatus(
  sosTest: SosTest | null,
  userId: string,
  hasTimedOut: boolean,
): ChannelStatus {
  if (!sosTest?.guardianUserIds.includes(userId)) {
    return 'untested';
  }
  if (sosTest.receivedByUserIds.includes(userId)) {
    return 'succeeded';
  }
  return hasTimedOut ? 'failed' : 'pending';
}

function getSmsStatus(
  sosTest: SosTest | null,
  phoneE164: string,
  hasTimedOut: boolean,
): ChannelStatus {
  if (!sosTest) {
    return 'untested';
  }
  const delivery = sosTest.smsDeliveries[phoneE164];
  if (!delivery) {
    // The server fills smsDeliveries shortly after it creates the test.
    const isStarting =
      !hasTimedOut && Object.keys(sosTest.smsDeliveries).length === 0;
    return isStarting ? 'pending' : 'untested';
  }
  if (delivery.status === 'sent') {
    return 'succeeded';
  }
  return delivery.status === 'failed' || hasTimedOut ? 'failed' : 'pending';
}

/** Returns one result per current recipient of an SOS: the guardians, then the other emergency contacts. */
export function getSosTestResults(
  sosTest: SosTest | null,
  {
    guardians,
    emergencyPhonesE164,
  }: { guardians: Guardianship[]; emergencyPhonesE164: string[] },
  currentTime: EpochMs,
): RecipientResult[] {
  const hasTimedOut =
    sosTest !== null &&
    currentTime - sosTest.createdAt >= PUSH_CONFIRMATION_TIMEOUT_MS;
  const guardianResults = guardians.map<RecipientResult>(guardian => ({
    guardian,
    phoneE164: guardian.phoneE164,
    pushStatus: getPushStatus(sosTest, guardian.userId, hasTimedOut),
    smsStatus: guardian.phoneE164
      ? getSmsStatus(sosTest, guardian.phoneE164, hasTimedOut)
      : 'failed',
  }));
  const contactResults = emergencyPhonesE164
    .filter(
      phoneE164 =>
        !guardians.some(guardian => guardian.phoneE164 === phoneE164),
    )
    .map(phoneE164 => ({
      phoneE164,
      smsStatus: getSmsStatus(sosTest, phoneE164, hasTimedOut),
    }));
  return [...guardianResults, ...contactResults];
}

/** Returns the first of pending, failed and untested that any channel has, or else succeeded. */
export function getOverallStatus(
  results: readonly RecipientResult[],
): ChannelStatus {
  const statuses = results.flatMap(({ pushStatus, smsStatus }) => [
    pushStatus,
    smsStatus,
  ]);
  const priorities: ChannelStatus[] = ['pending', 'failed', 'untested'];
  return priorities.find(status => statuses.includes(status)) ?? 'succeeded';
}
