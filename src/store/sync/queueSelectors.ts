import { createSelector } from '@reduxjs/toolkit';
import { hasNoteDraft } from '../../domain/drafts';
import type { PhotoUpload } from '../../domain/operations';
import type { QueueEntry } from '../../sync/operationQueue';
import { listQueueEntries } from '../../sync/persistentQueue';
import type { PersistentQueueEntry } from '../../sync/queueTypes';
import type { RootState } from '../rootReducer';
import { selectOrganisation } from '../session/sessionSlice';
import { selectPhotoUploadGroups, selectQueueGroups } from './syncSlice';

export type UnsentEntry = QueueEntry | PersistentQueueEntry<PhotoUpload>;

/** Returns the entries of both queues by group key. A visit's photos follow its operations. */
export const selectUnsentGroups = createSelector(
  [selectQueueGroups, selectPhotoUploadGroups],
  (queueGroups, photoUploadGroups) => {
    const groups: Record<string, UnsentEntry[]> = { ...queueGroups };
    for (const [visitId, uploads] of Object.entries(photoUploadGroups)) {
      groups[visitId] = [...(queueGroups[visitId] ?? []), ...uploads];
    }
    return groups;
  },
);

export const selectPendingCount = createSelector(
  [selectUnsentGroups],
  groups => listQueueEntries(groups).filter(entry => !entry.failure).length,
);

export const selectFailedCount = createSelector(
  [selectUnsentGroups],
  groups => listQueueEntries(groups).filter(entry => entry.failure).length,
);

/** Returns whether the office has everything that was saved for the visit. */
export function selectVisitSyncState(
  state: RootState,
  visitId: string,
): 'received' | 'pending' | 'failed' {
  const entries = selectUnsentGroups(state)[visitId];
  if (!entries) {
    return 'received';
  }
  return entries.some(entry => entry.failure) ? 'failed' : 'pending';
}

export function selectHasQueuedClockOut(
  state: RootState,
  visitId: string,
): boolean {
  return !!selectQueueGroups(state)[visitId]?.some(
    ({ operation }) =>
      operation.kind === 'clock_event' && operation.body.type === 'clock_out',
  );
}

export function selectHasUnsentClockEvent(state: RootState): boolean {
  return listQueueEntries(selectQueueGroups(state)).some(
    ({ operation }) =>
      operation.kind === 'clock_event' &&
      operation.orgId === selectOrganisation(state)?.id,
  );
}

export function selectHasNoteDraft(state: RootState, visitId: string): boolean {
  return hasNoteDraft(state.sync.drafts, visitId);
}

/** Returns the undismissed conflicts of the selected organisation. */
export const selectConflicts = createSelector(
  [(state: RootState) => state.sync.conflicts, selectOrganisation],
  (conflicts, organisation) =>
    Object.values(conflicts).filter(
      conflict => conflict.orgId === organisation?.id,
    ),
);
