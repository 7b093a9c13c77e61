import { HoursScreen } from '../../screens/caregiver/hours/HoursScreen';
import { TimesheetListScreen } from '../../screens/manager/timesheets/TimesheetListScreen';
import type { FeatureScreens } from '../types';

export const timesheetScreens: FeatureScreens = {
  member: { MyHours: HoursScreen },
  manager: { TimesheetList: TimesheetListScreen },
};
