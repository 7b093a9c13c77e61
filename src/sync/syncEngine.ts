import { createApiClient, type RequestScope } from '../api/apiClient';
import {
  convertToFailure,
  createLocalError,
  type Failure,
} from '../api/errors';
import { createSessionStore, type Session } from '../api/sessionStore';
import { createTransport, readJson } from '../api/transport';
import { createSerialExecutor } from '../domain/async';
import type { SyncConflict } from '../domain/conflicts';
import { createObservable } from '../services/emitter';
import type { AppServices } from '../services/types';
import type { Agenda, Schemas } from '../types/api';
import { type AgendaUpdate, createAgendaCache } from './agendaCache';
import {
  type EncryptedFileStore,
  openEncryptedFileStore,
} from './encryptedFileStore';
import { createOperationQueue } from './operationQueue';
import { createPersistentMap } from './persistentMap';
import { createReplyHandlers } from './replyHandlers';

/** A smaller change of the clock offset is network jitter. */
const CLOCK_OFFSET_TOLERANCE_MS = 3_000;

export interface SyncStatus {
  startup: 'loading' | 'failed' | 'ready';
  isKeyLost: boolean;
  /** True from a 403 in the selected organisation until the user has seen "no access". */
  isAccessDenied: boolean;
  unreadableOperationCount: number;
  /** Why the last agenda request failed. */
  agendaFailure: Failure | null;
}

export const INITIAL_SYNC_STATUS: SyncStatus = {
  startup: 'loading',
  isKeyLost: false,
  isAccessDenied: false,
  unreadableOperationCount: 0,
  agendaFailure: null,
};

export type SyncServices = Pick<
  AppServices,
  'config' | 'fetch' | 'clock' | 'files' | 'secureStorage' | 'crashReporter'
>;

export type SyncEngine = ReturnType<typeof createSyncEngine>;

/**
 * Owns the session and the data on the phone, and opens or clears that data as the user and the organisation
 * change. Queues, conflicts and drafts are closed but never deleted; only the cache is.
 */
export function createSyncEngine(services: SyncServices) {
  const status = createObservable(INITIAL_SYNC_STATUS);
  const session = createSessionStore(services.secureStorage);
  const transport = createTransport(services);
  const api = createApiClient(transport, session);
  const cache = createAgendaCache();
  const conflicts = createPersistentMap<SyncConflict>();
  const drafts = createPersistentMap<unknown>();
  const operationQueue = createOperationQueue(
    api,
    services.clock,
    createReplyHandlers(cache, conflicts, session),
  );
  const runTransition = createSerialExecutor();
  const runAgendaRefresh = createSerialExecutor();
  let openedFiles: EncryptedFileStore | null = null;
  let waitingAgendaRefresh: Promise<void> | null = null;

  function updateStatus(changes: Partial<SyncStatus>): void {
    status.setValue({ ...status.getValue(), ...changes });
  }

  async function openFiles(): Promise<EncryptedFileStore> {
    openedFiles ??= await openEncryptedFileStore(services);
    return openedFiles;
  }

  function requireSession(): Session {
    const currentSession = session.getValue();
    if (!currentSession) {
      throw createLocalError('session_ended', 'No user is signed in');
    }
    return currentSession;
  }

  function isCurrentScope({ uid, orgId }: RequestScope): boolean {
    const currentScope = api.getCurrentScope();
    return (
      orgId !== null && uid === currentScope.uid && orgId === currentScope.orgId
    );
  }

  async function openUserData(uid: string): Promise<void> {
    const files = await openFiles();
    await conflicts.openDirectory(files, `${uid}/conflicts`);
    updateStatus({
      unreadableOperationCount: await operationQueue.openQueue(
        files,
        `${uid}/operations`,
        uid,
      ),
    });
  }

  async function openOrganisationData(
    uid: string,
    orgId: string,
  ): Promise<void> {
    const files = await openFiles();
    await drafts.openDirectory(files, `${uid}/drafts/${orgId}`);
    await cache.openCache(files, `${uid}/cache/${orgId}`, orgId);
  }

  async function closeOrganisationData(): Promise<void> {
    await cache.deleteCache();
    drafts.closeDirectory();
    updateStatus({ agendaFailure: null });
  }

  /** Loads the stored session and its data, without a request. It can be called again after a failure. */
  async function loadStoredData(): Promise<void> {
    updateStatus({ startup: 'loading' });
    try {
      const { isKeyLost } = await openFiles();
      await session.loadSession();
      const { uid, orgId } = api.getCurrentScope();
      if (uid && orgId) {
        await openOrganisationData(uid, orgId);
      }
      if (uid) {
        await openUserData(uid);
      }
      updateStatus({ startup: 'ready', isKeyLost });
    } catch (error) {
      services.crashReporter.reportError(error);
      updateStatus({ startup: 'failed' });
    }
  }

  async function startSession(
    tokens: Schemas['SessionResponse'],
  ): Promise<void> {
    await openUserData(tokens.user.uid);
    await session.replaceSession({
      ...tokens,
      organisation: null,
      clockOffsetMs: 0,
    });
    await saveClockOffset(transport.clockOffsetMs.getValue());
  }

  async function endSession(): Promise<void> {
    await session.replaceSession(null);
    operationQueue.closeQueue();
    conflicts.closeDirectory();
    updateStatus({ isAccessDenied: false, unreadableOperationCount: 0 });
    await closeOrganisationData();
  }

  async function signOut(): Promise<void> {
    const body = JSON.stringify({
      refreshToken: requireSession().refreshToken,
    });
    await endSession();
    // Signing out must work offline. The phone no longer has the tokens of a session that stays unrevoked.
    transport
      .sendRequest({ method: 'POST', path: '/auth/logout', body }, readJson)
      .catch(() => undefined);
  }

  async function fetchAgenda(scope: RequestScope): Promise<AgendaUpdate> {
    const revision = cache.getRevision();
    const agenda = await api.sendRequest(
      scope,
      { method: 'GET', path: '/visits/agenda' },
      readJson<Agenda>,
    );
    const hasQueuedOperations = (visitId: string) =>
      visitId in operationQueue.groups.getValue();
    return {
      agenda,
      revision,
      fetchedAtMs: services.clock.getTimeMs(),
      hasQueuedOperations,
    };
  }

  /** Needs a connection: the previous cache is cleared only after the new agenda has arrived. */
  async function switchOrganisation(orgId: string): Promise<void> {
    const { uid } = requireSession().user;
    const update = await fetchAgenda({ uid, orgId });
    if (!isCurrentScope({ uid, orgId })) {
      await closeOrganisationData();
      await openOrganisationData(uid, orgId);
    }
    await session.updateSession(uid, {
      organisation: update.agenda.organisation,
    });
    await cache.storeAgenda(update);
    // A reply that arrived during the switch was not cached, and can be newer than `update`.
    refreshAgenda();
  }

  async function fetchAndStoreAgenda(): Promise<void> {
    waitingAgendaRefresh = null;
    const scope = api.getCurrentScope();
    if (!scope.uid || !scope.orgId || status.getValue().startup !== 'ready') {
      return;
    }
    const { uid } = scope;
    const runInScope = (change: () => Promise<void>) =>
      runTransition(async () => (isCurrentScope(scope) ? change() : undefined));
    try {
      const update = await fetchAgenda(scope);
      await runInScope(async () => {
        await cache.storeAgenda(update);
        const { organisation } = update.agenda;
        if (
          JSON.stringify(organisation) !==
          JSON.stringify(requireSession().organisation)
        ) {
          await session.updateSession(uid, { organisation });
        }
        updateStatus({ agendaFailure: null });
      });
    } catch (error) {
      const agendaFailure = convertToFailure(error);
      await runInScope(async () => {
        updateStatus({ agendaFailure });
        if (agendaFailure.status === 403) {
          await session.updateSession(uid, { organisation: null });
          await closeOrganisationData();
        }
      });
    }
  }

  /** Never rejects. Calls during a refresh share one more refresh after it. */
  function refreshAgenda(): Promise<void> {
    waitingAgendaRefresh ??= runAgendaRefresh(fetchAndStoreAgenda).catch(
      services.crashReporter.reportError,
    );
    return waitingAgendaRefresh;
  }

  /** Sends what is queued and fetches the agenda. Never rejects. */
  async function synchroniseNow(): Promise<void> {
    await Promise.all([
      operationQueue.sendPendingOperations(),
      refreshAgenda(),
    ]);
  }

  async function handleAccessDenial(scope: RequestScope): Promise<void> {
    if (
      scope.uid &&
      scope.orgId &&
      isCurrentScope(scope) &&
      !status.getValue().isAccessDenied
    ) {
      updateStatus({ isAccessDenied: true });
      await closeOrganisationData();
      await openOrganisationData(scope.uid, scope.orgId);
      refreshAgenda();
    }
  }

  async function saveClockOffset(clockOffsetMs: number | null): Promise<void> {
    const currentSession = session.getValue();
    if (
      currentSession &&
      clockOffsetMs !== null &&
      Math.abs(clockOffsetMs - currentSession.clockOffsetMs) >
        CLOCK_OFFSET_TOLERANCE_MS
    ) {
      await session.updateSession(currentSession.user.uid, { clockOffsetMs });
    }
  }

  const { reportError } = services.crashReporter;
  api.accessDenials.subscribe(scope =>
    runTransition(() => handleAccessDenial(scope)).catch(reportError),
  );
  api.sessionExpiries.subscribe(() =>
    runTransition(endSession).catch(reportError),
  );
  transport.clockOffsetMs.subscribe(clockOffsetMs =>
    saveClockOffset(clockOffsetMs).catch(reportError),
  );

  return {
    status,
    session,
    isReachable: transport.isReachable,
    api,
    cache,
    conflicts,
    drafts,
    operationQueue,
    refreshAgenda,
    synchroniseNow,
    loadStoredData: () => runTransition(loadStoredData),
    startSession: (tokens: Schemas['SessionResponse']) =>
      runTransition(() => startSession(tokens)),
    signOut: () => runTransition(signOut),
    switchOrganisation: (orgId: string) =>
      runTransition(() => switchOrganisation(orgId)),
    dismissNotices: () =>
      updateStatus({ isKeyLost: false, isAccessDenied: false }),
    /** Stops the retry timers, as when the app's process ends. */
    stopEngine: operationQueue.closeQueue,
  };
}
