/** A `date` is any date of the workweek, as `YYYY-MM-DD`. */
export type TimesheetRouteParams = {
  MyHours: undefined;
  TimesheetList: undefined;
  TimesheetDetail: { uid: string; date: string };
  PayrollExport: { date: string };
};
