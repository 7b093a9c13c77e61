import { Screen } from '../../../components/Screen';

export function QaQueueScreen() {
  return <Screen title="QaQueueScreen">{null}</Screen>;
}
