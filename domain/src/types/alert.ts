import type { EpochMs } from './common';
import type { FixSource } from './fix';

export type AlertType =
  | 'sos'
  | 'fence_enter'
  | 'fence_leave'
  | 'low_battery'
  | 'watch_off'
  | 'arrival_missed'
  | 'arrival_unconfirmed'
  | 'arrival_late';

export type WatchOffReason = 'power_off' | 'wrist_removed' | 'report_timeout';

export interface SmsDelivery {
  /** Null for an emergency contact who is not a guardian. */
  userId: string | null;
  /** `sent` means that the SMTP server accepted it, not that it was delivered. */
  status: 'pending' | 'sent' | 'failed';
}

export interface DeliveryReport {
  /** Guardians whose phone confirmed the push message. */
  receivedByUserIds: string[];
  /** Keyed by phoneE164. Empty for alert types other than sos. */
  smsDeliveries: Record<string, SmsDelivery>;
}

/** watches/{watchId}/alerts/{id} */
export interface Alert<Time = EpochMs> extends DeliveryReport {
  type: AlertType;
  /** When the event happened. */
  occurredAt: Time;
  /** When the server stored it. */
  createdAt: Time;
  isDelayed: boolean;

  lat: number | null;
  lng: number | null;
  accuracyM: number | null;
  source: FixSource | null;
  positionRecordedAt: Time | null;
  batteryPct: number | null;

  /** The geofence that the alert is about, or else the one that contains the position. */
  geofenceId: string | null;
  geofenceName: string | null;
  /** Set for watch_off. */
  reason: WatchOffReason | null;
  /** Set for the arrival types. */
  expectedAt: Time | null;

  smsSent: boolean;
  acknowledgedBy: string | null;
  acknowledgedByLabel: string | null;
  acknowledgedAt: Time | null;
}

/** watches/{watchId}/sosTests/{id} */
export interface SosTest<Time = EpochMs> extends DeliveryReport {
  requestedBy: string;
  guardianUserIds: string[];
  createdAt: Time;
}
