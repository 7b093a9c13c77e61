import { ClinicalHistoryScreen } from '../../screens/common/patientProfile/ClinicalHistoryScreen';
import { PastVisitsScreen } from '../../screens/common/patientProfile/PastVisits';
import { PatientProfileScreen } from '../../screens/common/patientProfile/PatientProfileScreen';
import { HomeLocationScreen } from '../../screens/manager/patients/HomeLocationScreen';
import { PatientFormScreen } from '../../screens/manager/patients/PatientFormScreen';
import { ReferralDetailScreen } from '../../screens/manager/referrals/ReferralDetailScreen';
import { ReferralFormScreen } from '../../screens/manager/referrals/ReferralFormScreen';
import { ReferralListScreen } from '../../screens/manager/referrals/ReferralListScreen';
import type { FeatureScreens } from '../types';

export const patientScreens: FeatureScreens = {
  member: {
    PatientProfile: PatientProfileScreen,
    PastVisits: PastVisitsScreen,
    ClinicalHistory: ClinicalHistoryScreen,
  },
  manager: {
    PatientForm: PatientFormScreen,
    HomeLocation: HomeLocationScreen,
    ReferralList: ReferralListScreen,
    ReferralForm: ReferralFormScreen,
    ReferralDetail: ReferralDetailScreen,
  },
};
