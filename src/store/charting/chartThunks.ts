import { hasSignature } from '../../domain/chartRules';
import { getEffectiveTime } from '../../domain/operations';
import type { Schemas, TaskCode } from '../../types/api';
import type { AppThunk } from '../rootReducer';
import { selectAgendaVisit } from '../sync/agendaSelectors';
import { deleteDraft } from '../sync/draftThunks';
import { enqueueVisitOperation, type VisitReference } from '../sync/syncThunks';
import type { SignatureEntry } from './clockAttemptSlice';

export type TaskResultInput = Pick<
  Schemas['TaskResultRequest'],
  'result' | 'note'
>;

export function getSignatureDraftName(
  visitId: string,
  signer: Schemas['Signer'],
): string {
  return `signature-${signer}-${visitId}`;
}

export function recordTaskResult(
  visit: VisitReference,
  taskCode: TaskCode,
  body: TaskResultInput,
): AppThunk {
  return enqueueVisitOperation(visit, { kind: 'task_result', taskCode, body });
}

/** Reads each task again before its write, so that a result recorded in the meantime stands. */
export function markRemainingTasksDone(visit: VisitReference): AppThunk {
  return async (dispatch, getState) => {
    const listTasks = () =>
      selectAgendaVisit(getState(), visit.id)?.tasks ?? [];
    for (const { code } of listTasks()) {
      const task = listTasks().find(other => other.code === code);
      if (task?.result === 'pending') {
        await dispatch(recordTaskResult(visit, code, { result: 'done' }));
      }
    }
  };
}

/** Skips a signature that an earlier, interrupted submission has already queued. */
export function enqueueSignatures(
  visit: VisitReference,
  entries: SignatureEntry[],
): AppThunk {
  return async (dispatch, getState) => {
    const chart = selectAgendaVisit(getState(), visit.id);
    for (const { body, time } of entries) {
      if (!chart || !hasSignature(chart, body.signer, getEffectiveTime(time))) {
        await dispatch(
          enqueueVisitOperation(visit, { kind: 'signature', body }, time),
        );
      }
    }
  };
}

export function deleteSignatureDrafts(visitId: string): AppThunk {
  return async dispatch => {
    await dispatch(deleteDraft(getSignatureDraftName(visitId, 'patient')));
    await dispatch(deleteDraft(getSignatureDraftName(visitId, 'staff')));
  };
}

export function resubmitChart(
  visit: VisitReference,
  staffSignature: SignatureEntry,
): AppThunk {
  return async dispatch => {
    await dispatch(enqueueSignatures(visit, [staffSignature]));
    await dispatch(
      enqueueVisitOperation(visit, { kind: 'resubmission', body: {} }),
    );
    await dispatch(deleteSignatureDrafts(visit.id));
  };
}
