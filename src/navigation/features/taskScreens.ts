import { EditTaskScreen } from '../../screens/common/tasks/EditTaskScreen';
import { TaskDetailScreen } from '../../screens/common/tasks/TaskDetailScreen';
import { TaskFormScreen } from '../../screens/common/tasks/TaskFormScreen';
import { TaskListScreen } from '../../screens/common/tasks/TaskListScreen';
import type { FeatureScreens } from '../types';

export const taskScreens: FeatureScreens = {
  manager: {
    TaskList: TaskListScreen,
    TaskDetail: TaskDetailScreen,
    TaskForm: TaskFormScreen,
    EditTask: EditTaskScreen,
  },
};
