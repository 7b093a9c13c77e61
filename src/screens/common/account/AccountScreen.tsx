import { Screen } from '../../../components/Screen';

export function AccountScreen() {
  return <Screen title="AccountScreen">{null}</Screen>;
}
