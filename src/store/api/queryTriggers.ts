import type { Dispatch } from '@reduxjs/toolkit';
import { setupListeners } from '@reduxjs/toolkit/query';
import type { Operation } from '../../domain/operations';
import type { AppServices } from '../../services/types';
import type { SyncEngine } from '../../sync/syncEngine';
import type { StoreDependencies } from '../types';
import { baseApi, TAG_TYPES } from './baseApi';
import { buildListTags, type Tag } from './tags';

/** Refetches or clears the loaded queries after an event on this phone. `liveUpdates` handles the server's. */
export function startQueryTriggers(
  { engine, services }: StoreDependencies,
  dispatch: Dispatch,
): void {
  refetchOnFocusAndReconnect(services, dispatch);
  refetchAfterOperations(engine, dispatch);
  clearOnScopeChange(engine, dispatch);
}

function refetchOnFocusAndReconnect(
  { connectivity, lifecycle }: AppServices,
  dispatch: Dispatch,
): void {
  setupListeners(dispatch, (_dispatch, { onFocus, onOnline }) => {
    const subscriptions = [
      lifecycle.subscribe(isActive => isActive && dispatch(onFocus())),
      connectivity.subscribe(isOnline => isOnline && dispatch(onOnline())),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  });
}

/** The reply to `operation` updates the agenda cache. These are the queries that also show its change. */
function listAffectedTags(operation: Operation): Tag[] {
  switch (operation.kind) {
    case 'task_result':
    case 'note':
    case 'note_retraction':
    case 'signature':
      return [];
    case 'clock_event':
    case 'resubmission':
      return buildListTags('Visit');
    case 'diagnosis':
    case 'medication':
      return [{ type: 'Patient', id: operation.patientId }];
    case 'task_completion':
    case 'time_report':
      return [{ type: 'AgencyTask' }];
    case 'form_submission':
      return TAG_TYPES.map(type => ({ type }));
  }
}

function refetchAfterOperations(engine: SyncEngine, dispatch: Dispatch): void {
  engine.operationQueue.acceptances.subscribe(operation => {
    if (operation.orgId === engine.api.getCurrentScope().orgId) {
      dispatch(baseApi.util.invalidateTags(listAffectedTags(operation)));
    }
  });
}

function clearOnScopeChange(engine: SyncEngine, dispatch: Dispatch): void {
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
