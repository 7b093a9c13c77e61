import type { AgencyTask, Schemas } from '../types/api';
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

/** Returns the edited fields only, so that saving does not undo another manager's edit of the others. */
export function buildTaskChanges(
  initialValues: TaskFormValues,
  values: TaskFormValues,
  timeZone: string,
): Schemas['UpdateAgencyTaskRequest'] {
  const initialRequest: Record<string, unknown> = buildTaskRequest(
    initialValues,
    timeZone,
  );
  return Object.fromEntries(
    Object.entries(buildTaskRequest(values, timeZone)).filter(
      ([field, value]) => value !== initialRequest[field],
    ),
  );
}
