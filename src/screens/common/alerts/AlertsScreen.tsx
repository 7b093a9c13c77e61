import { Screen } from '../../../components/Screen';

export function AlertsScreen() {
  return <Screen title="AlertsScreen">{null}</Screen>;
}
