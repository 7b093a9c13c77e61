import { Screen } from '../../../components/Screen';

export function ChartExportScreen() {
  return <Screen title="ChartExportScreen">{null}</Screen>;
}
