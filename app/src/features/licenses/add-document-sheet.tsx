import { MAX_DOCUMENT_FILES, licensesApi } from '@dental-shifts/domain/licenses/api';
import { allowBlank } from '@dental-shifts/domain/optional-input';
import { dateInput } from '@dental-shifts/domain/typed-input';
import type { ReactNode } from 'react';
import { useCommand } from '../../core/use-command';
import { toOptions } from '../../ui/chip';
import { ChipsField } from '../../ui/form/choice-fields';
import { FormSheet } from '../../ui/form/form-sheet';
import { DateField } from '../../ui/form/typed-fields';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { UploadsField } from '../uploads/uploads-field';
import { DOCUMENT_KIND_LABELS } from './license-text';

const documentFormSchema = licensesApi.addDocuments.input.extend({ expiresOn: allowBlank(dateInput) });

export function AddDocumentSheet({ onClose }: { onClose: () => void }): ReactNode {
  const add = useCommand(licensesApi.addDocuments, { successMessage: 'Document added', onSuccess: onClose });
  const form = useSchemaForm({
    defaultValues: { kind: 'cpr', expiresOn: '', uploadIds: [] as string[] },
    schema: documentFormSchema,
    onSubmit: add.submit,
  });
  return (
    <FormSheet title="Add a document" form={form} submitLabel="Save document" onClose={onClose}>
      <ChipsField form={form} name="kind" label="Kind" options={toOptions(DOCUMENT_KIND_LABELS)} />
      <DateField form={form} name="expiresOn" label="Expiry date" hint="Leave it empty if there is none." />
      <UploadsField form={form} name="uploadIds" label="File" kind="documents" maxCount={MAX_DOCUMENT_FILES} />
    </FormSheet>
  );
}
