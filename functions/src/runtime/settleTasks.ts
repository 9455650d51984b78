import { logFailure } from './logFailure';

/** Waits for every task and logs those that reject, so that one failure abandons no other task. */
export async function settleTasks(
  tasks: Promise<unknown>[],
  failureMessage: string,
  context?: Record<string, string>,
): Promise<void> {
  await Promise.all(
    tasks.map(task =>
      task.catch(error => logFailure(failureMessage, error, context)),
    ),
  );
}
