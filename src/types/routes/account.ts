export type AccountRouteParams = {
  SignIn: undefined;
  Registration: { email: string };
  PasswordReset: { email: string };
  MyProfile: undefined;
  ProfileForm: undefined;
  PasswordForm: undefined;
  PinForm: undefined;
  DeviceList: undefined;
};
