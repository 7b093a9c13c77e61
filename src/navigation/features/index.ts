import type { FeatureScreens } from '../types';
import { accountScreens } from './accountScreens';
import { alertScreens } from './alertScreens';
import { chartingScreens } from './chartingScreens';
import { exportScreens } from './exportScreens';
import { organisationScreens } from './organisationScreens';
import { patientScreens } from './patientScreens';
import { reviewScreens } from './reviewScreens';
import { scheduleScreens } from './scheduleScreens';
import { syncScreens } from './syncScreens';
import { taskScreens } from './taskScreens';
import { timesheetScreens } from './timesheetScreens';

export const FEATURE_SCREENS: FeatureScreens[] = [
  accountScreens,
  alertScreens,
  chartingScreens,
  exportScreens,
  organisationScreens,
  patientScreens,
  reviewScreens,
  scheduleScreens,
  syncScreens,
  taskScreens,
  timesheetScreens,
];
