import { AdjustVisitScreen } from '../../screens/manager/exceptions/adjustment/AdjustVisitScreen';
import { PaperVisitScreen } from '../../screens/manager/exceptions/adjustment/PaperVisitScreen';
import { ExceptionListScreen } from '../../screens/manager/exceptions/ExceptionListScreen';
import { VisitVerificationScreen } from '../../screens/manager/exceptions/VisitVerificationScreen';
import { QaQueueScreen } from '../../screens/manager/qa/QaQueueScreen';
import { QaReviewScreen } from '../../screens/manager/qa/QaReviewScreen';
import type { FeatureScreens } from '../types';

export const reviewScreens: FeatureScreens = {
  manager: {
    QaQueue: QaQueueScreen,
    QaReview: QaReviewScreen,
    ExceptionList: ExceptionListScreen,
    VisitVerification: VisitVerificationScreen,
    AdjustVisit: AdjustVisitScreen,
    PaperVisit: PaperVisitScreen,
  },
};
