import { bookingsApi } from '@dental-shifts/domain/bookings/api';
import type { ReactNode } from 'react';
import { useCurrentUser } from '../../core/session';
import { useCommand } from '../../core/use-command';
import { Button } from '../../ui/button';
import { SwitchField } from '../../ui/form/choice-fields';
import { FormSheet } from '../../ui/form/form-sheet';
import { TextField } from '../../ui/form/text-field';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { Text } from '../../ui/text';
import { useDisclosure } from '../../ui/use-disclosure';

function ReportProblemSheet({ bookingId, onClose }: { bookingId: string; onClose: () => void }): ReactNode {
  const isOffice = useCurrentUser().kind !== 'provider';
  const report = useCommand(bookingsApi.reportProblem, {
    successMessage: 'Reported. Follow it under Support',
    onSuccess: onClose,
  });
  const form = useSchemaForm({
    defaultValues: { bookingId, isNoShow: false, body: '' },
    schema: bookingsApi.reportProblem.input,
    onSubmit: report.submit,
  });
  return (
    <FormSheet title="Report a problem" form={form} submitLabel="Send report" onClose={onClose}>
      <Text color="muted">The shift will not complete until Support has looked into it.</Text>
      {isOffice && <SwitchField form={form} name="isNoShow" label="They didn't show up" />}
      <TextField form={form} name="body" label="What happened?" multiline />
    </FormSheet>
  );
}

export function ReportProblemButton({ bookingId }: { bookingId: string }): ReactNode {
  const sheet = useDisclosure();
  return (
    <>
      <Button variant="secondary" icon="flag" label="Report a problem" onPress={sheet.open} />
      {sheet.isOpen && <ReportProblemSheet bookingId={bookingId} onClose={sheet.close} />}
    </>
  );
}
