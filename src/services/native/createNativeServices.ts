import NetInfo from '@react-native-community/netinfo';
import { Alert, AppState, Linking, Platform } from 'react-native';
import EncryptedStorage from 'react-native-encrypted-storage';
import type { AppServices } from '../types';
import { createWebSocketPushGateway } from '../webSocketPushGateway';
import { nativeCamera } from './camera';
import { nativeFileStore } from './fileStore';
import { nativeLocationProvider } from './locationProvider';
import { NativeDatePicker } from './NativeDatePicker';
import { nativeSharing } from './sharing';

export function createNativeServices(): AppServices {
  const apiBaseUrl = process.env.PORCHNOTE_API_URL ?? 'http://localhost:8000';
  NetInfo.configure({
    reachabilityUrl: `${apiBaseUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async response => response.ok,
  });
  return {
    config: {
      apiBaseUrl,
      deviceName: `${Platform.OS} ${Platform.Version}`,
      languageTag: Intl.DateTimeFormat().resolvedOptions().locale,
    },
    fetch: (url, init) => fetch(url, init),
    clock: { getTimeMs: Date.now, getMonotonicTimeMs: () => performance.now() },
    location: nativeLocationProvider,
    camera: nativeCamera,
    secureStorage: {
      getItem: async key => (await EncryptedStorage.getItem(key)) ?? null,
      setItem: (key, value) => EncryptedStorage.setItem(key, value),
      removeItem: key => EncryptedStorage.removeItem(key),
    },
    files: nativeFileStore,
    connectivity: {
      subscribe: listener =>
        NetInfo.addEventListener(state =>
          listener(state.isConnected !== false),
        ),
    },
    lifecycle: {
      subscribe: listener => {
        const subscription = AppState.addEventListener('change', state =>
          listener(state === 'active'),
        );
        return () => subscription.remove();
      },
    },
    push: createWebSocketPushGateway(apiBaseUrl),
    crashReporter: { reportError: error => console.error(error) },
    dialogs: {
      requestConfirmation: ({
        title,
        message,
        confirmLabel,
        cancelLabel,
        isDestructive,
      }) =>
        new Promise(resolve =>
          Alert.alert(
            title,
            message,
            [
              {
                text: cancelLabel,
                style: 'cancel',
                onPress: () => resolve(false),
              },
              {
                text: confirmLabel,
                style: isDestructive ? 'destructive' : 'default',
                onPress: () => resolve(true),
              },
            ],
            { cancelable: true, onDismiss: () => resolve(false) },
          ),
        ),
    },
    sharing: nativeSharing,
    externalApps: {
      openDirections: address =>
        Linking.openURL(
          `${Platform.OS === 'ios' ? 'maps://?daddr=' : 'geo:0,0?q='}${encodeURIComponent(address)}`,
        ),
      openDialer: phoneNumber =>
        Linking.openURL(
          `tel:${phoneNumber.replace('x', ',').replace(/[^\d+,]/g, '')}`,
        ),
      openSettings: () => Linking.openSettings(),
    },
    DatePicker: NativeDatePicker,
    MapView: null,
  };
}
