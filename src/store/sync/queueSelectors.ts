import { createSelector } from '@reduxjs/toolkit';
import { listQueueEntries } from '../../sync/operationQueue';
import type { RootState } from '../rootReducer';
import { selectOrganisation } from '../session/sessionSlice';
import { selectQueueGroups } from './syncSlice';

export const selectPendingCount = createSelector(
  [selectQueueGroups],
  queueGroups =>
    listQueueEntries(queueGroups).filter(entry => !entry.failure).length,
);

export const selectFailedCount = createSelector(
  [selectQueueGroups],
  queueGroups =>
    listQueueEntries(queueGroups).filter(entry => entry.failure).length,
);

/** Returns whether the office has everything that was saved for the visit. */
export function selectVisitSyncState(
  state: RootState,
  visitId: string,
): 'received' | 'pending' | 'failed' {
  const entries = selectQueueGroups(state)[visitId];
  if (!entries) {
    return 'received';
  }
  return entries.some(entry => entry.failure) ? 'failed' : 'pending';
}

/** Returns the undismissed conflicts of the selected organisation. */
export const selectConflicts = createSelector(
  [(state: RootState) => state.sync.conflicts, selectOrganisation],
  (conflicts, organisation) =>
    Object.values(conflicts).filter(
      conflict => conflict.orgId === organisation?.id,
    ),
);
