import type { TaskCode, TaskItem } from '../types/api';
import { toggleItem } from './arrays';

export const TASK_CATEGORIES: Record<TaskCode, TaskItem['category']> = {
  bathing: 'ADL',
  grooming: 'ADL',
  oral_care: 'ADL',
  dressing: 'ADL',
  toileting: 'ADL',
  continence_care: 'ADL',
  transferring: 'ADL',
  repositioning: 'ADL',
  walking: 'ADL',
  eating: 'ADL',
  skin_care: 'ADL',
  range_of_motion: 'ADL',
  meal_preparation: 'IADL',
  medication_reminder: 'IADL',
  housekeeping: 'IADL',
  laundry: 'IADL',
  bed_making: 'IADL',
  shopping: 'IADL',
  escort: 'IADL',
  money_management: 'IADL',
  phone_use: 'IADL',
  companionship: 'IADL',
  supervision: 'IADL',
};

export const TASK_CODES = Object.keys(TASK_CATEGORIES) as TaskCode[];

/** Returns `selectedCodes` with `toggledCode` added or removed, in checklist order. */
export function toggleTaskCode(
  selectedCodes: readonly TaskCode[],
  toggledCode: TaskCode,
): TaskCode[] {
  const codes = toggleItem(selectedCodes, toggledCode);
  return TASK_CODES.filter(code => codes.includes(code));
}
