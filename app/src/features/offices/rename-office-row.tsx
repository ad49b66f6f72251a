import { officesApi } from '@dental-shifts/domain/offices/api';
import type { ReactNode } from 'react';
import { useCommand } from '../../core/use-command';
import { FormSheet } from '../../ui/form/form-sheet';
import { TextField } from '../../ui/form/text-field';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { ListCard, ListRow } from '../../ui/list-row';
import { useDisclosure } from '../../ui/use-disclosure';

function RenameSheet({ name, onClose }: { name: string; onClose: () => void }): ReactNode {
  const rename = useCommand(officesApi.renameOffice, { successMessage: 'Name saved', onSuccess: onClose });
  const form = useSchemaForm({
    defaultValues: { name },
    schema: officesApi.renameOffice.input,
    onSubmit: rename.submit,
  });
  return (
    <FormSheet title="Rename your practice" form={form} submitLabel="Save name" onClose={onClose}>
      <TextField
        form={form}
        name="name"
        label="Practice name"
        hint="Professionals see it on every shift."
        autoCapitalize="words"
      />
    </FormSheet>
  );
}

export function RenameOfficeRow({ name }: { name: string }): ReactNode {
  const sheet = useDisclosure();
  return (
    <>
      <ListCard>
        <ListRow icon="building" label="Rename your practice" onPress={sheet.open} />
      </ListCard>
      {sheet.isOpen && <RenameSheet name={name} onClose={sheet.close} />}
    </>
  );
}
