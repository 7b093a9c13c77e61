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
import type { AppStore } from './src/store/createStore';

interface AppProps {
  services: AppServices;
  /** The result of `startApp(services)`. */
  store: AppStore;
}

export function App({ services, store }: AppProps) {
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
