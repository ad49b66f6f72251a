import type { RequestOf } from '@dental-shifts/domain/endpoint';
import { shiftsApi } from '@dental-shifts/domain/shifts/api';
import { useCommand } from '../../core/use-command';
import { useSchemaForm, type Form } from '../../ui/form/use-schema-form';

type NotesValues = RequestOf<typeof shiftsApi.editShiftNotes>;

export function useNotesForm(defaultValues: NotesValues, onSaved: () => void): Form<NotesValues> {
  const edit = useCommand(shiftsApi.editShiftNotes, { successMessage: 'Notes saved', onSuccess: onSaved });
  return useSchemaForm({ defaultValues, schema: shiftsApi.editShiftNotes.input, onSubmit: edit.submit });
}
