import type {
  Downlink,
  WatchConfig,
  WatchReport,
} from '@pipit/domain/types/watchApi';
import { startSimulatedWatch } from '../../../dev/simulator/simulatedWatch';

/** Monday 11 January 2027, 09:00 UTC. */
const START_TIME = Date.parse('2027-01-11T09:00:00Z');

const BOUND_CONFIG: WatchConfig = {
  configVersion: 'initial',
  bindingState: 'bound',
  locationIntervalMin: 5,
  callKeyPhonesE164: ['+15415550117', '+15415550163'],
  emergencyPhonesE164: [],
  liveTrackingUntil: null,
  timeZone: 'UTC',
  schoolModeRanges: [],
  allowedCallerPhonesE164: null,
  allowAllCallersUntil: null,
};

beforeEach(() => jest.useFakeTimers({ now: START_TIME }));
afterEach(() => jest.clearAllTimers());

export function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

/** Starts a simulated watch on a fake WatchApiClient, and discards its first report. */
export async function startWatchOnFakeApi(
  overrides: Partial<WatchConfig> = {},
) {
  let config = { ...BOUND_CONFIG, ...overrides };
  let resolvePoll: (downlink: Downlink) => void;
  const sendReport = jest.fn(async (_report: WatchReport) => ({
    rejectedItems: [],
    config,
  }));
  const watch = startSimulatedWatch({
    imei: '358240051111110',
    sendReport,
    pollDownlink: () => new Promise(resolve => (resolvePoll = resolve)),
  });
  await flushPromises();
  sendReport.mockClear();

  return {
    watch,
    sendReport,
    getReports: () => sendReport.mock.calls.map(([report]) => report),
    async deliverDownlink({
      commands = [],
      messages = [],
      configChanges = {},
    }) {
      config = { ...config, ...configChanges };
      resolvePoll({ commands, messages, config });
      await flushPromises();
    },
  };
}
