import { createSerialExecutor } from '../domain/async';
import { createObservable, type ReadonlyObservable } from '../services/emitter';
import type { SecureStorage } from '../services/types';
import type { Organisation, Schemas } from '../types/api';
import { readSecureItem, writeSecureItem } from './secureItems';

const STORAGE_KEY = 'session.v1';

export type Session = Schemas['SessionResponse'] & {
  organisation: Organisation | null;
  /** Server time minus phone time, as last measured. */
  clockOffsetMs: number;
};

/** The signed-in user, kept in secure storage. */
export interface SessionStore extends ReadonlyObservable<Session | null> {
  loadSession(): Promise<void>;
  /** Rejects, and changes nothing, if secure storage cannot be written. */
  replaceSession(session: Session | null): Promise<void>;
  /**
   * Does nothing unless `uid` is still signed in. If secure storage cannot be written, the change takes effect
   * in memory alone: a full disk must not stop a token refresh, and with it the queue.
   */
  updateSession(uid: string, changes: Partial<Session>): Promise<void>;
}

export function createSessionStore(secureStorage: SecureStorage): SessionStore {
  const session = createObservable<Session | null>(null);
  const runSerially = createSerialExecutor();

  async function saveSession(value: Session | null): Promise<void> {
    await writeSecureItem(secureStorage, STORAGE_KEY, value);
    session.setValue(value);
  }

  return {
    getValue: session.getValue,
    subscribe: session.subscribe,
    async loadSession() {
      session.setValue(await readSecureItem(secureStorage, STORAGE_KEY));
    },
    replaceSession: value => runSerially(() => saveSession(value)),
    updateSession: (uid, changes) =>
      runSerially(async () => {
        const currentSession = session.getValue();
        if (currentSession?.user.uid === uid) {
          const value = { ...currentSession, ...changes };
          await saveSession(value).catch(() => session.setValue(value));
        }
      }),
  };
}
