import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar } from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { Toast } from './src/components/Toast';
import { createI18n } from './src/i18n/createI18n';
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
  const [i18n] = useState(() => createI18n(services.config.languageTag));

  useEffect(() => startSyncTriggers(engine, services), [engine, services]);
  useEffect(() => store.dispatch(startIdleMonitor()), [store]);

  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <I18nextProvider i18n={i18n}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <StatusBar barStyle="dark-content" />
            <StartupGate>
              <LockGate>
                <RootNavigator />
                <Toast />
              </LockGate>
            </StartupGate>
          </SafeAreaProvider>
        </I18nextProvider>
      </Provider>
    </ServicesContext>
  );
}
