export type ReviewRouteParams = {
  QaQueue: undefined;
  QaReview: { visitId: string };
  ExceptionList: undefined;
  VisitVerification: { visitId: string };
};
