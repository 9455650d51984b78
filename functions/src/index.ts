import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onInit } from 'firebase-functions/core';
import { setGlobalOptions } from 'firebase-functions/options';
import {
  defineInt,
  defineSecret,
  defineString,
} from 'firebase-functions/params';
import { createAccountFunctions } from './accountFunctions';
import { createFirestorePushSender } from './notifications/firestorePushSender';
import { createSmtpMailer } from './notifications/smtpMailer';
import type { Dependencies } from './runtime/dependencies';
import { createWatchFunctions } from './watchFunctions';

const smtpHost = defineString('SMTP_HOST', {
  description: 'The host name of the SMTP server',
});
const smtpPort = defineInt('SMTP_PORT', {
  description: '587 for STARTTLS, 465 for implicit TLS',
  default: 587,
});
const smtpUser = defineSecret('SMTP_USER');
const smtpPassword = defineSecret('SMTP_PASSWORD');
const fromAddress = defineString('MAIL_FROM_ADDRESS', {
  description:
    'The sender of e-mail and SMS, such as Pipit <hello@example.com>',
});
const smsAddressTemplate = defineString('SMS_ADDRESS_TEMPLATE', {
  description:
    'The address of the SMS gateway, such as {number}@sms.example.com',
  input: {
    text: {
      validationRegex: /^[^@\s]*\{number\}[^@\s]*@[^@\s]+$/,
      validationErrorMessage:
        'SMS_ADDRESS_TEMPLATE must contain {number} before the @',
    },
  },
});

setGlobalOptions({
  // The app and the watches have this region in their URLs.
  region: 'us-central1',
  // Most requests are long polls that wait on Firestore, so an instance serves many.
  cpu: 1,
  concurrency: 80,
  // 80 concurrent reports of up to 1 MB each exceed the default of 256 MiB.
  memory: '512MiB',
  // Bounds the cost of a request flood, per function.
  maxInstances: 100,
  secrets: [smtpUser, smtpPassword],
});

let dependencies: Dependencies;

// Runs before an instance's first invocation. Parameters have no value while the CLI loads this module.
onInit(() => {
  const app = initializeApp();
  const firestore = getFirestore(app);
  dependencies = {
    firestore,
    auth: getAuth(app),
    pushSender: createFirestorePushSender(firestore),
    mailer: createSmtpMailer({
      host: smtpHost.value(),
      port: smtpPort.value(),
      requireTLS: true,
      auth: { user: smtpUser.value(), pass: smtpPassword.value() },
      fromAddress: fromAddress.value(),
      smsAddressTemplate: smsAddressTemplate.value(),
    }),
    getCurrentTime: Date.now,
  };
});

module.exports = {
  ...createAccountFunctions(() => dependencies),
  ...createWatchFunctions(() => dependencies),
};
