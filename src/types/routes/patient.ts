export type PatientRouteParams = {
  PatientProfile: { patientId: string };
  PastVisits: { patientId: string; name: string };
  ClinicalHistory: { patientId: string; name: string };
  PatientForm: { patientId: string } | undefined;
  HomeLocation: { patientId: string };
  ReferralList: undefined;
  ReferralForm: undefined;
  ReferralDetail: { referralId: string };
};
