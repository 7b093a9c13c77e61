/** The cached agenda as screens show it: the server's last copy with the pending operations applied. */
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import {
  applyPatientOperation,
  applyVisitOperation,
} from '../../domain/applyOperation';
import { isChartOpen } from '../../domain/chartRules';
import {
  getEffectiveTime,
  isVisitOperation,
  type Operation,
} from '../../domain/operations';
import type { QueueEntry } from '../../sync/operationQueue';
import { listQueueEntries } from '../../sync/persistentQueue';
import type { AgencyTask, Patient, User, Visit } from '../../types/api';
import type { RootState } from '../rootReducer';
import { type SessionState, selectUser } from '../session/sessionSlice';
import { selectQueueGroups } from './syncSlice';

function listPendingOperations(entries: QueueEntry[] = []): Operation[] {
  return entries.filter(entry => !entry.failure).map(entry => entry.operation);
}

/** Memoised on its arguments, so a visit keeps its identity while other visits change. */
const buildVisitView = weakMapMemoize(
  (
    visit: Visit,
    entries: QueueEntry[] | undefined,
    patient: Patient | undefined,
    { user, organisation }: SessionState,
  ): Visit => {
    if (!user || !organisation) {
      return visit;
    }
    const context = {
      user,
      patient,
      geofenceMeters: organisation.geofenceMeters,
    };
    return listPendingOperations(entries)
      .filter(isVisitOperation)
      .reduce(
        (view, operation) => applyVisitOperation(view, operation, context),
        visit,
      );
  },
);

const buildPatientView = weakMapMemoize(
  (patient: Patient, user: User, ...operations: Operation[]): Patient =>
    operations
      .filter(isVisitOperation)
      .reduce(
        (view, operation) => applyPatientOperation(view, operation, user),
        patient,
      ),
);

export function selectAgendaVisit(
  { sync, session }: RootState,
  visitId: string,
): Visit | undefined {
  const visit = sync.visits[visitId];
  return (
    visit &&
    buildVisitView(
      visit,
      sync.queueGroups[visitId],
      sync.patients[visit.patientId],
      session,
    )
  );
}

export function selectIsChartOpen(state: RootState, visitId: string): boolean {
  const visit = selectAgendaVisit(state, visitId);
  return visit !== undefined && isChartOpen(visit);
}

/** Returns every cached visit in start-time order. */
export const selectAgendaVisits = createSelector(
  [
    (state: RootState) => state.sync.visits,
    (state: RootState) => state.sync.patients,
    selectQueueGroups,
    (state: RootState) => state.session,
  ],
  (visits, patients, queueGroups, session) =>
    Object.values(visits)
      .map(visit =>
        buildVisitView(
          visit,
          queueGroups[visit.id],
          patients[visit.patientId],
          session,
        ),
      )
      .sort(
        (left, right) =>
          Date.parse(left.scheduledStart) - Date.parse(right.scheduledStart) ||
          (left.id < right.id ? -1 : 1),
      ),
);

/** Returns the pending diagnosis and medication operations in sequence order. */
export const selectPendingClinicalOperations = createSelector(
  [selectQueueGroups],
  queueGroups =>
    listPendingOperations(listQueueEntries(queueGroups))
      .filter(
        operation =>
          operation.kind === 'diagnosis' || operation.kind === 'medication',
      )
      .sort((left, right) => left.sequence - right.sequence),
);

export function selectAgendaPatient(
  state: RootState,
  patientId: string,
): Patient | undefined {
  const patient = state.sync.patients[patientId];
  const user = selectUser(state);
  const operations = selectPendingClinicalOperations(state).filter(
    operation => operation.patientId === patientId,
  );
  return patient && user
    ? buildPatientView(patient, user, ...operations)
    : undefined;
}

/** Returns the caller's cached agency tasks in due-time order. */
export const selectAgendaTasks = createSelector(
  [
    (state: RootState) => state.sync.tasks,
    (state: RootState) => state.sync.queueGroups.task_completion,
  ],
  (tasks, entries): AgencyTask[] => {
    const completions = listPendingOperations(entries).filter(
      operation => operation.kind === 'task_completion',
    );
    return Object.values(tasks)
      .map((task): AgencyTask => {
        const completion = completions.find(({ taskId }) => taskId === task.id);
        return completion
          ? {
              ...task,
              status: 'done',
              completedAt: getEffectiveTime(completion.body),
            }
          : task;
      })
      .sort((left, right) => Date.parse(left.dueAt) - Date.parse(right.dueAt));
  },
);
