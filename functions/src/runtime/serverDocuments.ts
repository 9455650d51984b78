import type { SettingsCommandType } from '@pipit/domain/types/command';
import type { PushKind } from '@pipit/domain/types/user';
import type { Watch } from '@pipit/domain/types/watch';
import type { Timestamp } from 'firebase-admin/firestore';

export interface AwaitedArrival {
  geofenceId: string;
  expectedAt: Timestamp;
}

/** watches/{watchId}, with the fields that only the server uses. Each is absent until first written. */
export interface StoredWatch extends Watch<Timestamp> {
  /** The current window of the report rate limit. */
  reportWindow?: { startsAt: Timestamp; reportCount: number };
  recentEventIds?: string[];
  /** True from a low_battery alert until the battery has been recharged. */
  isLowBatteryAlerted?: boolean;
  allowAllCallersUntil?: Timestamp;
  /** The createdAt of the newest applied command of each type. */
  settingsRequestedAt?: Partial<Record<SettingsCommandType, Timestamp>>;
  /** The timeZone at the previous report. */
  lastReportTimeZone?: string;
  /** Missed or unconfirmed arrivals that an arrival_late alert may follow. */
  awaitedArrivals?: AwaitedArrival[];
}

export interface NotificationKey {
  kind: PushKind;
  /** The id of the alert, SOS test or message, according to kind. */
  subjectId: string;
  /** 0, except for the repeats of an SOS. */
  repeatIndex: number;
}

/** watches/{watchId}/notifications/{id}: an event that has not been expanded into deliveries yet. */
export interface Notification extends NotificationKey {
  dueAt: Timestamp;
}

/** watches/{watchId}/deliveries/{id}: one message to one recipient, deleted once sent. */
export interface Delivery extends NotificationKey {
  /** A fallback is the SMS or e-mail that follows an unconfirmed push. */
  channel: 'push' | 'fallback' | 'sms';
  /** A phoneE164 for the sms channel, otherwise a userId. */
  recipient: string;
  attemptCount: number;
  /** The time of the next attempt. It is advanced before each attempt, so a crash causes a retry. */
  dueAt: Timestamp;
}
