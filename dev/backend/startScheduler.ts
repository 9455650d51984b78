import { HOUR_MS, SECOND_MS } from '@pipit/domain/limits';
import { purgeHistory } from '../../functions/src/retention/purgeHistory';
import type { Dependencies } from '../../functions/src/runtime/dependencies';
import type { RunningServer } from '../startProcess';
import { processDueDeadlines } from './processDueDeadlines';

const JOBS = [
  { runJob: processDueDeadlines, intervalMs: 2 * SECOND_MS },
  { runJob: purgeHistory, intervalMs: HOUR_MS },
];

/** Runs the scheduled functions, which the Functions emulator never triggers. Their runs may overlap. */
export function startScheduler(dependencies: Dependencies): RunningServer {
  const timers = JOBS.map(({ runJob, intervalMs }) =>
    setInterval(() => runJob(dependencies).catch(console.error), intervalMs),
  );
  return { close: async () => timers.forEach(clearInterval) };
}
