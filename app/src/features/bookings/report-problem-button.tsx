import { bookingsApi } from '@dental-shifts/domain/bookings/api';
import type { ReactNode } from 'react';
import { useCurrentUser } from '../../core/session';
import { useCommand } from '../../core/use-command';
import { Button } from '../../ui/button';
import { SwitchField } from '../../ui/form/choice-fields';
import { SubmitButton } from '../../ui/form/submit-button';
import { TextField } from '../../ui/form/text-field';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { useDisclosure } from '../../ui/use-disclosure';

/** The form outlives its sheet, so that a tap on the backdrop loses no typed text. */
export function ReportProblemButton({ bookingId }: { bookingId: string }): ReactNode {
  const isOffice = useCurrentUser().kind !== 'provider';
  const sheet = useDisclosure();
  const report = useCommand(bookingsApi.reportProblem, {
    successMessage: 'Reported. Follow it under Support',
    onSuccess: sheet.close,
  });
  const form = useSchemaForm({
    defaultValues: { bookingId, isNoShow: false, body: '' },
    schema: bookingsApi.reportProblem.input,
    onSubmit: report.submit,
  });
  return (
    <>
      <Button variant="secondary" icon="flag" label="Report a problem" onPress={sheet.open} />
      {sheet.isOpen && (
        <Sheet title="Report a problem" onClose={sheet.close} footer={<SubmitButton form={form} label="Send report" />}>
          <Text color="muted">The shift will not complete until Support has looked into it.</Text>
          {isOffice && <SwitchField form={form} name="isNoShow" label="They didn't show up" />}
          <TextField form={form} name="body" label="What happened?" multiline />
        </Sheet>
      )}
    </>
  );
}
