import { Screen } from '../../../components/Screen';

export function BulkVisitChangeScreen() {
  return <Screen title="BulkVisitChangeScreen">{null}</Screen>;
}
