import { accountsApi } from '@dental-shifts/domain/accounts/api';
import type { UserKind } from '@dental-shifts/domain/auth/api';
import type { OutputOf } from '@dental-shifts/domain/endpoint';
import { formatCount } from '@dental-shifts/domain/plural';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../core/queries';
import { clearSession, useCurrentUser } from '../../core/session';
import { useCommand } from '../../core/use-command';
import { SubmitButton } from '../../ui/form/submit-button';
import { PasswordField } from '../../ui/form/text-field';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { Card } from '../../ui/layout';
import { IconText } from '../../ui/notice';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { Heading } from '../../ui/text';

function listConsequences(
  kind: UserKind,
  { openShiftCount, bookingCount }: OutputOf<typeof accountsApi.previewAccountDeletion>,
): string[] {
  const bookings = formatCount(bookingCount, 'future booking');
  const consequencesByKind: Record<UserKind, string[]> = {
    provider: [
      bookingCount > 0
        ? `We withdraw your applications, cancel your ${bookings} and tell the offices.`
        : 'We withdraw your applications. You have no future bookings.',
      'Your past shifts will read “Former professional”.',
      'Gift cards that have not been sent yet are lost.',
    ],
    officeOwner: [
      "The office closes, and its delegates' accounts end too.",
      openShiftCount + bookingCount > 0
        ? `We cancel ${formatCount(openShiftCount, 'open shift')} and ${bookings}, and tell the professionals.`
        : 'You have no future shifts to cancel.',
    ],
    delegate: ['The shifts that you posted stay with the office.'],
    staff: [],
  };
  return [
    ...consequencesByKind[kind],
    'Your personal details, files, messages and support requests are deleted.',
    'This cannot be undone.',
  ];
}

export function DeleteAccountScreen(): ReactNode {
  const { kind } = useCurrentUser();
  const deletion = useCommand(accountsApi.deleteAccount, {
    successMessage: 'Your account was deleted',
    onSuccess: clearSession,
  });
  const form = useSchemaForm({
    defaultValues: { password: '' },
    schema: accountsApi.deleteAccount.input,
    onSubmit: deletion.submit,
  });
  return (
    <Screen title="Delete account" width="form">
      <QueryView query={useApiQuery(accountsApi.previewAccountDeletion, {})} skeletonCount={1}>
        {(counts) => (
          <>
            <Card>
              <Heading>What will happen</Heading>
              {listConsequences(kind, counts).map((line) => (
                <IconText key={line} icon="alert" color="text">
                  {line}
                </IconText>
              ))}
            </Card>
            <PasswordField form={form} name="password" label="Your password" />
            <SubmitButton form={form} variant="danger" label="Delete my account" />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
