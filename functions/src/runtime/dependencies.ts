import type { EpochMs } from '@pipit/domain/types/common';
import type { PushMessage } from '@pipit/domain/types/user';
import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

export interface OutgoingPush extends Omit<
  PushMessage,
  'createdAt' | 'confirmedAt'
> {
  /** The idempotency key, which the app passes to confirmPushReceipt. */
  id: string;
}

export interface PushSender {
  sendPush(userId: string, push: OutgoingPush): Promise<void>;
}

/** Each method resolves when the SMTP server accepts the message, and rejects on refusal or timeout. */
export interface Mailer {
  sendEmail(email: {
    to: string;
    subject: string;
    text: string;
  }): Promise<void>;
  sendSms(sms: { phoneE164: string; text: string }): Promise<void>;
}

export interface Dependencies {
  firestore: Firestore;
  auth: Auth;
  pushSender: PushSender;
  mailer: Mailer;
  getCurrentTime: () => EpochMs;
}

/** Called per invocation: secrets are not readable while a module loads. */
export type DependencyProvider = () => Dependencies;
