import { checkInsApi } from '@dental-shifts/domain/check-ins/api';
import type { ReactNode } from 'react';
import { useCommand } from '../../core/use-command';
import { toOptions } from '../../ui/chip';
import { ChipsField } from '../../ui/form/choice-fields';
import { FormSheet } from '../../ui/form/form-sheet';
import { TextField } from '../../ui/form/text-field';
import { useSchemaForm } from '../../ui/form/use-schema-form';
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
    <FormSheet title="Monthly check-in" form={form} submitLabel="Send" onClose={onClose}>
      <Text color="muted">How is Dental Shifts working for you?</Text>
      <ChipsField form={form} name="type" label="Type" options={TYPE_OPTIONS} />
      <TextField form={form} name="body" label="Tell us more" multiline />
    </FormSheet>
  );
}
