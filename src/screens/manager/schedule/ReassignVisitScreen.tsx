import { Screen } from '../../../components/Screen';

export function ReassignVisitScreen() {
  return <Screen title="ReassignVisitScreen">{null}</Screen>;
}
