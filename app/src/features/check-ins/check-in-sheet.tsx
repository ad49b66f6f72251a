import { checkInsApi } from '@dental-shifts/domain/check-ins/api';
import type { ReactNode } from 'react';
import { useCommand } from '../../core/use-command';
import { toOptions } from '../../ui/chip';
import { ChipsField } from '../../ui/form/choice-fields';
import { SubmitButton } from '../../ui/form/submit-button';
import { TextField } from '../../ui/form/text-field';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import type { Disclosure } from '../../ui/use-disclosure';

const TYPE_OPTIONS = toOptions({ feedback: 'Feedback', bug: 'Bug', idea: 'Idea' });

/** Stays mounted while `sheet` is closed, so that a tap on the backdrop loses no typed text. */
export function CheckInSheet({ sheet }: { sheet: Disclosure }): ReactNode {
  const checkIn = useCommand(checkInsApi.submitCheckIn, { successMessage: 'Thank you', onSuccess: sheet.close });
  const form = useSchemaForm({
    defaultValues: { type: 'feedback', body: '' },
    schema: checkInsApi.submitCheckIn.input,
    onSubmit: checkIn.submit,
    resetsOnSuccess: true,
  });
  if (!sheet.isOpen) return null;
  return (
    <Sheet title="Monthly check-in" onClose={sheet.close} footer={<SubmitButton form={form} label="Send" />}>
      <Text color="muted">How is Dental Shifts working for you?</Text>
      <ChipsField form={form} name="type" label="Type" options={TYPE_OPTIONS} />
      <TextField form={form} name="body" label="Tell us more" multiline />
    </Sheet>
  );
}
