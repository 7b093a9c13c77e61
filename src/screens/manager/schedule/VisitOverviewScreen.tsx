import { Screen } from '../../../components/Screen';

export function VisitOverviewScreen() {
  return <Screen title="VisitOverviewScreen">{null}</Screen>;
}
