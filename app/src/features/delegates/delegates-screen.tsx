import { INVITE_LIFETIME_DAYS, delegatesApi } from '@dental-shifts/domain/delegates/api';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../core/queries';
import { useCommand } from '../../core/use-command';
import { Button } from '../../ui/button';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { SubmitButton } from '../../ui/form/submit-button';
import { EmailField } from '../../ui/form/text-field';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { Card } from '../../ui/layout';
import { ListCard, ListRow } from '../../ui/list-row';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { Hint, SectionTitle, Text } from '../../ui/text';
import { useDisclosure } from '../../ui/use-disclosure';

function InviteForm(): ReactNode {
  const invite = useCommand(delegatesApi.inviteDelegate, { successMessage: 'Invite sent' });
  const form = useSchemaForm({
    defaultValues: { email: '' },
    schema: delegatesApi.inviteDelegate.input,
    onSubmit: invite.submit,
    resetsOnSuccess: true,
  });
  return (
    <Card>
      <Text>Delegates post shifts, confirm applicants and send messages. Only you manage branches and delegates.</Text>
      <EmailField
        form={form}
        name="email"
        label="Delegate's email"
        autoComplete="off"
        hint={`The link in the invite works for ${INVITE_LIFETIME_DAYS} days.`}
      />
      <SubmitButton form={form} label="Send invite" />
    </Card>
  );
}

function DelegateRow({ id, email }: { id: string; email: string }): ReactNode {
  const sheet = useDisclosure();
  const remove = useCommand(delegatesApi.removeDelegate, {
    successMessage: 'Delegate removed',
    onSuccess: sheet.close,
  });
  return (
    <>
      <ListRow
        icon="person"
        label={email}
        detail="Delegate"
        accessory={<Button variant="quiet" isCompact label="Remove" command={remove} onPress={sheet.open} />}
      />
      {sheet.isOpen && (
        <ConfirmSheet
          title="Remove this delegate?"
          keepLabel="Keep delegate"
          onClose={sheet.close}
          action={{ label: 'Remove delegate', command: remove, onPress: () => remove.run({ delegateId: id }) }}
        >
          <Text>{email} is signed out at once and loses their account. The shifts and messages they wrote stay.</Text>
        </ConfirmSheet>
      )}
    </>
  );
}

function InviteRow({ id, email, isExpired }: { id: string; email: string; isExpired: boolean }): ReactNode {
  const revoke = useCommand(delegatesApi.revokeInvite, { successMessage: 'Invite revoked' });
  return (
    <ListRow
      icon="mail"
      label={email}
      detail={isExpired ? 'Invite expired. Send a new one above.' : 'Invited'}
      accessory={
        <Button
          variant="quiet"
          isCompact
          label="Revoke"
          command={revoke}
          onPress={() => revoke.run({ inviteId: id })}
        />
      }
    />
  );
}

export function DelegatesScreen(): ReactNode {
  return (
    <Screen title="Delegates" width="form">
      <InviteForm />
      <SectionTitle>Your team</SectionTitle>
      <QueryView query={useApiQuery(delegatesApi.listDelegates, {})} skeletonCount={1}>
        {({ delegates, invites }) =>
          delegates.length + invites.length === 0 ? (
            <Hint>No delegates yet.</Hint>
          ) : (
            <ListCard>
              {delegates.map((delegate) => (
                <DelegateRow key={delegate.id} {...delegate} />
              ))}
              {invites.map((invite) => (
                <InviteRow key={invite.id} {...invite} />
              ))}
            </ListCard>
          )
        }
      </QueryView>
    </Screen>
  );
}
