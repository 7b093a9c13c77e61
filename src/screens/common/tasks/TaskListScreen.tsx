import { Screen } from '../../../components/Screen';

export function TaskListScreen() {
  return <Screen title="TaskListScreen">{null}</Screen>;
}
