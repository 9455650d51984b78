import type { WatchReport } from '@pipit/domain/types/watchApi';

export const MAX_FIXES_PER_REPORT = 500;

/** The report items that the server has not answered with status 200 yet. */
export type ReportQueue = Required<
  Omit<WatchReport, 'batteryPct' | 'isCharging'>
>;

export const EMPTY_QUEUE: ReportQueue = {
  fixes: [],
  events: [],
  voiceMessages: [],
  commandAcks: [],
  messageAcks: [],
};

function combineQueues(
  first: ReportQueue,
  second: ReportQueue,
  combineItems: <Item>(firstItems: Item[], secondItems: Item[]) => Item[],
): ReportQueue {
  return {
    fixes: combineItems(first.fixes, second.fixes),
    events: combineItems(first.events, second.events),
    voiceMessages: combineItems(first.voiceMessages, second.voiceMessages),
    commandAcks: combineItems(first.commandAcks, second.commandAcks),
    messageAcks: combineItems(first.messageAcks, second.messageAcks),
  };
}

export function addItems(
  queue: ReportQueue,
  items: Partial<ReportQueue>,
): ReportQueue {
  return combineQueues(queue, { ...EMPTY_QUEUE, ...items }, (queued, added) => [
    ...queued,
    ...added,
  ]);
}

export function removeItems(
  queue: ReportQueue,
  batch: ReportQueue,
): ReportQueue {
  return combineQueues(queue, batch, (queued, sent) =>
    queued.filter(item => !sent.includes(item)),
  );
}

export function countItems(queue: ReportQueue): number {
  return Object.values(queue).flat().length;
}

/** Returns the items of the next report. An SOS precedes the backlog, with only the newest fix. */
export function selectNextBatch(queue: ReportQueue): ReportQueue {
  const sosEvents = queue.events.filter(({ type }) => type === 'sos');
  if (sosEvents.length > 0) {
    return { ...EMPTY_QUEUE, events: sosEvents, fixes: queue.fixes.slice(-1) };
  }
  return {
    ...queue,
    fixes: queue.fixes.slice(0, MAX_FIXES_PER_REPORT),
    // One clip per report keeps the body under the 1 MB limit.
    voiceMessages: queue.voiceMessages.slice(0, 1),
  };
}
