import { MINUTE_MS } from '@pipit/domain/limits';
import { consumeRateLimit } from '../../../functions/src/rateLimit/consumeRateLimit';
import { setUpDependencies } from '../support/dependencies';
import { expectFailure } from '../support/expectFailure';
import { findPathsContaining } from '../support/readDatabase';

const dependencies = setUpDependencies();

function consumeRequest(key = 'first-key') {
  return consumeRateLimit(dependencies, 'sosTest', key);
}

describe('at minute 30, with the 3 hourly requests used at minutes 0, 10 and 20', () => {
  beforeEach(async () => {
    for (let index = 0; index < 3; index++) {
      await consumeRequest();
      dependencies.advanceTime(10 * MINUTE_MS);
    }
  });

  it('refuses a request and gives the time until the next is allowed', async () => {
    await expect(consumeRequest()).rejects.toMatchObject({
      code: 'resource-exhausted',
      details: { reason: 'rate_limited', retryAfterS: 1800 },
    });
  });

  it('allows exactly one request at minute 60', async () => {
    dependencies.advanceTime(30 * MINUTE_MS);
    await consumeRequest();

    await expectFailure(consumeRequest(), 'rate_limited');
  });

  it('does not count a refused request', async () => {
    await expectFailure(consumeRequest(), 'rate_limited');
    dependencies.advanceTime(30 * MINUTE_MS);

    await expect(consumeRequest()).resolves.toBeUndefined();
  });

  it('allows a request for another key', async () => {
    await expect(consumeRequest('second-key')).resolves.toBeUndefined();
  });

  it('has not stored the key in plain text', async () => {
    expect(await findPathsContaining(dependencies, 'first-key')).toEqual([]);
  });
});
