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

const TYPE_OPTIONS = toOptions({ feedback: 'Feedback', bug: 'Bug', idea: 'Idea' });

export function CheckInSheet({ onClose }: { onClose: () => void }): ReactNode {
  const checkIn = useCommand(checkInsApi.submitCheckIn, { successMessage: 'Thank you', onSuccess: onClose });
  const form = useSchemaForm({
    defaultValues: { type: 'feedback', body: '' },
    schema: checkInsApi.submitCheckIn.input,
    onSubmit: checkIn.submit,
  });
  return (
    <Sheet title="Monthly check-in" onClose={onClose} footer={<SubmitButton form={form} label="Send" />}>
      <Text color="muted">How is Dental Shifts working for you?</Text>
      <ChipsField form={form} name="type" label="Type" options={TYPE_OPTIONS} />
      <TextField form={form} name="body" label="Tell us more" multiline />
    </Sheet>
  );
}
