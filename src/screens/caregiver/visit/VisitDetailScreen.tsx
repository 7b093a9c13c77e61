import { Screen } from '../../../components/Screen';

export function VisitDetailScreen() {
  return <Screen title="VisitDetailScreen">{null}</Screen>;
}
