export type TaskRouteParams = {
  TaskList: { filter: 'open' | 'overdue' | 'done' } | undefined;
  TaskForm: { visitId: string } | undefined;
};
