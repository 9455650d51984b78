import { requestWithRetry, subscribeWithRetry } from '../../src/services/retry';
import { enforceTimeout } from '../../src/services/timeout';

jest.useFakeTimers();

describe('subscribeWithRetry', () => {
  it('delivers data again after the listener drops', () => {
    const subscribe = jest.fn(() => () => {});
    const onData = jest.fn();
    subscribeWithRetry(subscribe, { onData });

    subscribe.mock.calls[0][0].onError(new Error('Listener dropped'));
    jest.advanceTimersByTime(1000);
    subscribe.mock.calls[1][0].onData('snapshot');

    expect(onData).toHaveBeenCalledWith('snapshot');
  });

  it('does not resubscribe after it is unsubscribed', () => {
    const subscribe = jest.fn(() => () => {});
    const unsubscribe = subscribeWithRetry(subscribe, { onData: () => {} });

    subscribe.mock.calls[0][0].onError(new Error('Listener dropped'));
    unsubscribe();
    jest.advanceTimersByTime(60_000);

    expect(subscribe).toHaveBeenCalledTimes(1);
  });
});

it('repeats a request until it succeeds', async () => {
  const sendRequest = jest
    .fn()
    .mockRejectedValueOnce(new Error('Unavailable'))
    .mockResolvedValue(42);
  const onResult = jest.fn();

  requestWithRetry(sendRequest, onResult);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(onResult.mock.calls).toEqual([[42]]);
});

it('rejects a request that has no response after 20 s', async () => {
  const request = enforceTimeout(new Promise(() => {}));

  jest.advanceTimersByTime(20_000);

  await expect(request).rejects.toMatchObject({ kind: 'timeout' });
});
