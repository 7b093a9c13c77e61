import type { SessionStore } from '../api/sessionStore';
import { addRefusedOperation, type SyncConflict } from '../domain/conflicts';
import { isVisitOperation } from '../domain/operations';
import type { AgencyTask, Schemas } from '../types/api';
import type { AgendaCache } from './agendaCache';
import type { ReplyHandlers } from './operationQueue';
import type { PersistentMap } from './persistentMap';

type VisitReply = Schemas['OperationResponse'];

/** Stores the server's answer to an operation in the cache, and a refusal as a conflict too. */
export function createReplyHandlers(
  cache: AgendaCache,
  conflicts: PersistentMap<SyncConflict>,
  session: SessionStore,
): ReplyHandlers {
  return {
    async handleAcceptance(operation, reply) {
      if (isVisitOperation(operation)) {
        await cache.storeVisitReply(reply as VisitReply);
      } else if (operation.kind === 'task_completion') {
        await cache.storeTaskReply(reply as AgencyTask);
      }
    },

    async handleRefusal(operation, failure) {
      if (!isVisitOperation(operation)) {
        return;
      }
      const { orgId, visitId } = operation;
      await conflicts.setRecord(
        visitId,
        addRefusedOperation(
          conflicts.getValue()[visitId],
          operation,
          failure.code,
        ),
      );

      const visit = failure.details?.visit as VisitReply | undefined;
      if (
        visit &&
        visit.caregiverUid === session.getValue()?.user.uid &&
        visit.status !== 'cancelled'
      ) {
        await cache.storeVisitReply(visit);
      } else {
        await cache.removeVisit(orgId, visitId);
      }
    },
  };
}
