import { Screen } from '../../../components/Screen';

export function SyncStatusScreen() {
  return <Screen title="SyncStatusScreen">{null}</Screen>;
}
