import { Screen } from '../../../components/Screen';

export function ReferralListScreen() {
  return <Screen title="ReferralListScreen">{null}</Screen>;
}
