import { MINUTE_MS } from '@pipit/domain/limits';
import { setUpDependencies } from '../support/dependencies';
import { findPathsContaining } from '../support/readDatabase';
import { ALEX_PHONE, SAM_PHONE, setUpWatch } from '../support/watchHarness';

const dependencies = setUpDependencies();
const watch = setUpWatch(dependencies);

it('does not repeat an SOS before 2 minutes', async () => {
  await watch.sendEvent('sos');

  await watch.processDeadlinesAfter(2 * MINUTE_MS - 1);

  expect(watch.listPushesTo('sam')).toHaveLength(1);
});

it('repeats an SOS every 2 minutes, 5 times', async () => {
  await watch.sendEvent('sos');

  const pushCounts = [];
  for (let minute = 2; minute <= 14; minute += 2) {
    await watch.processDeadlinesAfter(2 * MINUTE_MS);
    pushCounts.push(watch.listPushesTo('sam').length);
  }

  expect(pushCounts).toEqual([2, 3, 4, 5, 6, 6, 6]);
});

it('gives a repeat a push message id of its own', async () => {
  await watch.sendEvent('sos');

  await watch.processDeadlinesAfter(2 * MINUTE_MS);

  const [first, repeat] = watch.listPushesTo('sam');
  expect(repeat.id).not.toBe(first.id);
});

it('does not repeat to a guardian who was removed meanwhile', async () => {
  await watch.sendEvent('sos');
  await watch.removeGuardian('alex');

  await watch.processDeadlinesAfter(2 * MINUTE_MS);

  expect(watch.listPushRecipients()).toEqual(['alex', 'sam', 'sam']);
});

it('discards the repeats and fallbacks of a watch whose deletion was interrupted', async () => {
  await watch.sendEvent('sos');
  await watch.processDeadlinesAfter(2 * MINUTE_MS);
  await watch.ref.delete();

  await watch.processDeadlinesAfter(2 * MINUTE_MS);

  expect(watch.listPushesTo('sam')).toHaveLength(2);
  expect(watch.listSmsRecipients()).toEqual([SAM_PHONE, ALEX_PHONE]);
  expect(await findPathsContaining(dependencies, 'dueAt')).toEqual([]);
});
