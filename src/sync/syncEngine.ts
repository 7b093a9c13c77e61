import { createApiClient, type RequestScope } from '../api/apiClient';
import {
  convertToFailure,
  createLocalError,
  type Failure,
} from '../api/errors';
import { createSessionStore, type Session } from '../api/sessionStore';
import { createTransport, readJson } from '../api/transport';
import { createSerialExecutor } from '../domain/async';
import { createObservable } from '../services/emitter';
import type { AppServices } from '../services/types';
import type { Agenda, Schemas } from '../types/api';
import type { AgendaUpdate } from './agendaCache';
import { createLocalData } from './localData';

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
  const localData = createLocalData(services, api);
  const { cache, operationQueue, photoUploadQueue } = localData.stores;
  const runTransition = createSerialExecutor();
  const runAgendaRefresh = createSerialExecutor();
  let waitingAgendaRefresh: Promise<void> | null = null;

  function updateStatus(changes: Partial<SyncStatus>): void {
    status.setValue({ ...status.getValue(), ...changes });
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

  async function closeOrganisationData(): Promise<void> {
    await localData.closeOrganisationData();
    updateStatus({ agendaFailure: null });
  }

  /** Loads the stored session and its data, without a request. It can be called again after a failure. */
  async function loadStoredData(): Promise<void> {
    updateStatus({ startup: 'loading' });
    try {
      const { isKeyLost } = await localData.openFiles();
      await session.loadSession();
      const { uid, orgId } = api.getCurrentScope();
      const unreadableOperationCount = uid
        ? await localData.openUserData(uid)
        : 0;
      if (uid && orgId) {
        const unreadableDraftCount = await localData.openOrganisationData(
          uid,
          orgId,
        );
        // An unreadable record can refer to any photo.
        if (unreadableOperationCount + unreadableDraftCount === 0) {
          await localData.deleteOrphanedPhotos(orgId);
        }
      } else {
        await localData.deleteCache();
      }
      updateStatus({ startup: 'ready', isKeyLost, unreadableOperationCount });
    } catch (error) {
      services.crashReporter.reportError(error);
      updateStatus({ startup: 'failed' });
    }
  }

  async function startSession(
    tokens: Schemas['SessionResponse'],
  ): Promise<void> {
    if (session.getValue()) {
      await endSession();
    }
    try {
      const unreadableOperationCount = await localData.openUserData(
        tokens.user.uid,
      );
      await session.replaceSession({
        ...tokens,
        organisation: null,
        clockOffsetMs: 0,
      });
      updateStatus({ unreadableOperationCount });
    } catch (error) {
      await localData.closeUserData();
      throw error;
    }
    await saveClockOffset(transport.clockOffsetMs.getValue());
    sendQueues();
  }

  async function endSession(): Promise<void> {
    await session.replaceSession(null);
    updateStatus({
      isAccessDenied: false,
      unreadableOperationCount: 0,
      agendaFailure: null,
    });
    await localData.closeUserData();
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
    return {
      agenda,
      revision,
      fetchedAtMs: services.clock.getTimeMs(),
      hasUnsentWork: localData.hasUnsentWork,
    };
  }

  /** Needs a connection: the previous cache is cleared only after the new agenda has arrived. */
  async function switchOrganisation(orgId: string): Promise<void> {
    const { uid } = requireSession().user;
    const update = await fetchAgenda({ uid, orgId });
    await runTransition(() => openOrganisation(uid, update));
  }

  async function openOrganisation(
    uid: string,
    update: AgendaUpdate,
  ): Promise<void> {
    if (api.getCurrentScope().uid !== uid) {
      throw createLocalError(
        'session_ended',
        `User signed out during the switch: uid=${uid}`,
      );
    }
    const { organisation } = update.agenda;
    const orgId = organisation.id;
    if (!isCurrentScope({ uid, orgId })) {
      await closeOrganisationData();
      await localData.openOrganisationData(uid, orgId);
    }
    await session.updateSession(uid, { organisation });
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
        const { organisation } = update.agenda;
        // The role goes first: a stored agenda can refetch queries that only the previous role may make.
        if (
          JSON.stringify(organisation) !==
          JSON.stringify(requireSession().organisation)
        ) {
          await session.updateSession(uid, { organisation });
        }
        await cache.storeAgenda(update);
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

  /** Operations go first. The uploads continue in the background, because they can take minutes. */
  async function sendQueues(): Promise<void> {
    await operationQueue.sendPendingOperations();
    photoUploadQueue.sendPendingOperations();
  }

  /** Sends what is queued and fetches the agenda. Never rejects. */
  async function synchroniseNow(): Promise<void> {
    // During startup, the cache is not open and could not store a reply.
    if (status.getValue().startup === 'ready') {
      await Promise.all([sendQueues(), refreshAgenda()]);
    }
  }

  async function handleAccessDenial(scope: RequestScope): Promise<void> {
    if (
      scope.uid &&
      scope.orgId &&
      isCurrentScope(scope) &&
      !status.getValue().isAccessDenied
    ) {
      updateStatus({ isAccessDenied: true });
      await localData.deleteCache();
      await localData.openCache(scope.uid, scope.orgId);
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
    ...localData.stores,
    refreshAgenda,
    synchroniseNow,
    switchOrganisation,
    loadStoredData: () => runTransition(loadStoredData),
    startSession: (tokens: Schemas['SessionResponse']) =>
      runTransition(() => startSession(tokens)),
    signOut: () => runTransition(signOut),
    dismissNotices: () =>
      updateStatus({ isKeyLost: false, isAccessDenied: false }),
  };
}
