import type { Note, Schemas, TaskItem } from '../types/api';
import type { ClinicalRecord } from './clinicalRecords';

type ChartContent = Schemas['ChartContent'];

/** `previous` is undefined for an item that was added. */
export interface Change<Item> {
  previous: Item | undefined;
  current: Item;
}

export interface ChartChanges {
  tasks: Change<TaskItem>[];
  clinicalRecords: Change<ClinicalRecord>[];
  notes: Change<Note>[];
}

function findChanges<Item>(
  previousItems: Item[],
  currentItems: Item[],
  keyField: keyof Item,
  comparedFields: (keyof Item)[],
): Change<Item>[] {
  return currentItems
    .map(current => ({
      previous: previousItems.find(
        item => item[keyField] === current[keyField],
      ),
      current,
    }))
    .filter(
      ({ previous, current }) =>
        !previous ||
        comparedFields.some(field => previous[field] !== current[field]),
    );
}

/** Returns what was added or edited between two submissions. Nothing is ever removed from a chart. */
export function compareCharts(
  previous: ChartContent,
  current: ChartContent,
): ChartChanges {
  return {
    tasks: findChanges(previous.tasks, current.tasks, 'code', [
      'result',
      'note',
    ]),
    clinicalRecords: findChanges<ClinicalRecord>(
      [...previous.diagnoses, ...previous.medications],
      [...current.diagnoses, ...current.medications],
      'id',
      ['version'],
    ),
    notes: findChanges(previous.notes, current.notes, 'id', [
      'isEnteredInError',
    ]),
  };
}
