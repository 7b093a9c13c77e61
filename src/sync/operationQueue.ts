import type { ApiClient } from '../api/apiClient';
import {
  convertToFailure,
  createLocalError,
  type Failure,
  isTransientFailure,
} from '../api/errors';
import { readJson } from '../api/transport';
import {
  getGroupKey,
  getOperationRoute,
  type Operation,
  type OperationContent,
  type OperationIdentity,
} from '../domain/operations';
import { createObservable, type ReadonlyObservable } from '../services/emitter';
import type { Clock, FileStore } from '../services/types';
import { getRetryDelayMs } from './backoff';
import { openRecordDirectory, type RecordDirectory } from './recordDirectory';

/** An operation with a `failure` is `failed`: it is kept, and sent again only by `retryOperation`. */
export interface QueueEntry {
  operation: Operation;
  failure: Failure | null;
}

/** The entries of each group (see `getGroupKey`), in sequence order. */
export type QueueGroups = Record<string, QueueEntry[]>;

/** Each handler stores the server's answer. The operation is removed only after it resolves. */
export interface ReplyHandlers {
  handleAcceptance(operation: Operation, reply: unknown): Promise<void>;
  handleRefusal(operation: Operation, failure: Failure): Promise<void>;
}

export interface OperationQueue {
  groups: ReadonlyObservable<QueueGroups>;
  /** Loads the operations of `uid`, and returns the number of unreadable ones. */
  openQueue(files: FileStore, path: string, uid: string): Promise<number>;
  /** Stops sending. The operations stay on disk. */
  closeQueue(): void;
  /** Resolves once the operation is on disk, and starts sending it. */
  enqueueOperation(
    operation: OperationContent & OperationIdentity,
  ): Promise<void>;
  /** Sends every group now, ignoring backoff. Resolves when each is empty or has met a transient failure. */
  sendPendingOperations(): Promise<void>;
  retryOperation(operation: Operation): Promise<void>;
  getPendingCount(): number;
}

interface OpenQueue {
  uid: string;
  directory: RecordDirectory<QueueEntry>;
  lastSequence: number;
  activeSends: Map<string, Promise<void>>;
  retries: Map<
    string,
    { attemptCount: number; timer: ReturnType<typeof setTimeout> }
  >;
}

export function listQueueEntries(groups: QueueGroups): QueueEntry[] {
  return Object.values(groups).flat();
}

function compareBySequence(left: QueueEntry, right: QueueEntry): number {
  return left.operation.sequence - right.operation.sequence;
}

export function createOperationQueue(
  api: ApiClient,
  clock: Clock,
  handlers: ReplyHandlers,
): OperationQueue {
  const groups = createObservable<QueueGroups>({});
  let currentQueue: OpenQueue | null = null;

  function requireQueue(): OpenQueue {
    if (!currentQueue) {
      throw createLocalError('session_ended', 'The operation queue is closed');
    }
    return currentQueue;
  }

  /** Replaces the entry of `operation` in memory, or removes it if `entry` is null. */
  function replaceEntry(
    queue: OpenQueue,
    operation: Operation,
    entry: QueueEntry | null,
  ): void {
    if (queue !== currentQueue) {
      return;
    }
    const groupKey = getGroupKey(operation);
    const { [groupKey]: group = [], ...otherGroups } = groups.getValue();
    const otherEntries = group.filter(
      other => other.operation.id !== operation.id,
    );
    const entries = entry
      ? [...otherEntries, entry].sort(compareBySequence)
      : otherEntries;
    groups.setValue(
      entries.length > 0
        ? { ...otherGroups, [groupKey]: entries }
        : otherGroups,
    );
  }

  async function saveEntry(queue: OpenQueue, entry: QueueEntry): Promise<void> {
    await queue.directory.writeRecord(entry.operation.id, entry);
    replaceEntry(queue, entry.operation, entry);
  }

  /** Returns the server's final answer, and rejects after a transient failure. */
  async function fetchAnswer(
    queue: OpenQueue,
    operation: Operation,
  ): Promise<{ reply?: unknown; failure?: Failure }> {
    const scope = {
      uid: queue.uid,
      orgId: operation.orgId,
      idempotencyKey: operation.id,
    };
    const request = {
      ...getOperationRoute(operation),
      body: JSON.stringify(operation.body),
    };
    try {
      return { reply: await api.sendRequest(scope, request, readJson) };
    } catch (error) {
      const failure = convertToFailure(error);
      if (isTransientFailure(failure)) {
        throw error;
      }
      return { failure };
    }
  }

  async function sendOperation(
    queue: OpenQueue,
    operation: Operation,
  ): Promise<void> {
    const { reply, failure } = await fetchAnswer(queue, operation);
    if (queue !== currentQueue) {
      return;
    }
    if (failure && !failure.details?.isStored) {
      await saveEntry(queue, { operation, failure });
      return;
    }
    await (failure
      ? handlers.handleRefusal(operation, failure)
      : handlers.handleAcceptance(operation, reply));
    await queue.directory.deleteRecord(operation.id);
    replaceEntry(queue, operation, null);
  }

  function findNextOperation(
    queue: OpenQueue,
    groupKey: string,
  ): Operation | undefined {
    return queue === currentQueue
      ? groups.getValue()[groupKey]?.find(entry => !entry.failure)?.operation
      : undefined;
  }

  async function drainGroup(
    queue: OpenQueue,
    groupKey: string,
    firstOperation: Operation,
  ): Promise<void> {
    try {
      let operation: Operation | undefined = firstOperation;
      while (operation) {
        await sendOperation(queue, operation);
        queue.retries.delete(groupKey);
        operation = findNextOperation(queue, groupKey);
      }
    } catch {
      scheduleRetry(queue, groupKey);
    } finally {
      queue.activeSends.delete(groupKey);
    }
  }

  function scheduleRetry(queue: OpenQueue, groupKey: string): void {
    if (queue === currentQueue) {
      const attemptCount = (queue.retries.get(groupKey)?.attemptCount ?? 0) + 1;
      const timer = setTimeout(
        () => sendGroup(queue, groupKey),
        getRetryDelayMs(attemptCount),
      );
      queue.retries.set(groupKey, { attemptCount, timer });
    }
  }

  /** Starts sending the group unless that is under way, and waits for it. Never rejects. */
  async function sendGroup(queue: OpenQueue, groupKey: string): Promise<void> {
    const operation = findNextOperation(queue, groupKey);
    if (operation && !queue.activeSends.has(groupKey)) {
      clearTimeout(queue.retries.get(groupKey)?.timer);
      queue.activeSends.set(groupKey, drainGroup(queue, groupKey, operation));
    }
    await queue.activeSends.get(groupKey);
  }

  function closeQueue(): void {
    currentQueue?.retries.forEach(({ timer }) => clearTimeout(timer));
    currentQueue = null;
    groups.setValue({});
  }

  return {
    groups,
    closeQueue,

    async openQueue(files, path, uid) {
      closeQueue();
      const directory = await openRecordDirectory<QueueEntry>(files, path);
      const entries = Object.values(directory.initialRecords).sort(
        compareBySequence,
      );
      const loadedGroups: QueueGroups = {};
      for (const entry of entries) {
        (loadedGroups[getGroupKey(entry.operation)] ??= []).push(entry);
      }
      const lastSequence = entries.at(-1)?.operation.sequence ?? 0;
      currentQueue = {
        uid,
        directory,
        lastSequence,
        activeSends: new Map(),
        retries: new Map(),
      };
      groups.setValue(loadedGroups);
      return directory.unreadableCount;
    },

    async enqueueOperation(content) {
      const queue = requireQueue();
      queue.lastSequence += 1;
      const operation = {
        ...content,
        sequence: queue.lastSequence,
        createdAtMs: clock.getTimeMs(),
      };
      await saveEntry(queue, { operation, failure: null });
      sendGroup(queue, getGroupKey(operation));
    },

    async sendPendingOperations() {
      const queue = currentQueue;
      if (queue) {
        await Promise.all(
          Object.keys(groups.getValue()).map(groupKey =>
            sendGroup(queue, groupKey),
          ),
        );
      }
    },

    async retryOperation(operation) {
      const queue = requireQueue();
      await saveEntry(queue, { operation, failure: null });
      await sendGroup(queue, getGroupKey(operation));
    },

    getPendingCount: () =>
      listQueueEntries(groups.getValue()).filter(entry => !entry.failure)
        .length,
  };
}
