import type { Coordinate, EpochMs } from '@pipit/domain/types/common';
import type {
  DownlinkMessage,
  WatchConfig,
} from '@pipit/domain/types/watchApi';
import type { LandmarkId } from '../town/coordinates';

export interface WatchCall {
  kind: 'outgoing' | 'listen' | 'accepted' | 'blocked' | 'failed';
  /** The call key dials several numbers, in this order, until one answers. */
  phonesE164: string[];
  startedAt: EpochMs;
}

/** The physical condition of a watch. */
export interface WatchHardware {
  isPoweredOn: boolean;
  hasSignal: boolean;
  isOnWrist: boolean;
  isCharging: boolean;
  batteryPct: number;
  position: Coordinate;
  steps: number;
}

export interface WatchState extends WatchHardware {
  imei: string;
  /** Null until the first response from the server. */
  config: WatchConfig | null;
  destinationId: LandmarkId | null;
  isRinging: boolean;
  isInSchoolMode: boolean;
  messages: DownlinkMessage[];
  /** Received during school mode; moved to messages when it ends. */
  heldMessages: DownlinkMessage[];
  calls: WatchCall[];
  queuedItemCount: number;
  /** The error of the last report, or null if it was accepted whole. */
  reportError: string | null;
}

/** The key presses and hardware changes that a simulated watch accepts. */
export interface WatchControls {
  pressSosKey(): void;
  /** Confirms a pending pairing or stops the ring; otherwise places a call. */
  pressCallKey(): void;
  sendVoiceMessage(durationS: number): void;
  receiveCall(phoneE164: string): void;
  setPower(isPoweredOn: boolean): void;
  setSignal(hasSignal: boolean): void;
  setOnWrist(isOnWrist: boolean): void;
  setCharging(isCharging: boolean): void;
  setBattery(batteryPct: number): void;
  /** Moves at once and reports a fix. */
  setPosition(position: Coordinate): void;
  walkToLandmark(landmarkId: LandmarkId): void;
}

export function isReachable({
  isPoweredOn,
  hasSignal,
}: WatchHardware): boolean {
  return isPoweredOn && hasSignal;
}
