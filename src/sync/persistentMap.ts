import { createSerialExecutor } from '../domain/async';
import { createObservable, type ReadonlyObservable } from '../services/emitter';
import type { FileStore } from '../services/types';
import { openRecordDirectory, type RecordDirectory } from './recordDirectory';

/**
 * An observable view of one record directory at a time.
 *
 * A change is observed at once, and its promise resolves when it is on disk. If the write fails, the promise
 * rejects, the change stays in memory, and the next change tries the write again.
 */
export interface PersistentMap<Value> extends ReadonlyObservable<
  Record<string, Value>
> {
  /** Loads `path`, and returns the number of unreadable records. */
  openDirectory(files: FileStore, path: string): Promise<number>;
  /** Empties the view and keeps the files. Resolves after the pending writes. */
  closeDirectory(): Promise<void>;
  /** Sets each record of `changes`, and deletes those whose value is undefined. */
  updateRecords(changes: Record<string, Value | undefined>): Promise<void>;
  setRecord(name: string, value: Value): Promise<void>;
  deleteRecord(name: string): Promise<void>;
}

interface OpenMap<Value> {
  directory: RecordDirectory<Value>;
  unsavedChanges: Map<string, Value | undefined>;
}

async function saveChanges<Value>({
  directory,
  unsavedChanges,
}: OpenMap<Value>): Promise<void> {
  const errors: unknown[] = [];
  for (const [name, value] of [...unsavedChanges]) {
    try {
      await (value === undefined
        ? directory.deleteRecord(name)
        : directory.writeRecord(name, value));
      if (unsavedChanges.get(name) === value) {
        unsavedChanges.delete(name);
      }
    } catch (error) {
      // A failed write must not prevent the deletions after it.
      errors.push(error);
    }
  }
  if (errors.length > 0) {
    throw errors[0];
  }
}

export function createPersistentMap<Value>(): PersistentMap<Value> {
  const records = createObservable<Record<string, Value>>({});
  const runSerially = createSerialExecutor();
  let currentMap: OpenMap<Value> | null = null;

  async function updateRecords(
    changes: Record<string, Value | undefined>,
  ): Promise<void> {
    const openMap = currentMap;
    if (!openMap) {
      throw new Error('PersistentMap has no open directory');
    }
    const nextRecords = { ...records.getValue() };
    for (const [name, value] of Object.entries(changes)) {
      openMap.unsavedChanges.set(name, value);
      if (value === undefined) {
        delete nextRecords[name];
      } else {
        nextRecords[name] = value;
      }
    }
    if (Object.keys(changes).length > 0) {
      records.setValue(nextRecords);
    }
    await runSerially(() => saveChanges(openMap));
  }

  return {
    getValue: records.getValue,
    subscribe: records.subscribe,
    updateRecords,
    setRecord: (name, value) => updateRecords({ [name]: value }),
    deleteRecord: name => updateRecords({ [name]: undefined }),

    openDirectory: (files, path) =>
      runSerially(async () => {
        const directory = await openRecordDirectory<Value>(files, path);
        currentMap = { directory, unsavedChanges: new Map() };
        records.setValue(directory.initialRecords);
        return directory.unreadableCount;
      }),

    closeDirectory() {
      currentMap = null;
      records.setValue({});
      return runSerially(async () => undefined);
    },
  };
}
