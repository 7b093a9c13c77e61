export type ChartingRouteParams = {
  MyVisits: undefined;
  VisitDetail: { visitId: string };
};
