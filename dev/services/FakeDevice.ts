import { encodeBase64 } from '../../src/domain/base64';
import {
  createEmitter,
  createObservable,
  type Observable,
} from '../../src/services/emitter';
import type {
  AppConfig,
  AppServices,
  Coordinates,
  LocationFailure,
  LocationProvider,
  SharedFile,
} from '../../src/services/types';
import { InMemoryFileStore } from './InMemoryFileStore';
import { createMemoryStorage, type KeyValueStorage } from './keyValueStorage';

const SETTINGS_KEY = 'device-settings';

/** A shared file as the receiving app holds it. */
export interface ReceivedFile extends Omit<SharedFile, 'content'> {
  contentBase64: string;
}

/** The state of the simulated phone. It survives a restart of the app. */
export interface DeviceSettings {
  isAirplaneMode: boolean;
  location: Coordinates | LocationFailure;
  accuracyM: number;
  /** The phone's clock minus the real time. */
  clockErrorMs: number;
}

const DEFAULT_SETTINGS: DeviceSettings = {
  isAirplaneMode: false,
  location: { lat: 41.7637, lng: -72.6851 },
  accuracyM: 12,
  clockErrorMs: 0,
};

export type HeadlessServices = Omit<
  AppServices,
  'camera' | 'dialogs' | 'push' | 'DatePicker' | 'MapView'
>;

/** A simulated phone: stand-ins for the device services, and a record of what the app did with them. */
export class FakeDevice {
  readonly settings: Observable<DeviceSettings>;
  /** Emit false to send the app to the background, and true to bring it back. */
  readonly activityChanges = createEmitter<boolean>();
  readonly openedUrls: string[] = [];
  readonly sharedFiles = createObservable<ReceivedFile[]>([]);
  readonly reportedErrors: unknown[] = [];

  constructor(readonly storage: KeyValueStorage = createMemoryStorage()) {
    this.settings = createObservable({
      ...DEFAULT_SETTINGS,
      ...JSON.parse(storage.getItem(SETTINGS_KEY) ?? '{}'),
    });
  }

  updateSettings(changes: Partial<DeviceSettings>): void {
    this.settings.setValue({ ...this.settings.getValue(), ...changes });
    this.storage.setItem(
      SETTINGS_KEY,
      JSON.stringify(this.settings.getValue()),
    );
  }

  /** Returns the services that need no screen. Requests go to `sendRequest` unless airplane mode is on. */
  createServices(
    config: AppConfig,
    sendRequest: AppServices['fetch'],
  ): HeadlessServices {
    const { settings, storage } = this;
    const isConnected = createObservable(!settings.getValue().isAirplaneMode);
    settings.subscribe(({ isAirplaneMode }) =>
      isConnected.setValue(!isAirplaneMode),
    );
    const openUrl = async (url: string) => {
      this.openedUrls.push(url);
    };

    return {
      config,
      fetch: (url, init) =>
        isConnected.getValue()
          ? sendRequest(url, init)
          : Promise.reject(new TypeError('Network request failed')),
      clock: {
        getTimeMs: () => this.getTimeMs(),
        getMonotonicTimeMs: () => performance.now(),
      },
      location: this.createLocationProvider(),
      files: new InMemoryFileStore(storage),
      secureStorage: {
        getItem: async key => storage.getItem(`secure:${key}`),
        setItem: async (key, value) => storage.setItem(`secure:${key}`, value),
        removeItem: async key => storage.removeItem(`secure:${key}`),
      },
      connectivity: {
        subscribe: listener => {
          listener(isConnected.getValue());
          return isConnected.subscribe(listener);
        },
      },
      lifecycle: { subscribe: this.activityChanges.subscribe },
      crashReporter: { reportError: error => this.reportedErrors.push(error) },
      sharing: {
        shareFile: async ({ content, ...file }) => {
          const bytes = new Uint8Array(await content.arrayBuffer());
          this.sharedFiles.setValue([
            ...this.sharedFiles.getValue(),
            { ...file, contentBase64: encodeBase64(bytes) },
          ]);
        },
        // The simulated share sheet writes no temporary file.
        deleteSharedFiles: () => Promise.resolve(),
      },
      externalApps: {
        openDirections: address => openUrl(`directions:${address}`),
        openDialer: phoneNumber => openUrl(`tel:${phoneNumber}`),
        openSettings: () => openUrl('settings:'),
      },
    };
  }

  private getTimeMs(): number {
    return Date.now() + this.settings.getValue().clockErrorMs;
  }

  private createLocationProvider(): LocationProvider {
    return {
      requestPermission: async () => {
        const { location } = this.settings.getValue();
        return location === 'denied' || location === 'blocked'
          ? location
          : 'granted';
      },
      getCurrentPosition: async () => {
        const { location, accuracyM } = this.settings.getValue();
        return typeof location === 'string'
          ? { status: location }
          : {
              status: 'found',
              position: {
                ...location,
                accuracyM,
                isMocked: false,
                timeMs: this.getTimeMs(),
              },
            };
      },
    };
  }
}
