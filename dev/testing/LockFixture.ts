import type { AppServices } from '../../src/services/types';
import { type AppStore, createStore } from '../../src/store/createStore';
import { startIdleMonitor } from '../../src/store/lock/idleThunks';
import { selectLockStatus } from '../../src/store/lock/lockSlice';
import { signIn } from '../../src/store/session/sessionThunks';
import { createSyncEngine } from '../../src/sync/syncEngine';
import { FakeDevice } from '../services/FakeDevice';

const USER = { uid: 'uid-1', email: 'carla@example.com' };

export const INITIAL_PASSWORD = 'correct horse battery';

/** The real store and sync engine on a simulated phone, with a server that only signs in and out. */
export class LockFixture {
  readonly device = new FakeDevice();
  serverPassword = INITIAL_PASSWORD;
  wallTimeMs = Date.UTC(2027, 0, 12);
  monotonicTimeMs = 0;
  store!: AppStore;
  stopApp = () => {};

  static async createSignedIn(): Promise<LockFixture> {
    const fixture = new LockFixture();
    await fixture.restartApp();
    await fixture.store.dispatch(
      signIn({ email: USER.email, password: INITIAL_PASSWORD }),
    );
    return fixture;
  }

  async restartApp(): Promise<void> {
    this.stopApp();
    const config = { apiBaseUrl: '', deviceName: 'Test', languageTag: 'en' };
    const services = this.device.createServices(
      config,
      async (path, { body }) =>
        this.answerRequest(path, JSON.parse(String(body))),
    );
    services.clock = {
      getTimeMs: () => this.wallTimeMs,
      getMonotonicTimeMs: () => this.monotonicTimeMs,
    };
    const engine = createSyncEngine(services);
    this.store = createStore({ services: services as AppServices, engine });
    this.stopApp = this.store.dispatch(startIdleMonitor());
    await engine.loadStoredData();
  }

  advanceClocks(wallMinutes: number, monotonicMinutes = wallMinutes): void {
    this.wallTimeMs += wallMinutes * 60_000;
    this.monotonicTimeMs += monotonicMinutes * 60_000;
  }

  getLockStatus() {
    return selectLockStatus(this.store.getState());
  }

  private answerRequest(path: string, body: { password?: string }): Response {
    const isRefused =
      path === '/auth/login' && body.password !== this.serverPassword;
    const reply = isRefused
      ? { code: 'credentials_invalid', message: 'Incorrect email or password' }
      : { accessToken: 'access', refreshToken: 'refresh', user: USER };
    return new Response(JSON.stringify(reply), {
      status: isRefused ? 401 : 200,
      headers: { 'X-Server-Time': String(this.wallTimeMs) },
    });
  }
}
