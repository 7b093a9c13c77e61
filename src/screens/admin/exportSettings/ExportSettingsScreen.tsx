import { Screen } from '../../../components/Screen';

export function ExportSettingsScreen() {
  return <Screen title="ExportSettingsScreen">{null}</Screen>;
}
