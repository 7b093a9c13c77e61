import type { Schemas } from '../api';

export type AlertRouteParams = {
  Alerts: undefined;
  DashboardVisitList: { visitState: Schemas['DashboardVisitState'] };
  IncidentList: undefined;
};
