import { Screen } from '../../../components/Screen';

export function ReferralFormScreen() {
  return <Screen title="ReferralFormScreen">{null}</Screen>;
}
