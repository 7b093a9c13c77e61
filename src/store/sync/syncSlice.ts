import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SyncConflict } from '../../domain/conflicts';
import type { QueueGroups } from '../../sync/operationQueue';
import { INITIAL_SYNC_STATUS, type SyncStatus } from '../../sync/syncEngine';
import type { AgencyTask, Patient, Visit } from '../../types/api';

/** A mirror of the sync engine's state. Read visits, patients and tasks through `agendaSelectors`. */
export interface SyncState {
  status: SyncStatus;
  isReachable: boolean;
  queueGroups: QueueGroups;
  conflicts: Record<string, SyncConflict>;
  visits: Record<string, Visit>;
  patients: Record<string, Patient>;
  tasks: Record<string, AgencyTask>;
  agendaFetchedAtMs: number | null;
}

const initialState: SyncState = {
  status: INITIAL_SYNC_STATUS,
  isReachable: true,
  queueGroups: {},
  conflicts: {},
  visits: {},
  patients: {},
  tasks: {},
  agendaFetchedAtMs: null,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    updateSyncState(state, { payload }: PayloadAction<Partial<SyncState>>) {
      Object.assign(state, payload);
    },
  },
  selectors: {
    selectSyncStatus: state => state.status,
    selectIsReachable: state => state.isReachable,
    selectQueueGroups: state => state.queueGroups,
    selectAgendaFetchedAtMs: state => state.agendaFetchedAtMs,
  },
});

export const { updateSyncState } = syncSlice.actions;
export const {
  selectSyncStatus,
  selectIsReachable,
  selectQueueGroups,
  selectAgendaFetchedAtMs,
} = syncSlice.selectors;
