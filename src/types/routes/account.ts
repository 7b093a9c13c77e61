export type AccountRouteParams = {
  SignIn: undefined;
  MyProfile: undefined;
};
