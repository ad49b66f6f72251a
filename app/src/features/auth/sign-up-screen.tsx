import { authApi } from '@dental-shifts/domain/auth/api';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../core/navigation';
import { saveSession } from '../../core/session';
import { useCommand } from '../../core/use-command';
import { Button } from '../../ui/button';
import { SubmitButton } from '../../ui/form/submit-button';
import { EmailField } from '../../ui/form/text-field';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { SupportLink } from '../support/support-link';
import { AuthHeading } from './auth-heading';
import { CodeField, ResendCodeButton } from './code-entry';
import { LegalLinks } from './legal-links';
import { NewPasswordField } from './new-password-field';
import { usePendingChallenge, type PendingChallenge } from './use-pending-challenge';

const INTRODUCTIONS = {
  provider: { title: 'Find shifts near you', summary: 'Have a photo of your license or ID ready.' },
  officeOwner: { title: 'Keep every chair filled', summary: 'Add your practice, then post your first shift.' },
};

function CodeStep({ challengeId, destination, onEnd }: PendingChallenge & { onEnd: () => Promise<void> }): ReactNode {
  const verify = useCommand(authApi.verifySignUp, {
    onSuccess: (session) => Promise.all([saveSession({ ...session, isPersistent: true }), onEnd()]),
  });
  const form = useSchemaForm({
    defaultValues: { challengeId, code: '' },
    schema: authApi.verifySignUp.input,
    onSubmit: verify.submit,
  });
  return (
    <>
      <AuthHeading title="Check your email">
        We sent a code to <Text isStrong>{destination}</Text>.
      </AuthHeading>
      <CodeField form={form} name="code" />
      <SubmitButton form={form} label="Verify" />
      <ResendCodeButton challengeId={challengeId} onResent={form.reset} />
      <Button variant="link" label="Change email" onPress={() => void onEnd()} />
    </>
  );
}

export function SignUpScreen({ route }: ScreenProps<'SignUp'>): ReactNode {
  const kind = route.params.side === 'office' ? 'officeOwner' : 'provider';
  const { title, summary } = INTRODUCTIONS[kind];
  const { challenge, saveChallenge, clearChallenge } = usePendingChallenge(`sign-up-${kind}`);
  const signUp = useCommand(authApi.signUp, {
    onSuccess: ({ challengeId }, { email }) => saveChallenge({ challengeId, destination: email }),
  });
  const form = useSchemaForm({
    defaultValues: { kind, email: '', password: '' },
    schema: authApi.signUp.input,
    onSubmit: signUp.submit,
  });
  return (
    <Screen title="Create your account" width="form" headerActions={<SupportLink />}>
      {challenge ? (
        <CodeStep {...challenge} onEnd={clearChallenge} />
      ) : (
        <>
          <AuthHeading title={title}>{summary}</AuthHeading>
          <EmailField form={form} name="email" label="Email" />
          <NewPasswordField form={form} name="password" label="Password" />
          <SubmitButton form={form} label="Create account" />
          <LegalLinks />
        </>
      )}
    </Screen>
  );
}
