import type { CommandRequest } from './command';
import type { Coordinate } from './common';
import type { FixSource } from './fix';
import type { SchoolModeRange, Watch } from './watch';

/** ISO 8601 date and time with an offset. */
type IsoDateTime = string;

export interface ReportedFix extends Coordinate {
  recordedAt: IsoDateTime;
  accuracyM: number;
  source: FixSource;
  steps?: number;
}

export interface ReportedEvent {
  id: string;
  type:
    | 'sos'
    | 'power_off'
    | 'wrist_removed'
    | 'wrist_attached'
    | 'pairing_confirmed';
  occurredAt: IsoDateTime;
  confirmationCode?: string;
}

export interface VoiceClipPayload {
  durationS: number;
  mimeType: string;
  audioBase64: string;
}

/** The body of ingestWatchReport. */
export interface WatchReport {
  batteryPct?: number;
  isCharging?: boolean;
  fixes?: ReportedFix[];
  events?: ReportedEvent[];
  voiceMessages?: (VoiceClipPayload & { id: string })[];
  commandAcks?: { id: string; result: 'ok' | 'failed' }[];
  messageAcks?: string[];
}

export interface WatchConfig {
  configVersion: string;
  bindingState: Watch['bindingState'];
  locationIntervalMin: number;
  callKeyPhonesE164: string[];
  emergencyPhonesE164: string[];
  liveTrackingUntil: IsoDateTime | null;
  timeZone: string;
  /** Empty while school mode is disabled. */
  schoolModeRanges: SchoolModeRange[];
  /** Null when every number may call. */
  allowedCallerPhonesE164: string[] | null;
  /** Until this time, one hour after an SOS, every number may call. */
  allowAllCallersUntil: IsoDateTime | null;
  pairingUri?: string;
  confirmationCode?: string;
}

export interface RejectedItem {
  path: string;
  reason: string;
}

export interface IngestResponse {
  rejectedItems: RejectedItem[];
  config: WatchConfig;
}

export interface DownlinkCommand {
  id: string;
  type: CommandRequest['type'];
  payload: CommandRequest['payload'] | { phoneE164: string };
}

export type DownlinkMessage = { id: string; senderLabel: string } & (
  { kind: 'text'; text: string } | ({ kind: 'voice' } & VoiceClipPayload)
);

/** The response of pollWatchDownlink. */
export interface Downlink {
  commands: DownlinkCommand[];
  messages: DownlinkMessage[];
  config: WatchConfig;
}
