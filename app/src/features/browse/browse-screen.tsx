import { browseApi } from '@dental-shifts/domain/browse/api';
import { MAX_COMMUTE_MILES } from '@dental-shifts/domain/distance';
import { officesApi } from '@dental-shifts/domain/offices/api';
import { useState, type ReactNode } from 'react';
import { useAppNavigation } from '../../core/navigation';
import { useApiQuery, usePagedQuery } from '../../core/queries';
import type { EmptyStateProps } from '../../ui/empty-state';
import { Row, Stack } from '../../ui/layout';
import { PagedList } from '../../ui/paged-list';
import { QueryView } from '../../ui/query-view';
import { ListScreen } from '../../ui/screen';
import { useIsSplit } from '../../ui/theme';
import { TouchableCard } from '../../ui/touchable';
import { BellButton } from '../notifications/bell-button';
import { BranchSwitcher } from '../offices/branch-switcher';
import { useSelectedBranch } from '../offices/use-selected-branch';
import { ProviderIdentity } from '../provider-cards/provider-identity';
import { ProviderPane } from './provider-screen';
import { SearchFilters, type Filters } from './search-filters';

const DEFAULT_FILTERS: Filters = { maxMiles: 25, list: 'all' };

const EMPTY_STATES: Record<Filters['list'], EmptyStateProps> = {
  all: { icon: 'people', title: 'No professionals match', message: 'Try a wider distance or another role.' },
  favorites: {
    icon: 'heart',
    title: 'No favorites match',
    message: 'Add favorites from their profiles. They hear of your new shifts.',
  },
};

function ProviderSearch({ branchId }: { branchId: string }): ReactNode {
  const navigation = useAppNavigation();
  const isSplit = useIsSplit();
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  const [selectedId, setSelectedId] = useState<string>();
  const query = usePagedQuery(browseApi.searchProviders, { branchId, ...filters });
  const selected = isSplit ? (query.data?.find(({ id }) => id === selectedId) ?? query.data?.[0]) : undefined;
  const widenAction = {
    label: `Search ${MAX_COMMUTE_MILES} mi`,
    onPress: () => setFilters({ ...filters, maxMiles: MAX_COMMUTE_MILES }),
  };

  function openProvider(providerId: string): void {
    if (isSplit) setSelectedId(providerId);
    else navigation.navigate('Provider', { providerId, branchId });
  }

  return (
    <Row gap={24} align="stretch" isFlexible>
      <Stack isFlexible>
        <Row isWrapping>
          {!isSplit && <BranchSwitcher />}
          <SearchFilters filters={filters} onChange={setFilters} />
        </Row>
        <PagedList
          query={query}
          getKey={({ id }) => id}
          empty={{
            ...EMPTY_STATES[filters.list],
            action: filters.maxMiles < MAX_COMMUTE_MILES ? widenAction : undefined,
          }}
          renderItem={(provider) => (
            <TouchableCard isHighlighted={provider === selected} onPress={() => openProvider(provider.id)}>
              <ProviderIdentity provider={provider} showsRole />
            </TouchableCard>
          )}
        />
      </Stack>
      {selected && <ProviderPane key={selected.id} provider={selected} />}
    </Row>
  );
}

export function BrowseScreen(): ReactNode {
  const isSplit = useIsSplit();
  const { office, branch = office?.branches[0] } = useSelectedBranch();
  return (
    <ListScreen
      isRoot
      title="Browse"
      subtitle="Verified professionals, nearest first"
      width={isSplit ? 'full' : 'readable'}
      headerActions={
        <Row gap={12}>
          {isSplit && <BranchSwitcher />}
          <BellButton />
        </Row>
      }
    >
      <QueryView query={useApiQuery(officesApi.getOffice, {})}>
        {() => branch && <ProviderSearch branchId={branch.id} />}
      </QueryView>
    </ListScreen>
  );
}
