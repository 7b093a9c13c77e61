export type TaskFilter = 'open' | 'overdue' | 'done';

export type TaskRouteParams = {
  TaskList: { filter: TaskFilter } | undefined;
  TaskDetail: { taskId: string };
  TaskForm: { visitId: string } | undefined;
  EditTask: { taskId: string };
};
