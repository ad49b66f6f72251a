import { authApi } from '@dental-shifts/domain/auth/api';
import type { ReactNode } from 'react';
import { saveSession } from '../../core/session';
import { useCommand } from '../../core/use-command';
import { usePublicSettings } from '../../core/use-public-settings';
import { Button } from '../../ui/button';
import { toOptions } from '../../ui/chip';
import { ChipsField } from '../../ui/form/choice-fields';
import { SubmitButton } from '../../ui/form/submit-button';
import { EmailField } from '../../ui/form/text-field';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { Screen } from '../../ui/screen';
import { SupportLink } from '../support/support-link';
import { AuthHeading } from './auth-heading';
import { CodeField, ResendCodeButton } from './code-entry';
import { NewPasswordField } from './new-password-field';
import { useResetEmailStore } from './reset-email-store';
import { usePendingChallenge, type PendingChallenge } from './use-pending-challenge';

const CHANNEL_OPTIONS = toOptions({ email: 'My inbox', sms: 'My mobile number' });
const SMS_DESTINATION = 'your texts, or your email if you saved no mobile number';

function NewPasswordStep({
  challengeId,
  destination,
  onEnd,
}: PendingChallenge & { onEnd: () => Promise<void> }): ReactNode {
  const reset = useCommand(authApi.resetPassword, {
    successMessage: 'Password changed',
    onSuccess: (session) => Promise.all([saveSession({ ...session, isPersistent: true }), onEnd()]),
  });
  const form = useSchemaForm({
    defaultValues: { challengeId, code: '', password: '' },
    schema: authApi.resetPassword.input,
    onSubmit: reset.submit,
  });
  return (
    <>
      <AuthHeading title="Enter your code">
        Check {destination}. A new password signs out your other devices.
      </AuthHeading>
      <CodeField form={form} name="code" />
      <NewPasswordField form={form} name="password" label="New password" />
      <SubmitButton form={form} label="Set new password" />
      <ResendCodeButton challengeId={challengeId} onResent={() => form.setValues({ code: '' })} />
      <Button variant="link" label="Change email" onPress={() => void onEnd()} />
    </>
  );
}

export function ResetPasswordScreen(): ReactNode {
  const { challenge, saveChallenge, clearChallenge } = usePendingChallenge('password-reset');
  const { isSmsAvailable } = usePublicSettings();
  const request = useCommand(authApi.requestPasswordReset, {
    onSuccess: ({ challengeId }, { channel, email }) =>
      saveChallenge({ challengeId, destination: channel === 'sms' ? SMS_DESTINATION : email }),
  });
  const form = useSchemaForm({
    defaultValues: { email: useResetEmailStore().email, channel: 'email' },
    schema: authApi.requestPasswordReset.input,
    onSubmit: request.submit,
  });
  return (
    <Screen title="Reset password" width="form" headerActions={<SupportLink />}>
      {challenge ? (
        <NewPasswordStep {...challenge} onEnd={clearChallenge} />
      ) : (
        <>
          <AuthHeading title="Get a reset code">Enter the email that you sign in with.</AuthHeading>
          <EmailField form={form} name="email" label="Email" />
          {isSmsAvailable && <ChipsField form={form} name="channel" label="Send it to" options={CHANNEL_OPTIONS} />}
          <SubmitButton form={form} label="Send code" />
        </>
      )}
    </Screen>
  );
}
