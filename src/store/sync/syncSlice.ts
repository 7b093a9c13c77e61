import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SyncConflict } from '../../domain/conflicts';
import type { QueueGroups } from '../../sync/operationQueue';
import type { PhotoUploadGroups } from '../../sync/photoUploadQueue';
import { INITIAL_SYNC_STATUS, type SyncStatus } from '../../sync/syncEngine';
import type { AgencyTask, Patient, Visit } from '../../types/api';

/** A mirror of the sync engine's state. Read visits, patients and tasks through `agendaSelectors`. */
export interface SyncState {
  status: SyncStatus;
  isReachable: boolean;
  /** True once something has been pending for longer than an online write takes. */
  isSendDelayed: boolean;
  queueGroups: QueueGroups;
  photoUploadGroups: PhotoUploadGroups;
  drafts: Record<string, unknown>;
  conflicts: Record<string, SyncConflict>;
  visits: Record<string, Visit>;
  patients: Record<string, Patient>;
  tasks: Record<string, AgencyTask>;
  agendaFetchedAtMs: number | null;
}

const initialState: SyncState = {
  status: INITIAL_SYNC_STATUS,
  isReachable: true,
  isSendDelayed: false,
  queueGroups: {},
  photoUploadGroups: {},
  drafts: {},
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
    selectIsSendDelayed: state => state.isSendDelayed,
    selectPhotoUploadGroups: state => state.photoUploadGroups,
    selectQueueGroups: state => state.queueGroups,
    selectAgendaFetchedAtMs: state => state.agendaFetchedAtMs,
  },
});

export const { updateSyncState } = syncSlice.actions;
export const {
  selectSyncStatus,
  selectIsReachable,
  selectIsSendDelayed,
  selectPhotoUploadGroups,
  selectQueueGroups,
  selectAgendaFetchedAtMs,
} = syncSlice.selectors;
