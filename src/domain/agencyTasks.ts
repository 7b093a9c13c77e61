import type { AgencyTask } from '../types/api';

export function isTaskOverdue(task: AgencyTask, nowMs: number): boolean {
  return task.status === 'open' && Date.parse(task.dueAt) < nowMs;
}
