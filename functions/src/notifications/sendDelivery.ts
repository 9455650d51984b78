import type { PushKind } from '@pipit/domain/types/user';
import type { Dependencies } from '../runtime/dependencies';
import type { Delivery } from '../runtime/serverDocuments';
import {
  listNotifiedGuardians,
  type NotificationContext,
} from './notificationContext';
import { formatPushMessageId } from './pushMessageId';
import { listFamilyPhones } from './recipients';
import { collapseWhitespace } from './smsText';

const ALERT_KINDS: PushKind[] = ['sos', 'sos_acknowledged', 'alert'];
const EMAIL_FOOTER =
  'This alert came by email because it didn’t reach the Pipit app on your phone. Add your phone number under Account to get these alerts by text.';

/** Sends one message. Resolves to `cancelled` when the recipient is no longer entitled to it. */
export async function sendDelivery(
  { pushSender, mailer }: Dependencies,
  watchId: string,
  delivery: Delivery,
  context: NotificationContext,
): Promise<'sent' | 'cancelled'> {
  const { kind, subjectId, channel, recipient } = delivery;
  const title = collapseWhitespace(context.content.title);
  const text = context.content.smsText ?? title;

  if (channel === 'sms') {
    if (!listFamilyPhones(context.recipients).includes(recipient)) {
      return 'cancelled';
    }
    await mailer.sendSms({ phoneE164: recipient, text });
    return 'sent';
  }

  const guardian = listNotifiedGuardians(context).find(
    ({ userId }) => userId === recipient,
  );
  if (!guardian) {
    return 'cancelled';
  }
  if (channel === 'push') {
    await pushSender.sendPush(guardian.userId, {
      id: formatPushMessageId(watchId, delivery),
      kind,
      watchId,
      alertId: ALERT_KINDS.includes(kind) ? subjectId : null,
      title,
      body: context.content.body,
    });
  } else if (guardian.phoneE164) {
    await mailer.sendSms({ phoneE164: guardian.phoneE164, text });
  } else {
    await mailer.sendEmail({
      to: guardian.email,
      subject: title,
      text: `${text}\n\n${EMAIL_FOOTER}`,
    });
  }
  return 'sent';
}
