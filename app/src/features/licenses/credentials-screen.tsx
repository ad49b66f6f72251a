import { licensesApi } from '@dental-shifts/domain/licenses/api';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../core/navigation';
import { useApiQuery } from '../../core/queries';
import { ListCard, ListRow } from '../../ui/list-row';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { SectionTitle } from '../../ui/text';
import { useDisclosure } from '../../ui/use-disclosure';
import { AddDocumentSheet } from './add-document-sheet';
import { DocumentCard } from './document-card';
import { LicenseCard } from './license-card';

export function CredentialsScreen(): ReactNode {
  const navigation = useAppNavigation();
  const documentSheet = useDisclosure();
  return (
    <Screen title="Licenses and documents" width="form">
      <QueryView query={useApiQuery(licensesApi.listCredentials, {})}>
        {({ licenses, documents }) => (
          <>
            {licenses.map((license, index) => (
              <LicenseCard
                key={license.id}
                license={license}
                hasNewerCopy={licenses.slice(index + 1).some(({ state }) => state === license.state)}
              />
            ))}
            <ListCard>
              <ListRow
                icon="plus"
                color="accent"
                label="Add another state"
                onPress={() => navigation.navigate('License')}
              />
              <ListRow
                icon="person"
                label="Change name or role"
                onPress={() => navigation.navigate('License', { state: licenses[0]?.state, change: 'identity' })}
              />
            </ListCard>
            <SectionTitle>Other documents</SectionTitle>
            {documents.map((providerDocument) => (
              <DocumentCard key={providerDocument.id} document={providerDocument} />
            ))}
            <ListCard>
              <ListRow
                icon="plus"
                color="accent"
                label="Add a document"
                detail="A CPR card or another certificate"
                onPress={documentSheet.open}
              />
            </ListCard>
          </>
        )}
      </QueryView>
      {documentSheet.isOpen && <AddDocumentSheet onClose={documentSheet.close} />}
    </Screen>
  );
}
