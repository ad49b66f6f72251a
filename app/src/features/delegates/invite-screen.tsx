import { formatAddress } from '@dental-shifts/domain/address';
import { delegatesApi } from '@dental-shifts/domain/delegates/api';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../core/navigation';
import { useApiQuery } from '../../core/queries';
import { saveSession } from '../../core/session';
import { signOut } from '../../core/sign-out';
import { useCommand } from '../../core/use-command';
import { SubmitButton } from '../../ui/form/submit-button';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { ListCard, ListRow } from '../../ui/list-row';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { AuthHeading } from '../auth/auth-heading';
import { LegalLinks } from '../auth/legal-links';
import { NewPasswordField } from '../auth/new-password-field';
import { SupportLink } from '../support/support-link';

export function InviteScreen({ route }: ScreenProps<'Invite'>): ReactNode {
  const { inviteToken } = route.params;
  const accept = useCommand(delegatesApi.acceptInvite, {
    async onSuccess(session) {
      // Someone else may be signed in on this device.
      await signOut();
      await saveSession({ ...session, isPersistent: true });
    },
  });
  const form = useSchemaForm({
    defaultValues: { inviteToken, password: '' },
    schema: delegatesApi.acceptInvite.input,
    onSubmit: accept.submit,
  });
  return (
    <Screen title="Your invite" width="form" headerActions={<SupportLink />}>
      <QueryView query={useApiQuery(delegatesApi.getInvite, { inviteToken })} skeletonCount={1}>
        {({ email, officeName, address }) => (
          <>
            <AuthHeading title={`Join ${officeName}`}>
              As a delegate you can post shifts, confirm applicants and send messages. Choose a password to begin.
            </AuthHeading>
            <ListCard>
              <ListRow icon="mail" label={email} detail="Your sign-in" />
              <ListRow icon="building" label={formatAddress(address)} detail="Office address" />
            </ListCard>
            <NewPasswordField form={form} name="password" label="Password" />
            <SubmitButton form={form} label="Join the office" />
            <LegalLinks />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
