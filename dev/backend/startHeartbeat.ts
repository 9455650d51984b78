import { SECOND_MS } from '@pipit/domain/limits';
import { LOOPBACK_HOST, type Environment } from '../environments';
import type { RunningServer } from '../startProcess';

const HEARTBEAT_INTERVAL_MS = 2 * SECOND_MS;

/**
 * Writes a document on an interval. The Firestore emulator can withhold a change
 * from a listener that attaches during a commit, until the project's next write.
 */
export function startHeartbeat({
  projectId,
  ports,
}: Environment): RunningServer {
  const documentUrl = `http://${LOOPBACK_HOST}:${ports.firestore}/v1/projects/${projectId}/databases/(default)/documents/emulator/heartbeat`;
  const timer = setInterval(() => {
    fetch(documentUrl, {
      method: 'PATCH',
      headers: { Authorization: 'Bearer owner' },
      body: JSON.stringify({ fields: { time: { integerValue: Date.now() } } }),
      // A request fails only while the emulator is stopping.
    }).catch(() => {});
  }, HEARTBEAT_INTERVAL_MS);
  return { close: async () => clearInterval(timer) };
}
