import type { DeliveryReport, SmsDelivery } from '@pipit/domain/types/alert';
import type { Guardianship } from '@pipit/domain/types/family';
import { formatList, joinPhrases } from './text';

export interface SosDeliverySummary {
  /** "Received by you and Dad · SMS sent to 3" */
  text: string;
  outcome: 'reached' | 'pending' | 'failed';
}

function formatReceivers(
  receivedByUserIds: string[],
  guardianships: readonly Guardianship[],
  ownUserId: string,
): string {
  const otherLabels = guardianships
    .filter(
      ({ userId }) =>
        userId !== ownUserId && receivedByUserIds.includes(userId),
    )
    .map(({ relationship }) => relationship);
  return formatList(
    receivedByUserIds.includes(ownUserId)
      ? ['you', ...otherLabels]
      : otherLabels,
  );
}

/** An SMS is only ever reported as sent: the gateway returns no delivery receipt. */
export function summarizeSosDelivery(
  { receivedByUserIds, smsDeliveries }: DeliveryReport,
  guardianships: readonly Guardianship[],
  ownUserId: string,
): SosDeliverySummary {
  const receivers = formatReceivers(
    receivedByUserIds,
    guardianships,
    ownUserId,
  );
  const countSms = (status: SmsDelivery['status']): number =>
    Object.values(smsDeliveries).filter(delivery => delivery.status === status)
      .length;
  const phrases = [
    receivers !== '' && `Received by ${receivers}`,
    countSms('sent') > 0 && `SMS sent to ${countSms('sent')}`,
    countSms('pending') > 0 && `${countSms('pending')} SMS sending`,
    countSms('failed') > 0 && `${countSms('failed')} SMS failed`,
  ];
  const text = joinPhrases(...phrases) || 'No phone has confirmed it';
  if (countSms('failed') > 0) {
    return { text, outcome: 'failed' };
  }
  return {
    text,
    outcome: receivers !== '' || countSms('sent') > 0 ? 'reached' : 'pending',
  };
}
