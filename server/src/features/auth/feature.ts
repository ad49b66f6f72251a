import type { Feature } from '../../core/feature';
import { purgeChallenges } from './challenges';
import { getCurrentUser } from './current-user';
import { removePhone, startPhoneVerification, verifyPhone } from './mobile-number';
import { resendCode } from './resend-code';
import { requestPasswordReset, resetPassword } from './reset-password';
import { purgeSessions } from './sessions';
import { signIn } from './sign-in';
import { signOut } from './sign-out';
import { signUp, verifySignUp } from './sign-up';

export const authFeature: Feature = {
  routes: [
    signUp,
    verifySignUp,
    resendCode,
    signIn,
    signOut,
    requestPasswordReset,
    resetPassword,
    getCurrentUser,
    startPhoneVerification,
    verifyPhone,
    removePhone,
  ],
  sweeps: [purgeChallenges, purgeSessions],
};
