import { v4 as createUuid } from 'uuid';
import type {
  OperationTime,
  VisitOperationContent,
} from '../../domain/operations';
import { formatInstant } from '../../domain/time';
import type { AgencyTask, Schemas, Visit } from '../../types/api';
import type { AppThunk } from '../rootReducer';
import { selectClockOffsetMs } from '../session/sessionSlice';

type WithoutVisitFields<Content> = Content extends VisitOperationContent
  ? Omit<Content, 'visitId' | 'patientId' | 'body'> & {
      body: Omit<Content['body'], keyof Schemas['VisitOperationRequest']>;
    }
  : never;

/** What a screen supplies. `enqueueVisitOperation` adds the ids, the time and the visit version. */
export type VisitOperationInput = WithoutVisitFields<VisitOperationContent>;

export function captureOperationTime(): AppThunk<OperationTime> {
  return (_dispatch, getState, { services }) => ({
    deviceTime: formatInstant(services.clock.getTimeMs()),
    clockOffsetMs: selectClockOffsetMs(getState()),
  });
}

/**
 * Resolves once the operation is on disk and in the store, and rejects if it could not be saved.
 * Pass `time` when the tap came earlier, as it does before a position is read.
 */
export function enqueueVisitOperation(
  visit: Pick<Visit, 'id' | 'orgId' | 'patientId' | 'patientName' | 'version'>,
  input: VisitOperationInput,
  time?: OperationTime,
): AppThunk {
  return (dispatch, _getState, { engine }) => {
    const body = {
      ...input.body,
      ...(time ?? dispatch(captureOperationTime())),
      visitVersion: visit.version,
    };
    const content = {
      ...input,
      body,
      visitId: visit.id,
      patientId: visit.patientId,
    } as VisitOperationContent;
    return engine.operationQueue.enqueueOperation({
      ...content,
      id: createUuid(),
      orgId: visit.orgId,
      subject: visit.patientName,
    });
  };
}

export function enqueueTaskCompletion(task: AgencyTask): AppThunk {
  return (dispatch, _getState, { engine }) =>
    engine.operationQueue.enqueueOperation({
      kind: 'task_completion',
      taskId: task.id,
      body: dispatch(captureOperationTime()),
      id: createUuid(),
      orgId: task.orgId,
      subject: task.title,
    });
}

export function synchroniseNow(): AppThunk {
  return (_dispatch, _getState, { engine }) => engine.synchroniseNow();
}

export function retryStartup(): AppThunk {
  return (_dispatch, _getState, { engine }) =>
    engine.loadStoredData().then(engine.synchroniseNow);
}

export function dismissNotices(): AppThunk<void> {
  return (_dispatch, _getState, { engine }) => engine.dismissNotices();
}
