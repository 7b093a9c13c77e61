import { useEffect } from 'react';
import { StatusBar } from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { LanguageProvider } from './src/components/account/LanguageProvider';
import { Toast } from './src/components/Toast';
import { RootNavigator } from './src/navigation/RootNavigator';
import { LockGate } from './src/screens/auth/lock/LockGate';
import { ErrorBoundary } from './src/screens/common/startup/ErrorBoundary';
import { StartupGate } from './src/screens/common/startup/StartupGate';
import { ServicesContext } from './src/services/ServicesContext';
import type { AppServices } from './src/services/types';
import { createStore } from './src/store/createStore';
import { startIdleMonitor } from './src/store/lock/idleThunks';
import { createSyncEngine } from './src/sync/syncEngine';
import { startSyncTriggers } from './src/sync/syncTriggers';

interface AppRuntime {
  engine: ReturnType<typeof createSyncEngine>;
  store: ReturnType<typeof createStore>;
}

const runtimes = new WeakMap<AppServices, AppRuntime>();

/**
 * Android mounts `App` again in the same process when it recreates the activity, as after a change
 * of text size. A second engine would write to the same files as the first.
 */
function getRuntime(services: AppServices): AppRuntime {
  let runtime = runtimes.get(services);
  if (!runtime) {
    const engine = createSyncEngine(services);
    runtime = { engine, store: createStore({ services, engine }) };
    runtimes.set(services, runtime);
  }
  return runtime;
}

export function App({ services }: { services: AppServices }) {
  const { engine, store } = getRuntime(services);

  useEffect(() => startSyncTriggers(engine, services), [engine, services]);
  useEffect(() => store.dispatch(startIdleMonitor()), [store]);
  useEffect(() => {
    services.sharing
      .deleteSharedFiles()
      .catch(error => services.crashReporter.reportError(error));
  }, [services]);

  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <LanguageProvider>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <StatusBar barStyle="dark-content" />
            <ErrorBoundary crashReporter={services.crashReporter}>
              <StartupGate>
                <LockGate>
                  <RootNavigator />
                  <Toast />
                </LockGate>
              </StartupGate>
            </ErrorBoundary>
          </SafeAreaProvider>
        </LanguageProvider>
      </Provider>
    </ServicesContext>
  );
}
