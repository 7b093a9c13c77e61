import { createSelector } from '@reduxjs/toolkit';
import { v4 as createUuid } from 'uuid';
import type { OperationTime } from '../../domain/operations';
import { listQueueEntries } from '../../sync/persistentQueue';
import type { Schemas } from '../../types/api';
import type { AppThunk } from '../rootReducer';
import { selectOrganisation } from '../session/sessionSlice';
import { selectQueueGroups } from './syncSlice';
import { captureOperationTime } from './syncThunks';

export function enqueueTimeReport(
  orgId: string,
  report: Omit<Schemas['TimeReportRequest'], keyof OperationTime>,
): AppThunk {
  return (dispatch, _getState, { engine }) =>
    engine.operationQueue.enqueueOperation({
      kind: 'time_report',
      body: { ...report, ...dispatch(captureOperationTime()) },
      id: createUuid(),
      orgId,
      subject: report.text,
    });
}

/** Returns the selected organisation's reports that the server has not accepted yet. */
export const selectUnsentTimeReports = createSelector(
  [selectQueueGroups, selectOrganisation],
  (groups, organisation) =>
    listQueueEntries(groups).flatMap(({ operation, failure }) =>
      operation.kind === 'time_report' && operation.orgId === organisation?.id
        ? [
            {
              ...operation.body,
              id: operation.id,
              status: failure ? ('failed' as const) : ('pending' as const),
            },
          ]
        : [],
    ),
);
