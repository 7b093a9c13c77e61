import type { AppServices } from '../services/types';
import { createSyncEngine } from '../sync/syncEngine';
import { startSyncTriggers } from '../sync/syncTriggers';
import { type AppStore, createStore } from './createStore';
import { startIdleMonitor } from './lock/idleThunks';

/**
 * Starts the sync engine and the idle monitor, and returns the store for `App`. Call it once per process:
 * Android unmounts `App` when it destroys the activity, and a write that is under way must still finish.
 */
export function startApp(services: AppServices): AppStore {
  const engine = createSyncEngine(services);
  const store = createStore({ services, engine });
  startSyncTriggers(engine, services);
  store.dispatch(startIdleMonitor());
  services.sharing
    .deleteSharedFiles()
    .catch(services.crashReporter.reportError);
  return store;
}
