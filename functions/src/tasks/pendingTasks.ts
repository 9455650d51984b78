import { DAY_MS } from '@pipit/domain/limits';
import {
  Timestamp,
  type CollectionReference,
  type DocumentReference,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';
import type { Dependencies } from '../runtime/dependencies';
import { forEachDocument } from '../runtime/forEachDocument';
import { logFailure } from '../runtime/logFailure';
import { runIdempotentTransaction } from '../runtime/runIdempotentTransaction';
import { executeTask, type Task } from './task';

/** An address that the SMTP server refuses permanently is not retried forever. */
const EMAIL_RETRY_DURATION_MS = 3 * DAY_MS;

/** pendingTasks/{id} */
type PendingTask = Task & { createdAt: Timestamp };

function getTaskCollection(
  firestore: Firestore,
): CollectionReference<PendingTask> {
  return firestore.collection(
    'pendingTasks',
  ) as CollectionReference<PendingTask>;
}

async function completeTask(
  dependencies: Dependencies,
  taskRef: DocumentReference<PendingTask>,
  task: Task,
): Promise<void> {
  await executeTask(dependencies, task);
  await taskRef.delete();
}

/**
 * Runs a transaction, stores the tasks that it returns in the same commit, and
 * then executes them. A failed or interrupted task stays stored for retryPendingTasks.
 */
export async function runTransactionWithTasks(
  dependencies: Dependencies,
  updateDocuments: (transaction: Transaction) => Promise<Task[]>,
): Promise<void> {
  const { firestore, getCurrentTime } = dependencies;
  const createdAt = Timestamp.fromMillis(getCurrentTime());
  const storedTasks = await runIdempotentTransaction(
    dependencies,
    async transaction => {
      const tasks = await updateDocuments(transaction);
      return tasks.map(task => {
        const taskRef = getTaskCollection(firestore).doc();
        transaction.create(taskRef, { ...task, createdAt });
        return { taskRef, task };
      });
    },
  );
  await Promise.all(
    storedTasks.map(({ taskRef, task }) =>
      completeTask(dependencies, taskRef, task).catch(error =>
        logFailure(`Task ${task.type} failed`, error, { path: taskRef.path }),
      ),
    ),
  );
}

export function retryPendingTasks(dependencies: Dependencies): Promise<void> {
  const { firestore, getCurrentTime } = dependencies;
  return forEachDocument(getTaskCollection(firestore), async snapshot => {
    const task = snapshot.data();
    const ageMs = getCurrentTime() - task.createdAt.toMillis();
    if (task.type === 'send_email' && ageMs > EMAIL_RETRY_DURATION_MS) {
      await snapshot.ref.delete();
    } else {
      await completeTask(dependencies, snapshot.ref, task);
    }
  });
}

/** Executes the stored deletion tasks of userId, and rejects if one fails. */
export async function completeUserTasks(
  dependencies: Dependencies,
  userId: string,
): Promise<void> {
  const { docs } = await getTaskCollection(dependencies.firestore)
    .where('userId', '==', userId)
    .get();
  for (const snapshot of docs) {
    await completeTask(dependencies, snapshot.ref, snapshot.data());
  }
}
