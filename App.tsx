import { useEffect, useState } from 'react';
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
import { StartupGate } from './src/screens/common/startup/StartupGate';
import { ServicesContext } from './src/services/ServicesContext';
import type { AppServices } from './src/services/types';
import { createStore } from './src/store/createStore';
import { startIdleMonitor } from './src/store/lock/idleThunks';
import { createSyncEngine } from './src/sync/syncEngine';
import { startSyncTriggers } from './src/sync/syncTriggers';

export function App({ services }: { services: AppServices }) {
  const [engine] = useState(() => createSyncEngine(services));
  const [store] = useState(() => createStore({ services, engine }));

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
            <StartupGate>
              <LockGate>
                <RootNavigator />
                <Toast />
              </LockGate>
            </StartupGate>
          </SafeAreaProvider>
        </LanguageProvider>
      </Provider>
    </ServicesContext>
  );
}
