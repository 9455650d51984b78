import type { WatchConfig } from '@pipit/domain/types/watchApi';
import {
  addItems,
  countItems,
  EMPTY_QUEUE,
  removeItems,
  selectNextBatch,
  type ReportQueue,
} from './reportQueue';
import type { WatchApiClient } from './watchApiClient';
import type { WatchState } from './watchState';

export interface Uplink {
  /** Queues a report, which is a heartbeat when items is empty. Ignored while powered off. */
  queueReport(items?: Partial<ReportQueue>): void;
  /** Sends the queued items. After a failure, or without signal, they stay queued. */
  flushQueue(): Promise<void>;
}

export function createUplink(
  client: WatchApiClient,
  state: WatchState,
  onConfig: (config: WatchConfig) => void,
): Uplink {
  let queue = EMPTY_QUEUE;
  let isReportDue = false;
  let lastFlush = Promise.resolve();

  function setQueue(nextQueue: ReportQueue): void {
    queue = nextQueue;
    state.queuedItemCount = countItems(queue);
  }

  async function sendNextReport(): Promise<void> {
    const batch = selectNextBatch(queue);
    const { rejectedItems, config } = await client.sendReport({
      ...batch,
      batteryPct: state.batteryPct,
      isCharging: state.isCharging,
    });
    setQueue(removeItems(queue, batch));
    state.reportError =
      rejectedItems.map(({ path, reason }) => `${path}: ${reason}`)[0] ?? null;
    onConfig(config);
  }

  async function sendDueReports(): Promise<void> {
    try {
      while (state.hasSignal && (isReportDue || state.queuedItemCount > 0)) {
        isReportDue = false;
        await sendNextReport();
      }
    } catch (error) {
      isReportDue = true;
      state.reportError = (error as Error).message;
    }
  }

  function flushQueue(): Promise<void> {
    // Chaining keeps one report in flight.
    lastFlush = lastFlush.then(sendDueReports);
    return lastFlush;
  }

  return {
    flushQueue,
    queueReport(items = {}) {
      if (state.isPoweredOn) {
        setQueue(addItems(queue, items));
        isReportDue = true;
        flushQueue();
      }
    },
  };
}
