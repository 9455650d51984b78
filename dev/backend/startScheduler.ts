import { HOUR_MS, SECOND_MS } from '@pipit/domain/limits';
import { clearTimeout, setTimeout } from 'node:timers';
import { processDueDeadlines } from '../../functions/src/deadlines/processDeadlines';
import { purgeHistory } from '../../functions/src/retention/purgeHistory';
import type { Dependencies } from '../../functions/src/runtime/dependencies';
import type { RunningServer } from '../startProcess';

const JOBS = [
  { runJob: processDueDeadlines, intervalMs: SECOND_MS },
  { runJob: purgeHistory, intervalMs: HOUR_MS },
];

/** Runs the scheduled functions, which the Functions emulator never triggers. */
export function startScheduler(dependencies: Dependencies): RunningServer {
  const timers = JOBS.map(({ runJob, intervalMs }) => {
    const timer = setTimeout(async () => {
      await runJob(dependencies).catch(console.error);
      timer.refresh();
    }, intervalMs);
    return timer;
  });
  return { close: async () => timers.forEach(clearTimeout) };
}
