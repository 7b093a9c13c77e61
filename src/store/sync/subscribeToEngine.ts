import type { Dispatch } from '@reduxjs/toolkit';
import type { SyncEngine } from '../../sync/syncEngine';
import { setSessionState, SIGNED_OUT_STATE } from '../session/sessionSlice';
import { updateSyncState } from './syncSlice';

const SEND_DELAY_THRESHOLD_MS = 5_000;

/** Mirrors the engine's state into the store. */
export function subscribeToEngine(
  engine: SyncEngine,
  dispatch: Dispatch,
): void {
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
  trackSendDelay(engine, dispatch);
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
