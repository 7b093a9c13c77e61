import { Screen } from '../../../components/Screen';

export function ReferralDetailScreen() {
  return <Screen title="ReferralDetailScreen">{null}</Screen>;
}
