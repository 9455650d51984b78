import { MINUTE_MS, SECOND_MS } from '@pipit/domain/limits';
import { getSchoolModeEndTime } from '@pipit/domain/schoolMode';
import type {
  Downlink,
  DownlinkCommand,
  WatchConfig,
} from '@pipit/domain/types/watchApi';
import { TOWN } from '../town/coordinates';
import { createControls, recordCall } from './controls';
import { createDownlinkPoller } from './downlink';
import { createLocationTracker } from './locationTracker';
import { createUplink } from './uplink';
import type { WatchApiClient } from './watchApiClient';
import type { WatchControls, WatchHardware, WatchState } from './watchState';

/** Also the delay before a failed report or poll is retried. */
const TICK_INTERVAL_MS = SECOND_MS;
const HEARTBEAT_INTERVAL_MS = 4 * MINUTE_MS;

export interface SimulatedWatch extends WatchControls {
  getState(): WatchState;
  /** Ends the simulation without a power_off event. */
  close(): Promise<void>;
}

function createInitialState(
  imei: string,
  hardware: Partial<WatchHardware>,
): WatchState {
  return {
    isPoweredOn: true,
    hasSignal: true,
    isOnWrist: true,
    isCharging: false,
    batteryPct: 72,
    position: TOWN.school,
    steps: 4210,
    ...hardware,
    imei,
    config: null,
    destinationId: null,
    isRinging: false,
    isInSchoolMode: false,
    messages: [],
    heldMessages: [],
    calls: [],
    queuedItemCount: 0,
    reportError: null,
  };
}

/** Starts a watch that reaches the cloud only through client. */
export function startSimulatedWatch(
  client: WatchApiClient,
  hardware: Partial<WatchHardware> = {},
): SimulatedWatch {
  const state = createInitialState(client.imei, hardware);
  const receivedIds = new Set<string>();
  const tracker = createLocationTracker(state);
  const uplink = createUplink(client, state, applyConfig);
  const poller = createDownlinkPoller(client, state, applyDownlink);

  function applySchoolMode(): void {
    const { config } = state;
    state.isInSchoolMode =
      config !== null &&
      getSchoolModeEndTime(
        config.schoolModeRanges,
        config.timeZone,
        Date.now(),
      ) !== null;
    if (!state.isInSchoolMode) {
      state.messages.push(...state.heldMessages.splice(0));
    }
  }

  function applyConfig(config: WatchConfig): void {
    const previousConfig = state.config;
    state.config = config;
    applySchoolMode();
    if (config.bindingState === 'unbound') {
      state.messages = [];
    } else if (
      previousConfig &&
      previousConfig.bindingState !== 'bound' &&
      previousConfig.configVersion !== config.configVersion
    ) {
      // The next report completes a pending pairing.
      uplink.queueReport({ fixes: [tracker.recordFix()] });
    }
  }

  function executeCommand({ type, payload }: DownlinkCommand): void {
    if (type === 'ring') {
      state.isRinging = true;
    } else if (type === 'listen' && 'phoneE164' in payload) {
      recordCall(state, 'listen', [payload.phoneE164]);
    } else if (type === 'locate') {
      uplink.queueReport({ fixes: [tracker.recordFix()] });
    }
  }

  async function applyDownlink({
    commands,
    messages,
    config,
  }: Downlink): Promise<void> {
    const isNewItem = ({ id }: { id: string }): boolean => !receivedIds.has(id);
    commands.filter(isNewItem).forEach(executeCommand);
    state.heldMessages.push(...messages.filter(isNewItem));
    applyConfig(config);

    const items = [...commands, ...messages];
    items.forEach(({ id }) => receivedIds.add(id));
    if (items.length > 0) {
      uplink.queueReport({
        commandAcks: commands.map(({ id }) => ({ id, result: 'ok' })),
        messageAcks: messages.map(({ id }) => id),
      });
      // A poll that precedes the acknowledgements returns the same items at once.
      await uplink.flushQueue();
    }
  }

  function runTick(): void {
    tracker.advanceWalk(TICK_INTERVAL_MS);
    applySchoolMode();
    if (tracker.isFixDue()) {
      uplink.queueReport({ fixes: [tracker.recordFix()] });
    }
    uplink.flushQueue();
    poller.startPolling();
  }

  const timers = [
    setInterval(runTick, TICK_INTERVAL_MS),
    setInterval(() => uplink.queueReport(), HEARTBEAT_INTERVAL_MS),
  ];
  uplink.queueReport({ fixes: [tracker.recordFix()] });
  poller.startPolling();

  return {
    ...createControls(state, uplink, tracker),
    getState: () => ({ ...state }),
    async close() {
      timers.forEach(clearInterval);
      state.hasSignal = false;
      poller.abortPoll();
      await uplink.flushQueue();
    },
  };
}
