import { Screen } from '../../../components/Screen';

export function StateExportScreen() {
  return <Screen title="StateExportScreen">{null}</Screen>;
}
