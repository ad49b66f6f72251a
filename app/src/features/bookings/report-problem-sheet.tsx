import { bookingsApi } from '@dental-shifts/domain/bookings/api';
import type { ReactNode } from 'react';
import { useCurrentUser } from '../../core/session';
import { useCommand } from '../../core/use-command';
import { SwitchField } from '../../ui/form/choice-fields';
import { SubmitButton } from '../../ui/form/submit-button';
import { TextField } from '../../ui/form/text-field';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';

export function ReportProblemSheet({ bookingId, onClose }: { bookingId: string; onClose: () => void }): ReactNode {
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
    <Sheet title="Report a problem" onClose={onClose} footer={<SubmitButton form={form} label="Send report" />}>
      <Text color="muted">The shift will not complete until Support has looked into it.</Text>
      {useCurrentUser().kind !== 'provider' && <SwitchField form={form} name="isNoShow" label="They didn't show up" />}
      <TextField form={form} name="body" label="What happened?" multiline />
    </Sheet>
  );
}
