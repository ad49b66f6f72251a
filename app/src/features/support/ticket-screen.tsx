import { formatInstant } from '@dental-shifts/domain/instant';
import { supportApi, type TicketMessage } from '@dental-shifts/domain/support/api';
import type { ReactNode } from 'react';
import { isNotFoundError } from '../../core/api';
import { deferPath } from '../../core/deferred-link';
import { useAppNavigation, type ScreenProps } from '../../core/navigation';
import { useApiQuery } from '../../core/queries';
import { useIsGuest } from '../../core/session';
import { useCommand } from '../../core/use-command';
import { EmptyState } from '../../ui/empty-state';
import { DiscardGuard } from '../../ui/form/form-screen';
import { SubmitButton } from '../../ui/form/submit-button';
import { TextField } from '../../ui/form/text-field';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { Card, Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { Heading, Hint, Text } from '../../ui/text';
import { PrivateImage } from '../uploads/private-image';
import { ScreenshotsField } from './screenshots-field';
import { TicketStatusBadge } from './ticket-status-badge';

const TITLE = 'Support request';

function MessageCard({ isFromStaff, body, uploadIds, sentAt }: TicketMessage): ReactNode {
  return (
    <Card gap={8}>
      <Row isSpread>
        <Text variant="small" color={isFromStaff ? 'accent' : 'text'} isStrong>
          {isFromStaff ? 'Dental Shifts Support' : 'You'}
        </Text>
        <Hint>{formatInstant(sentAt)}</Hint>
      </Row>
      <Text selectable>{body}</Text>
      {uploadIds.length > 0 && (
        <Row isWrapping>
          {uploadIds.map((uploadId, index) => (
            <PrivateImage key={uploadId} uploadId={uploadId} label={`screenshot ${index + 1}`} />
          ))}
        </Row>
      )}
    </Card>
  );
}

function ReplyForm({ ticketId, isResolved }: { ticketId: string; isResolved: boolean }): ReactNode {
  const reply = useCommand(supportApi.replyToTicket, { successMessage: 'Reply sent' });
  const form = useSchemaForm({
    defaultValues: { ticketId, body: '', uploadIds: [] as string[] },
    schema: supportApi.replyToTicket.input,
    onSubmit: reply.submit,
    resetsOnSuccess: true,
  });
  return (
    <>
      <TextField
        form={form}
        name="body"
        label="Reply"
        multiline
        hint={isResolved ? 'Replying reopens this request.' : undefined}
      />
      <ScreenshotsField form={form} />
      <SubmitButton form={form} label="Send reply" />
      <DiscardGuard isActive={form.hasUnsavedChanges} />
    </>
  );
}

/** For the link in a support email, opened where the ticket's owner is not signed in. */
function SignInPrompt({ ticketId }: { ticketId: string }): ReactNode {
  const navigation = useAppNavigation();

  function openSignIn(): void {
    deferPath(`/support/${ticketId}`);
    navigation.replace('SignIn');
  }

  return (
    <Screen title={TITLE}>
      <EmptyState
        icon="support"
        title="Sign in to read this request"
        message="If you wrote to us without an account, open the link on the device that you wrote from."
        action={{ label: 'Sign in', onPress: openSignIn }}
      />
    </Screen>
  );
}

export function TicketScreen({ route: { params } }: ScreenProps<'Ticket'>): ReactNode {
  // Guests, and users who are suspended or still signing up, have no socket to tell them of a reply.
  const query = useApiQuery(supportApi.getTicket, { ticketId: params.ticketId }, { isPolled: true });
  const isGuest = useIsGuest();
  if (isGuest && isNotFoundError(query.error)) return <SignInPrompt ticketId={params.ticketId} />;
  return (
    <Screen title={TITLE}>
      <QueryView query={query}>
        {({ id, subject, status, messages }) => (
          <>
            <Row isSpread>
              <Heading variant="heading">{subject}</Heading>
              <TicketStatusBadge status={status} />
            </Row>
            {messages.map((message, index) => (
              <MessageCard key={index} {...message} />
            ))}
            {status === 'open' && !messages.at(-1)?.isFromStaff && (
              <Notice icon="mail">We have your message, and will email you when we reply.</Notice>
            )}
            <ReplyForm ticketId={id} isResolved={status === 'resolved'} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
