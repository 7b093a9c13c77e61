import { TaskFormScreen } from '../../screens/common/tasks/TaskFormScreen';
import { TaskListScreen } from '../../screens/common/tasks/TaskListScreen';
import type { FeatureScreens } from '../types';

export const taskScreens: FeatureScreens = {
  manager: { TaskList: TaskListScreen, TaskForm: TaskFormScreen },
};
