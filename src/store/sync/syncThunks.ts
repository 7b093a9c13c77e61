import { v4 as createUuid } from 'uuid';
import { ignoreStorageFailure } from '../../api/errors';
import type {
  OperationTime,
  VisitOperationContent,
} from '../../domain/operations';
import { formatInstant } from '../../domain/time';
import type { AgencyTask, Schemas, Visit } from '../../types/api';
import type { AppThunk } from '../rootReducer';
import { selectClockOffsetMs } from '../session/sessionSlice';
import type { UnsentEntry } from './queueSelectors';

export type VisitReference = Pick<
  Visit,
  'id' | 'orgId' | 'patientId' | 'patientName' | 'version'
>;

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
  visit: VisitReference,
  input: VisitOperationInput,
  time?: OperationTime,
): AppThunk {
  return async (dispatch, _getState, { engine }) => {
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
    const owner = { orgId: visit.orgId, subject: visit.patientName };
    // The photos are queued first, so that a kill cannot leave a saved note without them.
    if (content.kind === 'note' && content.body.photoIds?.length) {
      await engine.photoUploadQueue.enqueuePhotos(
        { ...owner, visitId: visit.id },
        content.body.photoIds,
      );
    }
    await engine.operationQueue.enqueueOperation({
      ...content,
      ...owner,
      id: createUuid(),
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

export function dismissConflict(visitId: string): AppThunk {
  return (_dispatch, _getState, { engine }) =>
    engine.conflicts.deleteRecord(visitId).catch(ignoreStorageFailure);
}

export function retryFailedGroup(groupKey: string): AppThunk {
  return async (_dispatch, _getState, { engine }) => {
    await engine.operationQueue.retryGroup(groupKey);
    await engine.photoUploadQueue.retryGroup(groupKey);
  };
}

const DAMAGED_PHOTO_CODES = ['photo_invalid', 'photo_unreadable'];

/** A failed form or a damaged photo can be discarded. A caregiver's operation never can. */
export function isDiscardable({ operation, failure }: UnsentEntry): boolean {
  return (
    failure !== null &&
    (operation.kind === 'form_submission' ||
      DAMAGED_PHOTO_CODES.includes(failure.code))
  );
}

export function discardFailedEntry(entry: UnsentEntry): AppThunk {
  return async (_dispatch, _getState, { engine }) => {
    const { id, kind } = entry.operation;
    if (!isDiscardable(entry)) {
      throw new Error(`Entry cannot be discarded: kind="${kind}"`);
    }
    const queue =
      kind === 'photo_upload' ? engine.photoUploadQueue : engine.operationQueue;
    await queue.discardFailedOperation(id);
  };
}
