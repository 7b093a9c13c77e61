import { ExportSettingsScreen } from '../../screens/admin/exportSettings/ExportSettingsScreen';
import { ChartExportScreen } from '../../screens/manager/exports/ChartExportScreen';
import { StateExportScreen } from '../../screens/manager/exports/StateExportScreen';
import type { FeatureScreens } from '../types';

export const exportScreens: FeatureScreens = {
  manager: { ChartExport: ChartExportScreen, StateExport: StateExportScreen },
  admin: { ExportSettings: ExportSettingsScreen },
};
