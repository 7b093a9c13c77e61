import type { ApiClient } from '../api/apiClient';
import { ignoreStorageFailure } from '../api/errors';
import { readJson } from '../api/transport';
import { addRefusedOperation, type SyncConflict } from '../domain/conflicts';
import {
  getGroupKey,
  getOperationRoute,
  isSupersededBy,
  isVisitOperation,
  type Operation,
  type OperationContent,
  type OperationIdentity,
} from '../domain/operations';
import { createEmitter, type Emitter } from '../services/emitter';
import type { AgencyTask, Schemas } from '../types/api';
import type { AgendaCache } from './agendaCache';
import type { PersistentMap } from './persistentMap';
import { createPersistentQueue, type QueueServices } from './persistentQueue';
import type {
  EntryGroups,
  PersistentQueue,
  PersistentQueueEntry,
} from './queueTypes';

type Content = OperationContent & OperationIdentity;
type VisitReply = Schemas['OperationResponse'];

interface OperationQueue extends PersistentQueue<Content> {
  /** Emits each operation that the server has applied. */
  acceptances: Emitter<Operation>;
}

export type QueueEntry = PersistentQueueEntry<Content>;
export type QueueGroups = EntryGroups<Content>;

/** The queue stores the server's answer to an operation in `cache`, and a refusal in `conflicts` too. */
export function createOperationQueue(
  services: QueueServices,
  api: ApiClient,
  cache: AgendaCache,
  conflicts: PersistentMap<SyncConflict>,
): OperationQueue {
  const acceptances = createEmitter<Operation>();
  const queue = createPersistentQueue<Content>(services, {
    getGroupKey,

    sendOperation: (scope, operation) =>
      api.sendRequest(
        scope,
        {
          ...getOperationRoute(operation),
          body: JSON.stringify(operation.body),
        },
        readJson,
      ),

    async handleAcceptance(operation, reply) {
      if (isVisitOperation(operation)) {
        await cache.storeVisitReply(reply as VisitReply);
      } else if (operation.kind === 'task_completion') {
        await cache.storeTaskReply(reply as AgencyTask);
      }
      await discardSupersededFailures(operation);
      acceptances.emit(operation);
    },

    async handleRefusal(operation, failure) {
      if (!isVisitOperation(operation)) {
        return;
      }
      const { orgId, visitId } = operation;
      const conflict = addRefusedOperation(
        conflicts.getValue()[visitId],
        operation,
        failure.code,
      );
      await conflicts.setRecord(visitId, conflict).catch(ignoreStorageFailure);

      const visit = failure.details?.visit as VisitReply | undefined;
      if (
        visit &&
        visit.caregiverUid === api.getCurrentScope().uid &&
        visit.status !== 'cancelled'
      ) {
        await cache.storeVisitReply(visit);
      } else {
        await cache.removeVisit(orgId, visitId);
      }
    },
  });

  /** A manual retry of such a failed operation would undo `acceptedOperation`. */
  async function discardSupersededFailures(
    acceptedOperation: Operation,
  ): Promise<void> {
    const entries = queue.groups.getValue()[getGroupKey(acceptedOperation)];
    for (const { operation } of entries ?? []) {
      if (isSupersededBy(operation, acceptedOperation)) {
        await queue.discardFailedOperation(operation.id);
      }
    }
  }

  return { ...queue, acceptances };
}
