import { MINUTE_MS, SECOND_MS } from '@pipit/domain/limits';
import { acknowledgeAlert } from '../../../functions/src/alerts/acknowledgeAlert';
import { setUpDependencies } from '../support/dependencies';
import { buildInvocation } from '../support/invocation';
import { setUpWatch } from '../support/watchHarness';

const dependencies = setUpDependencies();
const watch = setUpWatch(dependencies);

function sendSos(fields: object = {}) {
  return watch.sendReport({ events: [{ type: 'sos', ...fields }] });
}

describe('an SOS with neither a UUID nor a plausible time', () => {
  it.each([
    [5 * MINUTE_MS - 1, ['sos']],
    [5 * MINUTE_MS, ['sos', 'sos']],
  ])('sent again after %d ms raises %j', async (elapsedMs, expectedTypes) => {
    await sendSos();
    dependencies.advanceTime(elapsedMs);

    await sendSos();

    expect(await watch.readAlertTypes()).toEqual(expectedTypes);
  });

  it.each([
    [{ id: 1 }, { id: 2 }],
    [
      { occurredAt: '1970-01-01T00:00:05Z' },
      { occurredAt: '1970-01-01T00:00:06Z' },
    ],
  ])('raises two alerts for %j and %j', async (firstFields, secondFields) => {
    await sendSos(firstFields);

    await sendSos(secondFields);

    expect(await watch.readAlertTypes()).toEqual(['sos', 'sos']);
  });

  it('raises a new alert once the equal one is acknowledged', async () => {
    await sendSos();
    const [{ alertId }] = watch.listPushesTo('sam');
    await acknowledgeAlert(
      dependencies,
      buildInvocation('sam', { watchId: watch.id, alertId }),
    );
    dependencies.advanceTime(SECOND_MS);

    await sendSos();

    expect(await watch.readAlertTypes()).toEqual(['sos', 'sos']);
  });
});
