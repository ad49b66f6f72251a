import { MAX_DOCUMENT_FILES, licensesApi, type ProviderDocument } from '@dental-shifts/domain/licenses/api';
import { allowBlank } from '@dental-shifts/domain/optional-input';
import { dateInput } from '@dental-shifts/domain/typed-input';
import type { ReactNode } from 'react';
import { useCommand } from '../../core/use-command';
import { Button } from '../../ui/button';
import { toOptions } from '../../ui/chip';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { ChipsField } from '../../ui/form/choice-fields';
import { SubmitButton } from '../../ui/form/submit-button';
import { DateField } from '../../ui/form/typed-fields';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { Card, Row } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';
import { Hint, Text } from '../../ui/text';
import { useDisclosure } from '../../ui/use-disclosure';
import { FileButton } from '../uploads/file-button';
import { UploadsField } from '../uploads/uploads-field';
import { formatExpiry } from './license-card';

const KIND_LABELS = { cpr: 'CPR card', other: 'Other document' };

const documentFormSchema = licensesApi.addDocuments.input.extend({ expiresOn: allowBlank(dateInput) });

export function DocumentCard({ document: { id, kind, expiresOn, file } }: { document: ProviderDocument }): ReactNode {
  const sheet = useDisclosure();
  const deletion = useCommand(licensesApi.deleteDocument, {
    successMessage: 'Document deleted',
    onSuccess: sheet.close,
  });
  return (
    <Card gap={0}>
      <Text variant="subheading">{kind === 'cpr' ? KIND_LABELS.cpr : KIND_LABELS.other}</Text>
      <Hint>{formatExpiry(expiresOn)}</Hint>
      <Row isSpread>
        <FileButton file={file} />
        <Button variant="quiet" isCompact label="Delete" command={deletion} onPress={sheet.open} />
      </Row>
      {sheet.isOpen && (
        <ConfirmSheet
          title="Delete this document?"
          keepLabel="Keep document"
          onClose={sheet.close}
          action={{ label: 'Delete document', command: deletion, onPress: () => deletion.run({ documentId: id }) }}
        >
          <Text>{file.fileName} will be removed for good.</Text>
        </ConfirmSheet>
      )}
    </Card>
  );
}

export function AddDocumentSheet({ onClose }: { onClose: () => void }): ReactNode {
  const add = useCommand(licensesApi.addDocuments, { successMessage: 'Document added', onSuccess: onClose });
  const form = useSchemaForm({
    defaultValues: { kind: 'cpr', expiresOn: '', uploadIds: [] as string[] },
    schema: documentFormSchema,
    onSubmit: add.submit,
  });
  return (
    <Sheet title="Add a document" onClose={onClose} footer={<SubmitButton form={form} label="Save document" />}>
      <ChipsField form={form} name="kind" label="Kind" options={toOptions(KIND_LABELS)} />
      <DateField form={form} name="expiresOn" label="Expiry date" hint="Leave it empty if there is none." />
      <UploadsField form={form} name="uploadIds" label="File" kind="documents" maxCount={MAX_DOCUMENT_FILES} />
    </Sheet>
  );
}
