import type { EpochMs } from './common';

export interface NotificationSettings {
  geofences: boolean;
  /** Low battery and watch off. */
  watchStatus: boolean;
  messages: boolean;
}

/** users/{uid} */
export interface User<Time = EpochMs> {
  authSubject: string;
  email: string;
  /** Empty until the first-time name step is completed. */
  displayName: string;
  /** Set only after an SMS code was verified. */
  phoneE164: string | null;
  notificationSettings: NotificationSettings;
  alertsReadAt: Time | null;
  /** Keyed by watchId. */
  messagesReadAt: Record<string, Time>;
  createdAt: Time;
}

export type PushKind =
  'sos' | 'sos_acknowledged' | 'sos_test' | 'alert' | 'message';

/** users/{uid}/pushMessages/{id} */
export interface PushMessage<Time = EpochMs> {
  kind: PushKind;
  watchId: string;
  /** Set for the kinds sos, sos_acknowledged and alert. */
  alertId: string | null;
  title: string;
  body: string;
  createdAt: Time;
  /** Set by confirmPushReceipt. */
  confirmedAt: Time | null;
}
