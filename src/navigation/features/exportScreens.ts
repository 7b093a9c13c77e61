import { AgencyIdentifiersScreen } from '../../screens/admin/exportSettings/AgencyIdentifiersScreen';
import { ExportSettingsScreen } from '../../screens/admin/exportSettings/ExportSettingsScreen';
import { PatientCoverageListScreen } from '../../screens/admin/exportSettings/PatientCoverageListScreen';
import { PatientCoverageScreen } from '../../screens/admin/exportSettings/PatientCoverageScreen';
import { ReasonCodeFormScreen } from '../../screens/admin/exportSettings/ReasonCodeFormScreen';
import { ReasonCodeListScreen } from '../../screens/admin/exportSettings/ReasonCodeListScreen';
import { TaskStateCodesScreen } from '../../screens/admin/exportSettings/TaskStateCodesScreen';
import { WorkerProfileListScreen } from '../../screens/admin/exportSettings/WorkerProfileListScreen';
import { WorkerProfileScreen } from '../../screens/admin/exportSettings/WorkerProfileScreen';
import { ChartExportScreen } from '../../screens/manager/exports/ChartExportScreen';
import { StateExportCheckScreen } from '../../screens/manager/exports/StateExportCheckScreen';
import { StateExportScreen } from '../../screens/manager/exports/StateExportScreen';
import type { FeatureScreens } from '../types';

export const exportScreens: FeatureScreens = {
  manager: {
    ChartExport: ChartExportScreen,
    StateExport: StateExportScreen,
    StateExportCheck: StateExportCheckScreen,
  },
  admin: {
    AgencyIdentifiers: AgencyIdentifiersScreen,
    ExportSettings: ExportSettingsScreen,
    PatientCoverageList: PatientCoverageListScreen,
    PatientCoverage: PatientCoverageScreen,
    ReasonCodeForm: ReasonCodeFormScreen,
    ReasonCodeList: ReasonCodeListScreen,
    TaskStateCodes: TaskStateCodesScreen,
    WorkerProfileList: WorkerProfileListScreen,
    WorkerProfile: WorkerProfileScreen,
  },
};
