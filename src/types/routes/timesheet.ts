export type TimesheetRouteParams = {
  MyHours: undefined;
  TimesheetList: undefined;
};
