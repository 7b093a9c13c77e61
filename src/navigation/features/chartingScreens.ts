import { SignOffScreen } from '../../screens/caregiver/signOff/SignOffScreen';
import { TodayScreen } from '../../screens/caregiver/today/TodayScreen';
import { VisitDetailScreen } from '../../screens/caregiver/visit/VisitDetailScreen';
import type { FeatureScreens } from '../types';

export const chartingScreens: FeatureScreens = {
  member: {
    MyVisits: TodayScreen,
    VisitDetail: VisitDetailScreen,
    SignOff: SignOffScreen,
  },
};
