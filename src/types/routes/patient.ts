export type PatientRouteParams = {
  PatientProfile: { patientId: string };
  PatientForm: { patientId: string } | undefined;
  HomeLocation: { patientId: string };
  ReferralList: undefined;
  ReferralForm: undefined;
  ReferralDetail: { referralId: string };
};
