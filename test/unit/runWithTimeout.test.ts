import { runWithTimeout } from '../../functions/src/runtime/timeout';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('resolves with the result and clears its timer', async () => {
  expect(await runWithTimeout(Promise.resolve('sent'), 1000)).toBe('sent');

  await jest.advanceTimersByTimeAsync(0);
  expect(jest.getTimerCount()).toBe(0);
});

it('rejects with ETIMEDOUT when the operation never settles', async () => {
  const result = runWithTimeout(new Promise(() => {}), 1000);

  jest.advanceTimersByTime(1000);

  await expect(result).rejects.toMatchObject({ code: 'ETIMEDOUT' });
});
