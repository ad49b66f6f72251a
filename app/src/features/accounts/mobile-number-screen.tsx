import { accountsApi } from '@dental-shifts/domain/accounts/api';
import { formatPhone } from '@dental-shifts/domain/phone';
import { useState, type ReactNode } from 'react';
import { useAppNavigation } from '../../core/navigation';
import { useCurrentUser } from '../../core/session';
import { useCommand } from '../../core/use-command';
import { Button } from '../../ui/button';
import { SubmitButton } from '../../ui/form/submit-button';
import { PasswordField, TextField } from '../../ui/form/text-field';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { ListCard, ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { CodeField, ResendCodeButton } from '../auth/code-entry';

function NumberStep({ onSent }: { onSent: (challengeId: string) => void }): ReactNode {
  const { phone } = useCurrentUser();
  const removal = useCommand(accountsApi.removePhone, { successMessage: 'Number removed' });
  const start = useCommand(accountsApi.startPhoneVerification, { onSuccess: ({ challengeId }) => onSent(challengeId) });
  const form = useSchemaForm({
    defaultValues: { phone: '', password: '' },
    schema: accountsApi.startPhoneVerification.input,
    onSubmit: start.submit,
  });
  return (
    <>
      <Text color="muted">With a mobile number you can get reset codes by text. Nobody else ever sees it.</Text>
      {phone ? (
        <ListCard>
          <ListRow
            icon="smartphone"
            label={formatPhone(phone)}
            detail="Verified"
            accessory={
              <Button variant="quiet" isCompact label="Remove" command={removal} onPress={() => removal.run({})} />
            }
          />
        </ListCard>
      ) : null}
      <TextField
        form={form}
        name="phone"
        label={phone ? 'New mobile number' : 'Mobile number'}
        inputMode="tel"
        autoComplete="tel"
      />
      <PasswordField form={form} name="password" label="Your password" />
      <SubmitButton form={form} label="Text me a code" />
    </>
  );
}

function CodeStep({ challengeId, onRestart }: { challengeId: string; onRestart: () => void }): ReactNode {
  const navigation = useAppNavigation();
  const verify = useCommand(accountsApi.verifyPhone, {
    successMessage: 'Number verified',
    onSuccess: () => navigation.goBack(),
  });
  const form = useSchemaForm({
    defaultValues: { challengeId, code: '' },
    schema: accountsApi.verifyPhone.input,
    onSubmit: verify.submit,
  });
  return (
    <>
      <Text color="muted">Enter the code that we texted you.</Text>
      <CodeField form={form} name="code" />
      <SubmitButton form={form} label="Verify" />
      <ResendCodeButton challengeId={challengeId} onResent={form.reset} />
      <Button variant="link" label="Change number" onPress={onRestart} />
    </>
  );
}

export function MobileNumberScreen(): ReactNode {
  const [challengeId, setChallengeId] = useState<string | null>(null);
  return (
    <Screen title="Mobile number" width="form">
      {challengeId ? (
        <CodeStep challengeId={challengeId} onRestart={() => setChallengeId(null)} />
      ) : (
        <NumberStep onSent={setChallengeId} />
      )}
    </Screen>
  );
}
