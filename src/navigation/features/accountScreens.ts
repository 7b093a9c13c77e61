import { SignInScreen } from '../../screens/auth/signIn/SignInScreen';
import { EmailVerificationScreen } from '../../screens/auth/verification/EmailVerificationScreen';
import { AccountScreen } from '../../screens/common/account/AccountScreen';
import { DeviceListScreen } from '../../screens/common/account/DeviceListScreen';
import { PasswordFormScreen } from '../../screens/common/account/PasswordFormScreen';
import { PinFormScreen } from '../../screens/common/account/PinFormScreen';
import { ProfileFormScreen } from '../../screens/common/account/ProfileFormScreen';
import type { FeatureScreens } from '../types';

export const accountScreens: FeatureScreens = {
  signedOut: {
    SignIn: SignInScreen,
    Registration: EmailVerificationScreen,
    PasswordReset: EmailVerificationScreen,
  },
  signedIn: {
    MyProfile: AccountScreen,
    ProfileForm: ProfileFormScreen,
    PasswordForm: PasswordFormScreen,
    PinForm: PinFormScreen,
    DeviceList: DeviceListScreen,
  },
};
