import { Screen } from '../../../components/Screen';

export function MyScheduleScreen() {
  return <Screen title="MyScheduleScreen">{null}</Screen>;
}
