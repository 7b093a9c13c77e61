import { Screen } from '../../../components/Screen';

export function MyTasksScreen() {
  return <Screen title="MyTasksScreen">{null}</Screen>;
}
