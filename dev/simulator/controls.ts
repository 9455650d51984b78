import type { ReportedEvent } from '@pipit/domain/types/watchApi';
import { isCallerAllowed } from './configRules';
import type { LocationTracker } from './locationTracker';
import { createEvent, createVoiceMessage } from './reportItems';
import type { Uplink } from './uplink';
import {
  isReachable,
  type WatchCall,
  type WatchControls,
  type WatchState,
} from './watchState';

function createWristEvent({ isOnWrist }: WatchState): ReportedEvent {
  return createEvent(isOnWrist ? 'wrist_attached' : 'wrist_removed');
}

export function recordCall(
  state: WatchState,
  kind: WatchCall['kind'],
  phonesE164: string[],
): void {
  state.calls.push({
    kind: isReachable(state) ? kind : 'failed',
    phonesE164,
    startedAt: Date.now(),
  });
}

export function createControls(
  state: WatchState,
  { queueReport }: Uplink,
  { recordFix, startWalk }: LocationTracker,
): WatchControls {
  return {
    pressSosKey() {
      queueReport({ events: [createEvent('sos')], fixes: [recordFix()] });
    },
    pressCallKey() {
      const confirmationCode = state.config?.confirmationCode;
      if (confirmationCode) {
        const event = { ...createEvent('pairing_confirmed'), confirmationCode };
        queueReport({ events: [event], fixes: [recordFix()] });
      } else if (state.isRinging) {
        state.isRinging = false;
      } else if (state.config?.callKeyPhonesE164.length) {
        recordCall(state, 'outgoing', state.config.callKeyPhonesE164);
      }
    },
    sendVoiceMessage(durationS) {
      queueReport({ voiceMessages: [createVoiceMessage(durationS)] });
    },
    receiveCall(phoneE164) {
      const isAllowed =
        !state.config || isCallerAllowed(state.config, phoneE164, Date.now());
      recordCall(state, isAllowed ? 'accepted' : 'blocked', [phoneE164]);
    },
    setPower(isPoweredOn) {
      if (isPoweredOn) {
        state.isPoweredOn = true;
        queueReport({
          events: [createWristEvent(state)],
          fixes: [recordFix()],
        });
      } else {
        queueReport({ events: [createEvent('power_off')] });
        state.isPoweredOn = false;
        state.isRinging = false;
      }
    },
    setSignal(hasSignal) {
      state.hasSignal = hasSignal;
      queueReport();
    },
    setOnWrist(isOnWrist) {
      state.isOnWrist = isOnWrist;
      queueReport({ events: [createWristEvent(state)] });
    },
    setCharging(isCharging) {
      state.isCharging = isCharging;
      queueReport();
    },
    setBattery(batteryPct) {
      state.batteryPct = batteryPct;
      queueReport();
    },
    setPosition(position) {
      state.position = position;
      state.destinationId = null;
      queueReport({ fixes: [recordFix()] });
    },
    walkToLandmark: startWalk,
  };
}
