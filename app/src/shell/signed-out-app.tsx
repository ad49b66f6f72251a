import type { ReactNode } from 'react';
import { ResetPasswordScreen } from '../features/auth/reset-password-screen';
import { SignInScreen } from '../features/auth/sign-in-screen';
import { SignUpScreen } from '../features/auth/sign-up-screen';
import { WelcomeScreen } from '../features/auth/welcome-screen';
import { EntryLayout } from './entry-layout';
import { PUBLIC_SCREENS } from './public-screens';
import type { ScreenTable } from './screen-table';
import { StackNavigator } from './stack-navigator';

const SIGNED_OUT_SCREENS: ScreenTable = {
  Welcome: ['', WelcomeScreen],
  SignIn: ['sign-in', SignInScreen],
  SignUp: ['sign-up/:side', SignUpScreen],
  ResetPassword: ['reset-password', ResetPasswordScreen],
  ...PUBLIC_SCREENS,
};

export function SignedOutApp(): ReactNode {
  return (
    <StackNavigator screens={SIGNED_OUT_SCREENS} layout={({ children }) => <EntryLayout>{children}</EntryLayout>} />
  );
}
