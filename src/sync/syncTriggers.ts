import { MINUTE_MS } from '../domain/time';
import type { AppServices } from '../services/types';
import type { SyncEngine } from './syncEngine';

const POLL_INTERVAL_MS = 2 * MINUTE_MS;

/** Loads the stored data, then synchronises on start, on reconnect, on foreground and on a timer. */
export function startSyncTriggers(
  engine: SyncEngine,
  { connectivity, lifecycle }: Pick<AppServices, 'connectivity' | 'lifecycle'>,
): void {
  engine.loadStoredData().then(engine.synchroniseNow);

  // The connectivity hint only changes the banner. Requests are sent whatever it says.
  connectivity.subscribe(isConnected =>
    isConnected ? engine.synchroniseNow() : engine.isReachable.setValue(false),
  );
  lifecycle.subscribe(isActive => isActive && engine.synchroniseNow());
  setInterval(engine.synchroniseNow, POLL_INTERVAL_MS);
}
