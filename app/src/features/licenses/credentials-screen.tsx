import { licensesApi } from '@dental-shifts/domain/licenses/api';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../core/navigation';
import { useApiQuery } from '../../core/queries';
import { Button } from '../../ui/button';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { SectionTitle } from '../../ui/text';
import { useDisclosure } from '../../ui/use-disclosure';
import { AddDocumentSheet, DocumentCard } from './documents';
import { LicenseCard } from './license-card';

export function CredentialsScreen(): ReactNode {
  const navigation = useAppNavigation();
  const documentSheet = useDisclosure();
  return (
    <Screen title="Licenses and documents" width="form">
      <QueryView query={useApiQuery(licensesApi.listCredentials, {})}>
        {({ licenses, documents }) => (
          <>
            {licenses.map((license) => (
              <LicenseCard key={license.id} license={license} />
            ))}
            <Button
              variant="secondary"
              icon="plus"
              label="Add another state"
              onPress={() => navigation.navigate('License')}
            />
            <Button
              variant="link"
              label="Change name or role"
              onPress={() => navigation.navigate('License', { state: licenses[0]?.state, change: 'identity' })}
            />
            <SectionTitle>Other documents</SectionTitle>
            {documents.map((providerDocument) => (
              <DocumentCard key={providerDocument.id} document={providerDocument} />
            ))}
            <Button variant="secondary" icon="plus" label="Add a document" onPress={documentSheet.open} />
          </>
        )}
      </QueryView>
      {documentSheet.isOpen && <AddDocumentSheet onClose={documentSheet.close} />}
    </Screen>
  );
}
