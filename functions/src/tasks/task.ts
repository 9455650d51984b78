import { deleteAccountData } from '../deletion/deleteAccountData';
import { deleteGuardianContent } from '../deletion/deleteGuardianContent';
import { deleteWatchData } from '../deletion/deleteWatchData';
import { deleteWatchReferences } from '../deletion/deleteWatchReferences';
import type { Dependencies } from '../runtime/dependencies';

/** Work that must follow a transaction but cannot be part of it. A task can run more than once. */
export type Task =
  | { type: 'send_email'; to: string; subject: string; text: string }
  | { type: 'delete_watch'; watchId: string }
  | { type: 'delete_watch_references'; watchId: string; userId: string }
  | { type: 'delete_guardian_content'; watchId: string; userId: string }
  | { type: 'delete_account_data'; userId: string };

export function executeTask(
  dependencies: Dependencies,
  task: Task,
): Promise<void> {
  const { firestore, mailer } = dependencies;
  switch (task.type) {
    case 'send_email':
      return mailer.sendEmail({
        to: task.to,
        subject: task.subject,
        text: task.text,
      });
    case 'delete_watch':
      return deleteWatchData(firestore, task.watchId);
    case 'delete_watch_references':
      return deleteWatchReferences(firestore, task.watchId, task.userId);
    case 'delete_guardian_content':
      return deleteGuardianContent(firestore, task.watchId, task.userId);
    case 'delete_account_data':
      return deleteAccountData(dependencies, task.userId);
  }
}
