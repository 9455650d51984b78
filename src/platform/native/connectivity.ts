import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../adapters';

export function createConnectivity(): Connectivity {
  // By default, NetInfo polls a Google URL on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    onChange(listener) {
      let wasConnected: boolean | undefined;
      return NetInfo.addEventListener(state => {
        // null means unknown, which must not block requests.
        const isConnected = state.isConnected !== false;
        // NetInfo also emits for details such as signal strength.
        if (isConnected !== wasConnected) {
          wasConnected = isConnected;
          listener(isConnected);
        }
      });
    },
  };
}
