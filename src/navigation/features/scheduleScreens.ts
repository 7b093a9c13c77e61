import { BulkVisitChangeScreen } from '../../screens/manager/schedule/BulkVisitChangeScreen';
import { ReassignVisitScreen } from '../../screens/manager/schedule/ReassignVisitScreen';
import { VisitFormScreen } from '../../screens/manager/schedule/VisitFormScreen';
import { VisitOverviewScreen } from '../../screens/manager/schedule/VisitOverviewScreen';
import type { FeatureScreens } from '../types';

export const scheduleScreens: FeatureScreens = {
  manager: {
    VisitOverview: VisitOverviewScreen,
    VisitForm: VisitFormScreen,
    ReassignVisit: ReassignVisitScreen,
    BulkVisitChange: BulkVisitChangeScreen,
  },
};
