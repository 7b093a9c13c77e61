import { AlertsScreen } from '../../screens/common/alerts/AlertsScreen';
import type { FeatureScreens } from '../types';

export const alertScreens: FeatureScreens = {
  member: { Alerts: AlertsScreen },
};
