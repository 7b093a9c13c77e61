import type { Schemas } from '../api';

export type ReviewRouteParams = {
  QaQueue: undefined;
  QaReview: { visitId: string };
  ExceptionList: undefined;
  VisitVerification: { visitId: string };
  AdjustVisit: {
    visitId: string;
    kind: Schemas['AdjustmentKind'];
    /** The conflict note to convert. */
    noteId?: string;
    /** The exception that is selected for acknowledgement at first. */
    exceptionCode?: Schemas['EvvExceptionCode'];
  };
  PaperVisit: undefined;
};
