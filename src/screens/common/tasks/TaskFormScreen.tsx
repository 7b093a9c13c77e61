import { Screen } from '../../../components/Screen';

export function TaskFormScreen() {
  return <Screen title="TaskFormScreen">{null}</Screen>;
}
