import type { AppServices } from '../services/types';
import type { SyncEngine } from '../sync/syncEngine';

/** The extra argument of every thunk and query function. */
export interface StoreDependencies {
  services: AppServices;
  engine: SyncEngine;
}
