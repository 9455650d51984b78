import type {
  Mailer,
  OutgoingPush,
} from '../../../functions/src/runtime/dependencies';

/** A test replaces `beforeSend` to make a send reject or hang. Such a send is not recorded. */
export function createRecordingPushSender() {
  const pushSender = {
    pushes: [] as (OutgoingPush & { userId: string })[],
    beforeSend: async (_userId: string) => {},
    async sendPush(userId: string, push: OutgoingPush) {
      await pushSender.beforeSend(userId);
      pushSender.pushes.push({ ...push, userId });
    },
  };
  return pushSender;
}

/** `beforeSend` receives the e-mail address or the phoneE164. */
export function createRecordingMailer() {
  const mailer = {
    emails: [] as Parameters<Mailer['sendEmail']>[0][],
    smsMessages: [] as Parameters<Mailer['sendSms']>[0][],
    beforeSend: async (_recipient: string) => {},
    async sendEmail(email: Parameters<Mailer['sendEmail']>[0]) {
      await mailer.beforeSend(email.to);
      mailer.emails.push(email);
    },
    async sendSms(sms: Parameters<Mailer['sendSms']>[0]) {
      await mailer.beforeSend(sms.phoneE164);
      mailer.smsMessages.push(sms);
    },
  };
  return mailer;
}
