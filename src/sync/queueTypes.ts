import type { RequestScope } from '../api/apiClient';
import type { Failure } from '../api/errors';
import type { OperationIdentity, QueuePosition } from '../domain/operations';
import type { ReadonlyObservable } from '../services/emitter';
import type { FileStore } from '../services/types';

/** An entry with a `failure` is `failed`: it is kept, and sent again only by `retryGroup`. */
export interface PersistentQueueEntry<Content> {
  operation: Content & QueuePosition;
  failure: Failure | null;
}

/** The entries of each group, in sequence order. */
export type EntryGroups<Content> = Record<
  string,
  PersistentQueueEntry<Content>[]
>;

export interface QueueHandlers<Content> {
  /** Operations with the same group key are sent in sequence. Groups do not block each other. */
  getGroupKey(operation: Content & QueuePosition): string;
  /** Sends one attempt and returns the reply. */
  sendOperation(
    scope: RequestScope,
    operation: Content & QueuePosition,
  ): Promise<unknown>;
  /** Stores the reply. The operation is removed only after it resolves. */
  handleAcceptance(
    operation: Content & QueuePosition,
    reply: unknown,
  ): Promise<void>;
  /** The same, for an operation that the server stored instead of applying. */
  handleRefusal?(
    operation: Content & QueuePosition,
    failure: Failure,
  ): Promise<void>;
  /** Runs after the operation has left the queue. */
  handleRemoval?(operation: Content & QueuePosition): Promise<void>;
}

export interface PersistentQueue<Content extends OperationIdentity> {
  groups: ReadonlyObservable<EntryGroups<Content>>;
  /** Loads the operations of `uid`, and returns the number of unreadable ones. */
  openQueue(files: FileStore, path: string, uid: string): Promise<number>;
  /** Stops sending. The operations stay on disk. */
  closeQueue(): void;
  /** Resolves once the operation is on disk, and starts sending it. */
  enqueueOperation(content: Content): Promise<void>;
  /** Sends every group now, ignoring backoff. Resolves when each is empty or has met a transient failure. */
  sendPendingOperations(): Promise<void>;
  /** Sends the group's failed operations again, in sequence. */
  retryGroup(groupKey: string): Promise<void>;
  /** Removes the operation `id` without sending it, if it is failed. */
  discardFailedOperation(id: string): Promise<void>;
  getPendingCount(): number;
}
