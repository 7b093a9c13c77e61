import { MINUTE_MS } from '../domain/time';
import type { AppServices, Unsubscribe } from '../services/types';
import type { SyncEngine } from './syncEngine';

const POLL_INTERVAL_MS = 2 * MINUTE_MS;

/** Loads the stored data, then synchronises on start, on reconnect, on foreground and on a timer. */
export function startSyncTriggers(
  engine: SyncEngine,
  { connectivity, lifecycle }: Pick<AppServices, 'connectivity' | 'lifecycle'>,
): Unsubscribe {
  engine.loadStoredData().then(engine.synchroniseNow);

  // The connectivity hint only changes the banner. Requests are sent whatever it says.
  const unsubscribeFromConnectivity = connectivity.subscribe(isConnected =>
    isConnected ? engine.synchroniseNow() : engine.isReachable.setValue(false),
  );
  const unsubscribeFromLifecycle = lifecycle.subscribe(
    isActive => isActive && engine.synchroniseNow(),
  );
  const pollTimer = setInterval(engine.synchroniseNow, POLL_INTERVAL_MS);

  return () => {
    unsubscribeFromConnectivity();
    unsubscribeFromLifecycle();
    clearInterval(pollTimer);
    engine.stopEngine();
  };
}
