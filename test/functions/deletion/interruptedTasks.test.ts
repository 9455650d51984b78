import { DAY_MS } from '@pipit/domain/limits';
import { Timestamp } from 'firebase-admin/firestore';
import { requestSignInCode } from '../../../functions/src/account/requestSignInCode';
import { getUserId } from '../../../functions/src/account/userId';
import { verifySignInCode } from '../../../functions/src/account/verifySignInCode';
import { unpairWatch } from '../../../functions/src/deletion/unpairWatch';
import { purgeHistory } from '../../../functions/src/retention/purgeHistory';
import type { Task } from '../../../functions/src/tasks/task';
import { captureLogs } from '../support/captureLogs';
import { setUpDependencies, START_TIME } from '../support/dependencies';
import { createFamily } from '../support/family';
import { buildInvocation } from '../support/invocation';
import { findPathsContaining, readDatabase } from '../support/readDatabase';

const dependencies = setUpDependencies();
const { firestore } = dependencies;

/** Stores what a function leaves when it stops right after its transaction. */
function storeInterruptedTask(task: Task) {
  return firestore
    .collection('pendingTasks')
    .add({ ...task, createdAt: Timestamp.fromMillis(START_TIME) });
}

it('finishes an interrupted unpairing at the next purge', async () => {
  await firestore.doc('watches/mia/messages/1').set({ text: 'Hello' });
  await storeInterruptedTask({ type: 'delete_watch', watchId: 'mia' });

  await purgeHistory(dependencies);

  expect(await readDatabase(dependencies)).toEqual({});
});

it('finishes a deletion although another task fails', async () => {
  captureLogs();
  dependencies.mailer.beforeSend = () => Promise.reject(new Error('421'));
  await firestore.doc('users/sam/pushTokens/1').set({});
  await storeInterruptedTask({
    type: 'send_email',
    to: 'alex@example.com',
    subject: 'Hello',
    text: 'Hello',
  });
  await storeInterruptedTask({ type: 'delete_account_data', userId: 'sam' });

  await purgeHistory(dependencies);

  expect(await findPathsContaining(dependencies, 'users/sam')).toEqual([]);
});

it('finishes an interrupted account deletion before the address signs in again', async () => {
  const email = 'sam@example.com';
  const userId = getUserId(email);
  await firestore.doc(`users/${userId}/pushTokens/1`).set({});
  await storeInterruptedTask({ type: 'delete_account_data', userId });
  await requestSignInCode(dependencies, buildInvocation(null, { email }));
  const [code] = dependencies.mailer.emails[0].text.match(/\d{6}/)!;

  await verifySignInCode(dependencies, buildInvocation(null, { email, code }));

  expect(await findPathsContaining(dependencies, userId)).toEqual([
    `users/${userId}`,
  ]);
});

describe('after an unpairing while SMTP was down', () => {
  beforeEach(async () => {
    const { watchId } = await createFamily(dependencies);
    captureLogs();
    dependencies.mailer.beforeSend = () => Promise.reject(new Error('421'));
    await unpairWatch(dependencies, buildInvocation('sam', { watchId }));
    dependencies.mailer.beforeSend = () => Promise.resolve();
  });

  it('e-mails the co-guardian once over the next purges', async () => {
    await purgeHistory(dependencies);
    await purgeHistory(dependencies);

    expect(dependencies.mailer.emails).toMatchObject([
      { to: 'alex@example.com' },
    ]);
  });

  it('discards an e-mail that is older than 3 days', async () => {
    dependencies.advanceTime(3 * DAY_MS + 1);

    await purgeHistory(dependencies);

    expect(dependencies.mailer.emails).toEqual([]);
    expect(await findPathsContaining(dependencies, 'pendingTasks')).toEqual([]);
  });
});
