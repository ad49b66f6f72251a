import { authApi } from '@dental-shifts/domain/auth/api';
import { settingsApi } from '@dental-shifts/domain/settings/api';
import { useState, type ReactNode } from 'react';
import { useApiQuery } from '../../core/queries';
import { saveSession } from '../../core/session';
import { useCommand } from '../../core/use-command';
import { Button } from '../../ui/button';
import { toOptions } from '../../ui/chip';
import { ChipsField } from '../../ui/form/choice-fields';
import { SubmitButton } from '../../ui/form/submit-button';
import { EmailField } from '../../ui/form/text-field';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { SupportLink } from '../support/support-link';
import { CodeField, ResendCodeButton } from './code-entry';
import { NewPasswordField } from './new-password-field';

const CHANNEL_OPTIONS = toOptions({ email: 'My inbox', sms: 'My mobile number' });

function NewPasswordStep({ challengeId }: { challengeId: string }): ReactNode {
  const reset = useCommand(authApi.resetPassword, {
    successMessage: 'Password changed',
    onSuccess: (session) => saveSession({ ...session, isPersistent: true }),
  });
  const form = useSchemaForm({
    defaultValues: { challengeId, code: '', password: '' },
    schema: authApi.resetPassword.input,
    onSubmit: reset.submit,
  });
  return (
    <>
      <CodeField form={form} name="code" />
      <NewPasswordField form={form} name="password" label="New password" />
      <SubmitButton form={form} label="Set new password" />
      <ResendCodeButton challengeId={challengeId} onResent={() => form.setValues({ code: '' })} />
    </>
  );
}

export function ResetPasswordScreen(): ReactNode {
  const [challengeId, setChallengeId] = useState<string | null>(null);
  const isSmsAvailable = useApiQuery(settingsApi.getPublicSettings, {}).data?.isSmsAvailable;
  const request = useCommand(authApi.requestPasswordReset, {
    onSuccess: (challenge) => setChallengeId(challenge.challengeId),
  });
  const form = useSchemaForm({
    defaultValues: { email: '', channel: 'email' },
    schema: authApi.requestPasswordReset.input,
    onSubmit: request.submit,
  });
  const destination =
    form.values.channel === 'sms'
      ? 'your texts, or your email if you saved no mobile number'
      : form.values.email.trim();
  return (
    <Screen title="Reset password" width="form" headerActions={<SupportLink />}>
      {challengeId ? (
        <>
          <Text variant="title">Enter your code</Text>
          <Text color="muted">Check {destination}. A new password signs out your other devices.</Text>
          <NewPasswordStep challengeId={challengeId} />
          <Button variant="link" label="Change email" onPress={() => setChallengeId(null)} />
        </>
      ) : (
        <>
          <Text variant="title">Get a reset code</Text>
          <EmailField form={form} name="email" label="Email" />
          {isSmsAvailable && <ChipsField form={form} name="channel" label="Send it to" options={CHANNEL_OPTIONS} />}
          <SubmitButton form={form} label="Send code" />
        </>
      )}
    </Screen>
  );
}
