import { Screen } from '../../../components/Screen';

export function HoursScreen() {
  return <Screen title="HoursScreen">{null}</Screen>;
}
