import { SECOND_MS } from '@pipit/domain/limits';
import { createTransport } from 'nodemailer';
import type { Mailer } from '../runtime/dependencies';

const SMTP_TIMEOUT_MS = 8 * SECOND_MS;

interface SmtpMailerOptions {
  host: string;
  port: number;
  requireTLS: boolean;
  auth?: { user: string; pass: string };
  fromAddress: string;
  /** The gateway address of an SMS. `{number}` stands for the E.164 digits without the plus sign. */
  smsAddressTemplate: string;
  timeoutMs?: number;
}

export function createSmtpMailer({
  fromAddress,
  smsAddressTemplate,
  timeoutMs = SMTP_TIMEOUT_MS,
  ...connection
}: SmtpMailerOptions): Mailer {
  const transport = createTransport(
    {
      ...connection,
      dnsTimeout: timeoutMs,
      connectionTimeout: timeoutMs,
      greetingTimeout: timeoutMs,
      socketTimeout: timeoutMs,
    },
    { from: fromAddress },
  );
  return {
    async sendEmail({ to, subject, text }) {
      await transport.sendMail({ to, subject, text });
    },
    async sendSms({ phoneE164, text }) {
      // No subject: gateways prepend it to the text, which would exceed 160 characters.
      await transport.sendMail({
        to: smsAddressTemplate.replace('{number}', phoneE164.slice(1)),
        text,
      });
    },
  };
}
