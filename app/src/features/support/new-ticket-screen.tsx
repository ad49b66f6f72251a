import { MAX_SCREENSHOT_COUNT, supportApi } from '@dental-shifts/domain/support/api';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../core/navigation';
import { useIsGuest } from '../../core/session';
import { useCommand } from '../../core/use-command';
import { FormScreen } from '../../ui/form/form-screen';
import { EmailField, TextField } from '../../ui/form/text-field';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { ScreenshotsField } from './screenshots-field';

const guestSchema = supportApi.createTicket.input;
const userSchema = guestSchema.omit({ replyEmail: true });

export function NewTicketScreen(): ReactNode {
  const navigation = useAppNavigation();
  const isGuest = useIsGuest();
  const create = useCommand(supportApi.createTicket, {
    successMessage: 'Request sent',
    onSuccess: ({ ticketId }) => navigation.replace('Ticket', { ticketId }),
  });
  const form = useSchemaForm({
    defaultValues: { replyEmail: '', subject: '', body: '', uploadIds: [] as string[] },
    schema: isGuest ? guestSchema : userSchema,
    onSubmit: create.submit,
  });
  return (
    <FormScreen title="New request" form={form} submitLabel="Send request">
      {isGuest && (
        <EmailField
          form={form}
          name="replyEmail"
          label="Your email"
          hint="We'll tell you there when we reply. You read the reply on this device."
        />
      )}
      <TextField form={form} name="subject" label="Subject" />
      <TextField form={form} name="body" label="What happened?" multiline />
      <ScreenshotsField form={form} hint={`Optional. Up to ${MAX_SCREENSHOT_COUNT} images of 10 MB each.`} />
    </FormScreen>
  );
}
