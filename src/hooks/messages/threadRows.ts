import type { EpochMs, WithId } from '@pipit/domain/types/common';
import type { Message } from '@pipit/domain/types/message';
import { getDayRange } from '@pipit/domain/track/dayRange';

// Every list in this module is ordered newest first.

export interface ThreadRow {
  message: WithId<Message>;
  /** True for the oldest message of each local day. */
  hasDaySeparator: boolean;
}

/**
 * Returns latestPage followed by the loaded messages that are older than it.
 * Without an overlap, messages between the two may be missing, so it returns latestPage alone.
 */
export function mergeLatestPage(
  loadedMessages: WithId<Message>[],
  latestPage: WithId<Message>[],
): WithId<Message>[] {
  const overlapIndex = loadedMessages.findIndex(
    ({ id }) => id === latestPage.at(-1)?.id,
  );
  return overlapIndex < 0
    ? latestPage
    : [...latestPage, ...loadedMessages.slice(overlapIndex + 1)];
}

/** A separator only moves forward in time, although an unsent message can be older than the rows before it. */
export function buildThreadRows(
  messages: readonly WithId<Message>[],
): ThreadRow[] {
  const rows: ThreadRow[] = [];
  let dayEndTime: EpochMs = 0;
  for (const message of [...messages].reverse()) {
    const hasDaySeparator = message.createdAt >= dayEndTime;
    if (hasDaySeparator) {
      dayEndTime = getDayRange(message.createdAt).endTime;
    }
    rows.push({ message, hasDaySeparator });
  }
  return rows.reverse();
}
