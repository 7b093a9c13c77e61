import { HoursScreen } from '../../screens/caregiver/hours/HoursScreen';
import { PayrollExportScreen } from '../../screens/manager/timesheets/PayrollExportScreen';
import { TimesheetDetailScreen } from '../../screens/manager/timesheets/TimesheetDetailScreen';
import { TimesheetListScreen } from '../../screens/manager/timesheets/TimesheetListScreen';
import type { FeatureScreens } from '../types';

export const timesheetScreens: FeatureScreens = {
  member: { MyHours: HoursScreen },
  manager: {
    TimesheetList: TimesheetListScreen,
    TimesheetDetail: TimesheetDetailScreen,
    PayrollExport: PayrollExportScreen,
  },
};
