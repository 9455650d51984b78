import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import { createFirestorePushSender } from '../../functions/src/notifications/firestorePushSender';
import { createSmtpMailer } from '../../functions/src/notifications/smtpMailer';
import type { Dependencies } from '../../functions/src/runtime/dependencies';
import { LOOPBACK_HOST, SMS_GATEWAY_DOMAIN } from '../environments';

/** Returns the shipped dependencies, with the mailer pointed at the local mail server. */
export function createLocalDependencies(
  firestore: Firestore,
  auth: Auth,
  smtpPort: number,
): Dependencies {
  return {
    firestore,
    auth,
    pushSender: createFirestorePushSender(firestore),
    mailer: createSmtpMailer({
      host: LOOPBACK_HOST,
      port: smtpPort,
      requireTLS: false,
      fromAddress: 'Pipit <hello@pipit.test>',
      smsAddressTemplate: `{number}@${SMS_GATEWAY_DOMAIN}`,
    }),
    getCurrentTime: Date.now,
  };
}
