import { Screen } from '../../../components/Screen';

export function VisitVerificationScreen() {
  return <Screen title="VisitVerificationScreen">{null}</Screen>;
}
