import { useMemo, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import { ErrorBoundary } from './components/ErrorBoundary';
import { ToastHost } from './components/ToastHost';
import {
  DependenciesContext,
  type AppDependencies,
} from './contexts/DependenciesContext';
import { ThemeProvider } from './contexts/ThemeContext';
import { ToastProvider } from './contexts/ToastContext';
import { AppNavigation } from './navigation/AppNavigation';
import { LaunchScreen } from './screens/auth/LaunchScreen';
import { SessionSync } from './SessionSync';
import { createStore, discardServerData } from './store/createStore';

export function App({ backend, adapters }: AppDependencies): ReactNode {
  const dependencies = useMemo(
    () => ({ backend, adapters }),
    [backend, adapters],
  );
  const [{ store, persistor }] = useState(createStore);
  return (
    <DependenciesContext value={dependencies}>
      <StoreProvider store={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <ThemeProvider>
              <ToastProvider>
                <PersistGate persistor={persistor} loading={<LaunchScreen />}>
                  <ErrorBoundary
                    onReset={() => store.dispatch(discardServerData())}
                  >
                    <SessionSync />
                    <AppNavigation />
                  </ErrorBoundary>
                </PersistGate>
                <ToastHost />
              </ToastProvider>
            </ThemeProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoreProvider>
    </DependenciesContext>
  );
}
