import { createSerialExecutor } from '../domain/async';
import type { FileStore } from '../services/types';

export interface RecordDirectory<Value> {
  /** The records that were on disk when the directory was opened. */
  initialRecords: Record<string, Value>;
  /** How many records have no readable file. Their files stay on disk. */
  unreadableCount: number;
  writeRecord(name: string, value: Value): Promise<void>;
  deleteRecord(name: string): Promise<void>;
}

/**
 * Opens a directory of JSON records, one small file each, named `<name>.<generation>`.
 *
 * File writes are not atomic, so a write creates the next generation before it deletes the earlier ones,
 * and loading takes the newest generation that decrypts. `name` must be a valid file name.
 */
export async function openRecordDirectory<Value>(
  files: FileStore,
  directory: string,
): Promise<RecordDirectory<Value>> {
  const generationsByName = groupGenerations(
    await files.listDirectory(directory),
  );
  const runSerially = createSerialExecutor();
  const buildPath = (name: string, generation: number) =>
    `${directory}/${name}.${generation}`;

  async function readNewestGeneration(
    name: string,
    generations: number[],
  ): Promise<[string, Value][]> {
    for (const generation of [...generations].reverse()) {
      try {
        return [
          [name, JSON.parse(await files.readFile(buildPath(name, generation)))],
        ];
      } catch {
        // An interrupted write left this generation incomplete; the previous one is the saved record.
      }
    }
    return [];
  }

  /** Deletes in ascending order, so that an interruption cannot bring back an older value. */
  async function deleteGenerations(
    name: string,
    generations: number[],
  ): Promise<void> {
    for (const generation of generations) {
      await files.deletePath(buildPath(name, generation));
    }
  }

  async function writeNextGeneration(
    name: string,
    value: Value,
  ): Promise<void> {
    const earlierGenerations = generationsByName.get(name) ?? [];
    const generation = (earlierGenerations.at(-1) ?? 0) + 1;
    generationsByName.set(name, [...earlierGenerations, generation]);
    await files.writeFile(buildPath(name, generation), JSON.stringify(value));
    await deleteGenerations(name, earlierGenerations);
    generationsByName.set(name, [generation]);
  }

  const entries = (
    await Promise.all(
      [...generationsByName].map(([name, generations]) =>
        readNewestGeneration(name, generations),
      ),
    )
  ).flat();

  return {
    initialRecords: Object.fromEntries(entries),
    unreadableCount: generationsByName.size - entries.length,
    writeRecord: (name, value) =>
      runSerially(() => writeNextGeneration(name, value)),
    deleteRecord: name =>
      runSerially(async () => {
        await deleteGenerations(name, generationsByName.get(name) ?? []);
        generationsByName.delete(name);
      }),
  };
}

/** Returns each record's generations in ascending order. */
function groupGenerations(fileNames: string[]): Map<string, number[]> {
  const generationsByName = new Map<string, number[]>();
  for (const fileName of fileNames) {
    const [, name, generation] = /^(.+)\.(\d+)$/.exec(fileName) ?? [];
    if (name) {
      const generations = [
        ...(generationsByName.get(name) ?? []),
        Number(generation),
      ];
      generationsByName.set(
        name,
        generations.sort((left, right) => left - right),
      );
    }
  }
  return generationsByName;
}
