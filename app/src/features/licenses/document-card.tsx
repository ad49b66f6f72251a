import { licensesApi, type ProviderDocument } from '@dental-shifts/domain/licenses/api';
import type { ReactNode } from 'react';
import { useCommand } from '../../core/use-command';
import { Button } from '../../ui/button';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { Card, Row } from '../../ui/layout';
import { Hint, Text } from '../../ui/text';
import { useDisclosure } from '../../ui/use-disclosure';
import { FileButton } from '../uploads/file-button';
import { DOCUMENT_KIND_LABELS, formatExpiry } from './license-text';

export function DocumentCard({ document: { id, kind, expiresOn, file } }: { document: ProviderDocument }): ReactNode {
  const sheet = useDisclosure();
  const deletion = useCommand(licensesApi.deleteDocument, {
    successMessage: 'Document deleted',
    onSuccess: sheet.close,
  });
  return (
    <Card gap={0}>
      <Text variant="subheading">{DOCUMENT_KIND_LABELS[kind === 'cpr' ? kind : 'other']}</Text>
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
