import { browseApi } from '@dental-shifts/domain/browse/api';
import { formatCount } from '@dental-shifts/domain/plural';
import type { ProviderSummary } from '@dental-shifts/domain/providers/provider-summary';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../core/navigation';
import { useApiQuery } from '../../core/queries';
import { Button } from '../../ui/button';
import { Card } from '../../ui/layout';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { useDisclosure } from '../../ui/use-disclosure';
import { ModerationMenu } from '../moderation/moderation-menu';
import { PingSheet } from '../pings/ping-sheet';
import { FavoriteButton } from '../provider-cards/favorite-button';
import { ProviderIdentity } from '../provider-cards/provider-identity';
import { NotesCard } from '../shift-cards/notes-card';

function renderProfile(provider: ProviderSummary): ReactNode {
  const { experienceYears, skills, software } = provider;
  return (
    <>
      <Card>
        <ProviderIdentity provider={provider} showsRole />
      </Card>
      <NotesCard
        notesByLabel={{
          'Experience (self-reported)': experienceYears === null ? '' : formatCount(experienceYears, 'year'),
          'Skills (self-reported)': skills.join(', '),
          'Software (self-reported)': software.join(', '),
        }}
      />
      <FavoriteButton provider={provider} />
    </>
  );
}

export function ProviderScreen({ route }: ScreenProps<'Provider'>): ReactNode {
  const { providerId, branchId } = route.params;
  const pingSheet = useDisclosure();
  const query = useApiQuery(browseApi.getProvider, { providerId, branchId });
  const provider = query.data;
  return (
    <Screen
      title="Professional"
      width="form"
      headerActions={provider && <ModerationMenu counterpartId={providerId} name={provider.fullName} />}
      footer={provider && <Button icon="send" label="Ping for a shift" requiresConnection onPress={pingSheet.open} />}
    >
      <QueryView query={query} skeletonCount={2}>
        {renderProfile}
      </QueryView>
      {provider && pingSheet.isOpen && <PingSheet provider={provider} onClose={pingSheet.close} />}
    </Screen>
  );
}
