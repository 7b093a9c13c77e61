export type AlertRouteParams = {
  Alerts: undefined;
};
