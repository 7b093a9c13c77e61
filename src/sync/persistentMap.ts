import { createObservable, type ReadonlyObservable } from '../services/emitter';
import type { FileStore } from '../services/types';
import { openRecordDirectory, type RecordDirectory } from './recordDirectory';

/** An observable view of one record directory at a time. A change is on disk before it is observed. */
export interface PersistentMap<Value> extends ReadonlyObservable<
  Record<string, Value>
> {
  /** Loads `path`, and returns the number of unreadable records. */
  openDirectory(files: FileStore, path: string): Promise<number>;
  /** Empties the view and keeps the files. */
  closeDirectory(): void;
  /** Empties the view and deletes the files. */
  deleteDirectory(): Promise<void>;
  setRecord(name: string, value: Value): Promise<void>;
  deleteRecord(name: string): Promise<void>;
}

export function createPersistentMap<Value>(): PersistentMap<Value> {
  const records = createObservable<Record<string, Value>>({});
  let currentDirectory: RecordDirectory<Value> | null = null;

  function requireDirectory(): RecordDirectory<Value> {
    if (!currentDirectory) {
      throw new Error('PersistentMap has no open directory');
    }
    return currentDirectory;
  }

  function closeDirectory(): void {
    currentDirectory = null;
    records.setValue({});
  }

  return {
    getValue: records.getValue,
    subscribe: records.subscribe,
    closeDirectory,

    async openDirectory(files, path) {
      const directory = await openRecordDirectory<Value>(files, path);
      currentDirectory = directory;
      records.setValue(directory.initialRecords);
      return directory.unreadableCount;
    },

    async deleteDirectory() {
      const directory = currentDirectory;
      closeDirectory();
      await directory?.deleteDirectory();
    },

    async setRecord(name, value) {
      const directory = requireDirectory();
      await directory.writeRecord(name, value);
      if (directory === currentDirectory) {
        records.setValue({ ...records.getValue(), [name]: value });
      }
    },

    async deleteRecord(name) {
      const directory = requireDirectory();
      await directory.deleteRecord(name);
      if (directory === currentDirectory) {
        const remainingRecords = { ...records.getValue() };
        delete remainingRecords[name];
        records.setValue(remainingRecords);
      }
    },
  };
}
