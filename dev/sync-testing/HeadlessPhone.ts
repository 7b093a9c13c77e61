import type { AppServices, FileStore } from '../../src/services/types';
import { type AppStore, createStore } from '../../src/store/createStore';
import { createSyncEngine, type SyncEngine } from '../../src/sync/syncEngine';
import { FakeDevice, type HeadlessServices } from '../services/FakeDevice';

interface AppProcess {
  isKilled: boolean;
}

function suspendForever(): Promise<never> {
  return new Promise(() => {});
}

/** Runs the app's real sync engine and store on a `FakeDevice`, with a disk that can fill and a process that can be killed. */
export class HeadlessPhone {
  readonly device = new FakeDevice();
  services!: HeadlessServices;
  engine!: SyncEngine;
  store!: AppStore;
  isDiskFull = false;
  /** How many of the next secure storage reads reject. */
  secureReadFailureCount = 0;
  private appProcess: AppProcess = { isKilled: true };
  private scheduledKill: { stepCount: number; resolve(): void } | null = null;

  constructor(
    private readonly apiBaseUrl: string,
    private readonly sendRequest: AppServices['fetch'],
  ) {}

  /** Kills the app if it is running, starts it and loads the stored data. Sends no request. */
  async restartApp(): Promise<void> {
    this.killApp();
    this.appProcess = { isKilled: false };
    this.services = this.createServices(this.appProcess);
    this.engine = createSyncEngine(this.services);
    this.store = createStore({
      services: this.services as AppServices,
      engine: this.engine,
    });
    await this.engine.loadStoredData();
  }

  killApp(): void {
    if (!this.appProcess.isKilled) {
      this.appProcess.isKilled = true;
      this.scheduledKill = null;
      this.engine.operationQueue.closeQueue();
      this.engine.photoUploadQueue.closeQueue();
    }
  }

  /** Kills the app after `stepCount` more disk steps, and resolves then. A write is two steps, a deletion one. */
  scheduleKill(stepCount: number): Promise<void> {
    return new Promise(resolve => {
      this.scheduledKill = { stepCount, resolve };
    });
  }

  /** Returns the storage keys of the files whose path contains `pathPart`. */
  listFileKeys(pathPart = ''): string[] {
    return this.device.storage
      .listKeys()
      .filter(key => key.startsWith('file:') && key.includes(pathPart));
  }

  private async runDiskStep(
    appProcess: AppProcess,
    step: () => Promise<void>,
  ): Promise<void> {
    if (!appProcess.isKilled) {
      await step();
    }
    const kill = this.scheduledKill;
    if (kill && !appProcess.isKilled && --kill.stepCount === 0) {
      this.killApp();
      kill.resolve();
    }
    if (appProcess.isKilled) {
      await suspendForever();
    }
  }

  private requireFreeSpace(): void {
    if (this.isDiskFull) {
      throw new Error('ENOSPC: no space left on device');
    }
  }

  private wrapFileStore(files: FileStore, appProcess: AppProcess): FileStore {
    return {
      readFile: path => files.readFile(path),
      listDirectory: path => files.listDirectory(path),
      deletePath: path =>
        this.runDiskStep(appProcess, () => files.deletePath(path)),
      writeFile: async (path, content) => {
        await this.runDiskStep(appProcess, () =>
          files.writeFile(path, content.slice(0, content.length / 2)),
        );
        this.requireFreeSpace();
        await this.runDiskStep(appProcess, () =>
          files.writeFile(path, content),
        );
      },
    };
  }

  private createServices(appProcess: AppProcess): HeadlessServices {
    const services = this.device.createServices(
      {
        apiBaseUrl: this.apiBaseUrl,
        deviceName: 'Headless phone',
        languageTag: 'en',
      },
      (url, init) =>
        appProcess.isKilled
          ? Promise.reject(new TypeError('The process was killed'))
          : this.sendRequest(url, init),
    );
    const { secureStorage } = services;
    return {
      ...services,
      files: this.wrapFileStore(services.files, appProcess),
      secureStorage: {
        getItem: async key => {
          if (this.secureReadFailureCount > 0) {
            this.secureReadFailureCount -= 1;
            throw new Error('Secure storage is unavailable');
          }
          return secureStorage.getItem(key);
        },
        setItem: async (key, value) => {
          this.requireFreeSpace();
          await this.runDiskStep(appProcess, () =>
            secureStorage.setItem(key, value),
          );
        },
        removeItem: key =>
          this.runDiskStep(appProcess, () => secureStorage.removeItem(key)),
      },
    };
  }
}
