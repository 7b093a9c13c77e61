import { MainBundlePath } from '@dr.pogodin/react-native-fs';
import NetInfo from '@react-native-community/netinfo';
import type { ComponentType } from 'react';
import { AppState, Platform } from 'react-native';
import EncryptedStorage from 'react-native-encrypted-storage';
import tileset from '../../../assets/map-tiles/tileset.json';
import type { AppServices, PickerSheetProps } from '../types';
import { createWebSocketPushGateway } from '../webSocketPushGateway';
import { readAppConfig } from './appConfig';
import { createNativeCamera } from './camera';
import { createCrashReporter } from './crashReporter';
import { nativeDialogs } from './dialogs';
import { nativeExternalApps } from './externalApps';
import { nativeFileStore } from './fileStore';
import { createNativeLocationProvider } from './locationProvider';
import { createNativeDatePicker } from './NativeDatePicker';
import { createNativeMapView } from './NativeMapView';
import { nativeSharing } from './sharing';

export function createNativeServices(
  PickerSheet: ComponentType<PickerSheetProps>,
): AppServices {
  const crashReporter = createCrashReporter(process.env.PORCHNOTE_SENTRY_DSN);
  const config = readAppConfig();
  // NetInfo would poll a Google address. The app's own requests show whether the server is reachable.
  NetInfo.configure({
    reachabilityUrl: `${config.apiBaseUrl}/health`,
    reachabilityShouldRun: () => false,
  });

  return {
    config,
    fetch: (url, init) => fetch(url, init),
    clock: { getTimeMs: Date.now, getMonotonicTimeMs: () => performance.now() },
    location: createNativeLocationProvider(),
    camera: createNativeCamera(crashReporter),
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
    push: createWebSocketPushGateway(config.apiBaseUrl),
    crashReporter,
    dialogs: nativeDialogs,
    sharing: nativeSharing,
    externalApps: nativeExternalApps,
    DatePicker: createNativeDatePicker(PickerSheet),
    MapView: createNativeMapView({
      tileset,
      tileDirectory:
        Platform.OS === 'ios' ? `${MainBundlePath}/map-tiles` : 'map-tiles',
      hasGoogleMapsKey: !!process.env.PORCHNOTE_GOOGLE_MAPS_API_KEY,
    }),
  };
}
