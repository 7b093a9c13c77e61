import { SignInScreen } from '../../screens/auth/signIn/SignInScreen';
import { AccountScreen } from '../../screens/common/account/AccountScreen';
import type { FeatureScreens } from '../types';

export const accountScreens: FeatureScreens = {
  signedOut: { SignIn: SignInScreen },
  signedIn: { MyProfile: AccountScreen },
};
