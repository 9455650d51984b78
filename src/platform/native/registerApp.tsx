import type { ReactElement } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from '../../../app.json';
import { App } from '../../App';
import type { Backend } from '../../services/backend';
import { createNativeAdapters } from './createNativeAdapters';

/** Registers the root component that MainActivity and SceneDelegate start. */
export function registerApp(backend: Backend): void {
  const adapters = createNativeAdapters(backend);
  function Root(): ReactElement {
    return <App backend={backend} adapters={adapters} />;
  }
  AppRegistry.registerComponent(appName, () => Root);
}
