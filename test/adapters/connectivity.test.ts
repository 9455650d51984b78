import { nativeNetInfo } from './support/nativeModules';
import { DeviceEventEmitter } from 'react-native';
import { createConnectivity } from '../../src/platform/native/connectivity';

const fetchSpy = jest
  .spyOn(globalThis, 'fetch')
  .mockRejectedValue(new Error('Unexpected request'));

/** Resolves after the listener has received the initial state. */
async function subscribeToConnectivity(isConnected: boolean | null) {
  nativeNetInfo.getCurrentState.mockResolvedValue({
    type: 'wifi',
    isConnected,
  });
  const listener = jest.fn();
  const unsubscribe = createConnectivity().onChange(listener);
  await new Promise(resolve => listener.mockImplementationOnce(resolve));
  return { listener, unsubscribe };
}

function emitDisconnection() {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', {
    type: 'none',
    isConnected: false,
  });
}

it('reports the current state and then each change', async () => {
  const { listener } = await subscribeToConnectivity(true);

  emitDisconnection();

  expect(listener.mock.calls).toEqual([[true], [false]]);
});

it('treats an unknown state as connected', async () => {
  const { listener } = await subscribeToConnectivity(null);

  expect(listener.mock.calls).toEqual([[true]]);
});

it('reports nothing after unsubscribing', async () => {
  const { listener, unsubscribe } = await subscribeToConnectivity(true);

  unsubscribe();
  emitDisconnection();

  expect(listener.mock.calls).toEqual([[true]]);
});

it('sends no reachability request', async () => {
  await subscribeToConnectivity(true);

  expect(fetchSpy).not.toHaveBeenCalled();
});
