import { authApi } from '@dental-shifts/domain/auth/api';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../core/navigation';
import { saveSession } from '../../core/session';
import { useCommand } from '../../core/use-command';
import { Button } from '../../ui/button';
import { SwitchField } from '../../ui/form/choice-fields';
import { SubmitButton } from '../../ui/form/submit-button';
import { EmailField, PasswordField } from '../../ui/form/text-field';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { Screen } from '../../ui/screen';
import { SupportLink } from '../support/support-link';
import { AuthHeading } from './auth-heading';
import { useResetEmailStore } from './reset-email-store';

export function SignInScreen(): ReactNode {
  const navigation = useAppNavigation();
  const signIn = useCommand(authApi.signIn, {
    onSuccess: (session, { staySignedIn }) => saveSession({ ...session, isPersistent: staySignedIn }),
  });
  const form = useSchemaForm({
    defaultValues: { email: '', password: '', staySignedIn: true },
    schema: authApi.signIn.input,
    onSubmit: signIn.submit,
  });

  function openResetPassword(): void {
    useResetEmailStore.setState({ email: form.values.email });
    navigation.navigate('ResetPassword');
  }

  return (
    <Screen title="Sign in" width="form" headerActions={<SupportLink />}>
      <AuthHeading title="Welcome back">Offices and professionals both sign in here.</AuthHeading>
      <EmailField form={form} name="email" label="Email" />
      <PasswordField form={form} name="password" label="Password" />
      <SwitchField form={form} name="staySignedIn" label="Stay signed in" hint="Turn this off on a shared device." />
      <SubmitButton form={form} label="Sign in" />
      <Button variant="link" label="Forgot your password?" onPress={openResetPassword} />
    </Screen>
  );
}
