import { createSerialExecutor, retryRead } from '../domain/async';
import { createObservable, type ReadonlyObservable } from '../services/emitter';
import type { SecureStorage } from '../services/types';
import type { Organisation, Schemas } from '../types/api';

const STORAGE_KEY = 'session.v1';

export type Session = Schemas['SessionResponse'] & {
  organisation: Organisation | null;
  /** Server time minus phone time, as last measured. */
  clockOffsetMs: number;
};

/** The signed-in user. A change is written to secure storage before it takes effect. */
export interface SessionStore extends ReadonlyObservable<Session | null> {
  loadSession(): Promise<void>;
  replaceSession(session: Session | null): Promise<void>;
  /** Does nothing unless `uid` is still signed in. */
  updateSession(uid: string, changes: Partial<Session>): Promise<void>;
}

export function createSessionStore(secureStorage: SecureStorage): SessionStore {
  const session = createObservable<Session | null>(null);
  const runSerially = createSerialExecutor();

  async function saveSession(value: Session | null): Promise<void> {
    await secureStorage.setItem(STORAGE_KEY, JSON.stringify(value));
    session.setValue(value);
  }

  return {
    getValue: session.getValue,
    subscribe: session.subscribe,
    async loadSession() {
      const json = await retryRead(() => secureStorage.getItem(STORAGE_KEY));
      session.setValue(json ? JSON.parse(json) : null);
    },
    replaceSession: value => runSerially(() => saveSession(value)),
    updateSession: (uid, changes) =>
      runSerially(async () => {
        const currentSession = session.getValue();
        if (currentSession?.user.uid === uid) {
          await saveSession({ ...currentSession, ...changes });
        }
      }),
  };
}
