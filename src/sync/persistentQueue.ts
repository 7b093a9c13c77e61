import {
  convertToFailure,
  createLocalError,
  type Failure,
  ignoreStorageFailure,
  isTransientFailure,
} from '../api/errors';
import type { OperationIdentity, QueuePosition } from '../domain/operations';
import { createObservable } from '../services/emitter';
import type { AppServices } from '../services/types';
import { getRetryDelayMs } from './backoff';
import type {
  EntryGroups,
  PersistentQueue,
  PersistentQueueEntry,
  QueueHandlers,
} from './queueTypes';
import { openRecordDirectory, type RecordDirectory } from './recordDirectory';

export type QueueServices = Pick<AppServices, 'clock' | 'crashReporter'>;

interface OpenQueue<Content> {
  uid: string;
  directory: RecordDirectory<PersistentQueueEntry<Content>>;
  lastSequence: number;
  activeSends: Map<string, Promise<void>>;
  retries: Map<
    string,
    { attemptCount: number; timer: ReturnType<typeof setTimeout> }
  >;
}

export function listQueueEntries<Entry>(
  groups: Record<string, Entry[]>,
): Entry[] {
  return Object.values(groups).flat();
}

function compareBySequence(
  left: { operation: QueuePosition },
  right: { operation: QueuePosition },
): number {
  return left.operation.sequence - right.operation.sequence;
}

/** Returns a queue that keeps each operation on disk until the server has answered it. */
export function createPersistentQueue<Content extends OperationIdentity>(
  { clock, crashReporter }: QueueServices,
  handlers: QueueHandlers<Content>,
): PersistentQueue<Content> {
  type Queue = OpenQueue<Content>;
  type Entry = PersistentQueueEntry<Content>;
  type Operation = Entry['operation'];

  const groups = createObservable<EntryGroups<Content>>({});
  let currentQueue: Queue | null = null;

  function requireQueue(): Queue {
    if (!currentQueue) {
      throw createLocalError('session_ended', 'The queue is closed');
    }
    return currentQueue;
  }

  /** Replaces the entry of `operation` in memory, or removes it if `entry` is null. */
  function replaceEntry(
    queue: Queue,
    operation: Operation,
    entry: Entry | null,
  ): void {
    if (queue !== currentQueue) {
      return;
    }
    const groupKey = handlers.getGroupKey(operation);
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

  /** The operation is on disk already, so a failed write loses only the change of `failure`. */
  async function updateFailure(queue: Queue, entry: Entry): Promise<void> {
    replaceEntry(queue, entry.operation, entry);
    await queue.directory
      .writeRecord(entry.operation.id, entry)
      .catch(ignoreStorageFailure);
  }

  async function removeOperation(
    queue: Queue,
    operation: Operation,
  ): Promise<void> {
    await queue.directory.deleteRecord(operation.id);
    replaceEntry(queue, operation, null);
    await handlers.handleRemoval?.(operation);
  }

  /** Returns the server's final answer, and rejects after a transient failure. */
  async function fetchAnswer(
    { uid }: Queue,
    operation: Operation,
  ): Promise<{ reply?: unknown; failure?: Failure }> {
    const scope = { uid, orgId: operation.orgId, idempotencyKey: operation.id };
    try {
      return { reply: await handlers.sendOperation(scope, operation) };
    } catch (error) {
      const failure = convertToFailure(error);
      if (isTransientFailure(failure)) {
        throw error;
      }
      return { failure };
    }
  }

  async function processOperation(
    queue: Queue,
    operation: Operation,
  ): Promise<void> {
    const { reply, failure } = await fetchAnswer(queue, operation);
    if (queue !== currentQueue) {
      return;
    }
    if (failure && !failure.details?.isStored) {
      await updateFailure(queue, { operation, failure });
      return;
    }
    await (failure
      ? handlers.handleRefusal?.(operation, failure)
      : handlers.handleAcceptance(operation, reply));
    await removeOperation(queue, operation);
  }

  function findNextOperation(
    queue: Queue,
    groupKey: string,
  ): Operation | undefined {
    return queue === currentQueue
      ? groups.getValue()[groupKey]?.find(entry => !entry.failure)?.operation
      : undefined;
  }

  async function drainGroup(
    queue: Queue,
    groupKey: string,
    firstOperation: Operation,
  ): Promise<void> {
    try {
      let operation: Operation | undefined = firstOperation;
      while (operation) {
        await processOperation(queue, operation);
        queue.retries.delete(groupKey);
        operation = findNextOperation(queue, groupKey);
      }
    } catch (error) {
      if (convertToFailure(error).code === 'unknown') {
        crashReporter.reportError(error);
      }
      scheduleRetry(queue, groupKey);
    } finally {
      queue.activeSends.delete(groupKey);
    }
  }

  function scheduleRetry(queue: Queue, groupKey: string): void {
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
  async function sendGroup(queue: Queue, groupKey: string): Promise<void> {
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
      const directory = await openRecordDirectory<Entry>(files, path);
      const entries = Object.values(directory.initialRecords).sort(
        compareBySequence,
      );
      const loadedGroups: EntryGroups<Content> = {};
      for (const entry of entries) {
        (loadedGroups[handlers.getGroupKey(entry.operation)] ??= []).push(
          entry,
        );
      }
      currentQueue = {
        uid,
        directory,
        lastSequence: entries.at(-1)?.operation.sequence ?? 0,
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
      const entry = { operation, failure: null };
      await queue.directory.writeRecord(operation.id, entry);
      replaceEntry(queue, operation, entry);
      sendGroup(queue, handlers.getGroupKey(operation));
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

    async retryGroup(groupKey) {
      const queue = requireQueue();
      await Promise.all(
        (groups.getValue()[groupKey] ?? [])
          .filter(entry => entry.failure)
          .map(entry => updateFailure(queue, { ...entry, failure: null })),
      );
      await sendGroup(queue, groupKey);
    },

    async discardFailedOperation(id) {
      const entry = listQueueEntries(groups.getValue()).find(
        ({ operation }) => operation.id === id,
      );
      if (entry?.failure) {
        await removeOperation(requireQueue(), entry.operation);
      }
    },

    getPendingCount: () =>
      listQueueEntries(groups.getValue()).filter(entry => !entry.failure)
        .length,
  };
}
