import type { AgencyTask, Schemas } from '../types/api';
import { pickChangedValues } from './changedValues';
import { combineDateAndTime, getLocalDate, getLocalTime } from './time';

export interface TaskFormValues {
  title: string;
  assigneeUid: string;
  assigneeName: string;
  dueDate: string;
  dueTime: string;
  /** Empty for a task without a visit. */
  visitId: string;
}

export function buildTaskFormValues(
  task: AgencyTask,
  timeZone: string,
): TaskFormValues {
  return {
    title: task.title,
    assigneeUid: task.assigneeUid,
    assigneeName: task.assigneeName,
    dueDate: getLocalDate(task.dueAt, timeZone),
    dueTime: getLocalTime(task.dueAt, timeZone),
    visitId: task.visitId ?? '',
  };
}

export function buildTaskRequest(
  values: TaskFormValues,
  timeZone: string,
): Schemas['CreateAgencyTaskRequest'] {
  return {
    title: values.title.trim(),
    assigneeUid: values.assigneeUid,
    dueAt: combineDateAndTime(values.dueDate, values.dueTime, timeZone),
    visitId: values.visitId || null,
  };
}

export function buildTaskChanges(
  initialValues: TaskFormValues,
  values: TaskFormValues,
  timeZone: string,
): Schemas['UpdateAgencyTaskRequest'] {
  return pickChangedValues(
    buildTaskRequest(initialValues, timeZone),
    buildTaskRequest(values, timeZone),
  );
}
