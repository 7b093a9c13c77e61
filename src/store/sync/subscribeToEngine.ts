import type { Dispatch } from '@reduxjs/toolkit';
import type { SyncEngine } from '../../sync/syncEngine';
import { baseApi, TAG_TYPES } from '../api/baseApi';
import { setSessionState, SIGNED_OUT_STATE } from '../session/sessionSlice';
import type { StoreDependencies } from '../types';
import { updateSyncState } from './syncSlice';

const SEND_DELAY_THRESHOLD_MS = 5_000;

/** Mirrors the engine's state into the store, and keeps the query cache in step with it. */
export function subscribeToEngine(
  { engine, services }: StoreDependencies,
  dispatch: Dispatch,
): void {
  mirrorState(engine, dispatch);
  trackSendDelay(engine, dispatch);
  clearQueriesOnScopeChange(engine, dispatch);
  refetchQueriesAfterSync(engine, dispatch);
  services.connectivity.subscribe(
    isConnected => isConnected && dispatch(baseApi.internalActions.onOnline()),
  );
  services.lifecycle.subscribe(
    isActive => isActive && dispatch(baseApi.internalActions.onFocus()),
  );
}

function mirrorState(engine: SyncEngine, dispatch: Dispatch): void {
  engine.session.subscribe(session => {
    const { user, organisation, clockOffsetMs } = session ?? SIGNED_OUT_STATE;
    dispatch(setSessionState({ user, organisation, clockOffsetMs }));
  });
  engine.status.subscribe(status => dispatch(updateSyncState({ status })));
  engine.isReachable.subscribe(isReachable =>
    dispatch(updateSyncState({ isReachable })),
  );
  engine.operationQueue.groups.subscribe(queueGroups =>
    dispatch(updateSyncState({ queueGroups })),
  );
  engine.photoUploadQueue.groups.subscribe(photoUploadGroups =>
    dispatch(updateSyncState({ photoUploadGroups })),
  );
  engine.drafts.subscribe(drafts => dispatch(updateSyncState({ drafts })));
  engine.conflicts.subscribe(conflicts =>
    dispatch(updateSyncState({ conflicts })),
  );
  engine.cache.visits.subscribe(visits =>
    dispatch(updateSyncState({ visits })),
  );
  engine.cache.patients.subscribe(patients =>
    dispatch(updateSyncState({ patients })),
  );
  engine.cache.tasks.subscribe(tasks => dispatch(updateSyncState({ tasks })));
  engine.cache.metadata.subscribe(({ fetchedAtMs = null }) =>
    dispatch(updateSyncState({ agendaFetchedAtMs: fetchedAtMs })),
  );
}

function trackSendDelay(engine: SyncEngine, dispatch: Dispatch): void {
  const queues = [engine.operationQueue, engine.photoUploadQueue];
  let timer: ReturnType<typeof setTimeout> | null = null;

  function updateTimer(): void {
    if (queues.some(queue => queue.getPendingCount() > 0)) {
      timer ??= setTimeout(
        () => dispatch(updateSyncState({ isSendDelayed: true })),
        SEND_DELAY_THRESHOLD_MS,
      );
    } else if (timer !== null) {
      clearTimeout(timer);
      timer = null;
      dispatch(updateSyncState({ isSendDelayed: false }));
    }
  }
  queues.forEach(queue => queue.groups.subscribe(updateTimer));
}

function clearQueriesOnScopeChange(
  engine: SyncEngine,
  dispatch: Dispatch,
): void {
  const getScopeKey = () =>
    JSON.stringify([
      engine.api.getCurrentScope(),
      engine.session.getValue()?.organisation?.role,
      engine.status.getValue().isAccessDenied,
    ]);
  let scopeKey = getScopeKey();

  function clearQueriesIfChanged(): void {
    if (scopeKey !== getScopeKey()) {
      scopeKey = getScopeKey();
      dispatch(baseApi.util.resetApiState());
    }
  }
  engine.session.subscribe(clearQueriesIfChanged);
  engine.status.subscribe(clearQueriesIfChanged);
}

/** When a group of operations has drained, any loaded list can be out of date. */
function refetchQueriesAfterSync(engine: SyncEngine, dispatch: Dispatch): void {
  let previousGroupCount = 0;
  engine.operationQueue.groups.subscribe(groups => {
    const groupCount = Object.keys(groups).length;
    if (groupCount < previousGroupCount) {
      dispatch(baseApi.util.invalidateTags([...TAG_TYPES]));
    }
    previousGroupCount = groupCount;
  });
}
