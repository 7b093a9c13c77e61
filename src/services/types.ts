import type { ComponentType, ReactNode } from 'react';
import type { PushGateway } from './push';

export type Unsubscribe = () => void;

export interface AppConfig {
  /** The server's address, without a trailing slash. */
  apiBaseUrl: string;
  /** ASCII text for the `X-Device` header, shown in the audit log. */
  deviceName: string;
  /** The device's BCP 47 language tag. */
  languageTag: string;
}

export interface Clock {
  /** Returns the phone's time in epoch milliseconds. The user can change it. */
  getTimeMs(): number;
  /** Returns milliseconds since an arbitrary origin. It never decreases, but can pause while the phone sleeps. */
  getMonotonicTimeMs(): number;
}

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface Position extends Coordinates {
  accuracyM: number;
  isMocked: boolean;
  /** When the fix was taken, in epoch milliseconds. */
  timeMs: number;
}

/** `blocked` is a denial that only the system settings can undo. */
export type LocationFailure = 'denied' | 'blocked' | 'unavailable' | 'timeout';

export type LocationResult =
  { status: 'found'; position: Position } | { status: LocationFailure };

export interface LocationProvider {
  /** Shows the system prompt if the user has not answered it yet. */
  requestPermission(): Promise<'granted' | 'denied' | 'blocked'>;
  /** The platform can return an old fix or never answer, so callers check the age and set a timeout. */
  getCurrentPosition(): Promise<LocationResult>;
}

export type CameraResult =
  | { status: 'taken'; jpegBase64: string }
  | { status: 'cancelled' | 'denied' | 'blocked' | 'unavailable' };

export interface Camera {
  /** Returns a resized photo, and leaves no copy in the gallery or a temporary directory. */
  takePhoto(): Promise<CameraResult>;
}

export interface SecureStorage {
  /** Resolves to null only if the item does not exist, and rejects if it cannot be read. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Text files in the app's private storage. Paths are relative and use `/`. */
export interface FileStore {
  readFile(path: string): Promise<string>;
  /** Creates missing parent directories. The write is not atomic. */
  writeFile(path: string, content: string): Promise<void>;
  /** Returns the names of the entries of `path`, or an empty list if it does not exist. */
  listDirectory(path: string): Promise<string[]>;
  /** Deletes a file or a directory tree, if it exists. */
  deletePath(path: string): Promise<void>;
}

export interface Connectivity {
  /** Reports the current state and each change. The value is a hint and can be wrong both ways. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  /** `isActive` is false in the background and in the app switcher. */
  subscribe(listener: (isActive: boolean) => void): Unsubscribe;
}

export interface CrashReporter {
  reportError(error: unknown): void;
}

export interface ConfirmationOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive?: boolean;
}

export interface Dialogs {
  requestConfirmation(options: ConfirmationOptions): Promise<boolean>;
}

export interface SharedFile {
  fileName: string;
  mimeType: string;
  content: Blob;
}

export interface Sharing {
  /** Opens the share sheet, and removes the file from the phone afterwards. */
  shareFile(file: SharedFile): Promise<void>;
  /** Removes the files that remain because the app was killed during or soon after a share. */
  deleteSharedFiles(): Promise<void>;
}

/** Each method rejects if the phone has no app for it. */
export interface ExternalApps {
  openDirections(address: string): Promise<void>;
  openDialer(phoneNumber: string): Promise<void>;
  openSettings(): Promise<void>;
}

/** A dialog that is open while it is mounted. Values are `YYYY-MM-DD` or `HH:mm`, without a time zone. */
export interface DatePickerProps {
  mode: 'date' | 'time';
  title: string;
  value: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm(value: string): void;
  onCancel(): void;
}

/** A sheet around a picker that has no dialog of its own. */
export interface PickerSheetProps {
  title: string;
  confirmLabel: string;
  onConfirm(): void;
  onCancel(): void;
  children: ReactNode;
}

/** A map that fills its parent. */
export interface MapViewProps {
  centre: Coordinates;
  home: Coordinates | null;
  geofenceMeters: number;
  accessibilityLabel: string;
  /** Makes the map interactive. */
  onSelectPosition?(position: Coordinates): void;
}

/** Everything that the app needs from the device. Each entry point builds one and passes it to `App`. */
export interface AppServices {
  config: AppConfig;
  fetch(url: string, init: RequestInit): Promise<Response>;
  clock: Clock;
  location: LocationProvider;
  camera: Camera;
  secureStorage: SecureStorage;
  files: FileStore;
  connectivity: Connectivity;
  lifecycle: AppLifecycle;
  push: PushGateway;
  crashReporter: CrashReporter;
  dialogs: Dialogs;
  sharing: Sharing;
  externalApps: ExternalApps;
  DatePicker: ComponentType<DatePickerProps>;
  /** Null when this build cannot show a map. */
  MapView: ComponentType<MapViewProps> | null;
}
