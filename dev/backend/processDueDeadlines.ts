import { DEADLINE_PROCESSORS } from '../../functions/src/deadlines/processDeadlines';
import type { Dependencies } from '../../functions/src/runtime/dependencies';

/** Applies the deadlines that are due at getCurrentTime(), one type after another, without waiting. */
export async function processDueDeadlines(
  dependencies: Dependencies,
): Promise<void> {
  const currentTime = dependencies.getCurrentTime();
  for (const processDeadlineType of DEADLINE_PROCESSORS) {
    await processDeadlineType(dependencies, currentTime);
  }
}
