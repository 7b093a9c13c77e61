import { AlertsScreen } from '../../screens/common/alerts/AlertsScreen';
import { DashboardVisitListScreen } from '../../screens/manager/dashboard/DashboardVisitListScreen';
import { IncidentListScreen } from '../../screens/manager/dashboard/IncidentListScreen';
import type { FeatureScreens } from '../types';

export const alertScreens: FeatureScreens = {
  member: { Alerts: AlertsScreen },
  manager: {
    DashboardVisitList: DashboardVisitListScreen,
    IncidentList: IncidentListScreen,
  },
};
