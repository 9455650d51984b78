import type { Downlink } from '@pipit/domain/types/watchApi';
import type { WatchApiClient } from './watchApiClient';
import { isReachable, type WatchState } from './watchState';

interface DownlinkPoller {
  /** Polls until a request fails or the watch is unreachable. Has no effect while already polling. */
  startPolling(): Promise<void>;
  abortPoll(): void;
}

export function createDownlinkPoller(
  client: WatchApiClient,
  state: WatchState,
  onDownlink: (downlink: Downlink) => Promise<void>,
): DownlinkPoller {
  let controller: AbortController | null = null;

  return {
    async startPolling() {
      if (controller) {
        return;
      }
      controller = new AbortController();
      const { signal } = controller;
      while (isReachable(state)) {
        const downlink = await client
          .pollDownlink(state.config?.configVersion, signal)
          .catch(() => null);
        if (!downlink || !isReachable(state)) {
          break;
        }
        await onDownlink(downlink);
      }
      controller = null;
    },
    abortPoll: () => controller?.abort(),
  };
}
