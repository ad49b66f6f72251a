import { browseApi } from '@dental-shifts/domain/browse/api';
import { MAX_COMMUTE_MILES } from '@dental-shifts/domain/distance';
import { officesApi } from '@dental-shifts/domain/offices/api';
import { ROLE_LABELS, type Role } from '@dental-shifts/domain/roles';
import { useState, type ReactNode } from 'react';
import { useAppNavigation } from '../../core/navigation';
import { useApiQuery, usePagedQuery } from '../../core/queries';
import { Chip, toOptions } from '../../ui/chip';
import { Row } from '../../ui/layout';
import { MenuChip } from '../../ui/menu-chip';
import { PagedList } from '../../ui/paged-list';
import { QueryView } from '../../ui/query-view';
import { ListScreen } from '../../ui/screen';
import { TouchableCard } from '../../ui/touchable';
import { DISTANCE_OPTIONS } from '../distance/distance-options';
import { BellButton } from '../notifications/bell-button';
import { BranchSwitcher, useSelectedBranch } from '../offices/branch-switcher';
import { ProviderIdentity } from '../provider-cards/provider-identity';

const DEFAULT_MILES = 25;
const ROLE_OPTIONS = [{ value: undefined, label: 'All roles' }, ...toOptions(ROLE_LABELS)];

function ProviderSearch({ branchId }: { branchId: string }): ReactNode {
  const navigation = useAppNavigation();
  const [role, setRole] = useState<Role>();
  const [maxMiles, setMaxMiles] = useState(DEFAULT_MILES);
  const [isFavoritesOnly, setIsFavoritesOnly] = useState(false);
  const widenAction = { label: `Search ${MAX_COMMUTE_MILES} mi`, onPress: () => setMaxMiles(MAX_COMMUTE_MILES) };
  return (
    <>
      <Row isWrapping>
        <BranchSwitcher />
        <MenuChip
          title="Role"
          isActive={role !== undefined}
          options={ROLE_OPTIONS}
          selected={role}
          onSelect={setRole}
        />
        <MenuChip title="Distance" isActive options={DISTANCE_OPTIONS} selected={maxMiles} onSelect={setMaxMiles} />
        <Chip
          role="checkbox"
          aria-checked={isFavoritesOnly}
          icon={isFavoritesOnly ? 'check' : 'heart'}
          label="Favorites"
          isActive={isFavoritesOnly}
          onPress={() => setIsFavoritesOnly(!isFavoritesOnly)}
        />
      </Row>
      <PagedList
        query={usePagedQuery(browseApi.searchProviders, {
          branchId,
          role,
          maxMiles,
          list: isFavoritesOnly ? 'favorites' : 'all',
        })}
        getKey={({ id }) => id}
        empty={{
          icon: 'people',
          title: 'No professionals match',
          message: 'Try a wider distance or fewer filters.',
          action: maxMiles < MAX_COMMUTE_MILES ? widenAction : undefined,
        }}
        renderItem={(provider) => (
          <TouchableCard onPress={() => navigation.navigate('Provider', { providerId: provider.id, branchId })}>
            <ProviderIdentity provider={provider} showsRole />
          </TouchableCard>
        )}
      />
    </>
  );
}

export function BrowseScreen(): ReactNode {
  const { office, branch = office?.branches[0] } = useSelectedBranch();
  return (
    <ListScreen isRoot title="Browse" subtitle="Verified professionals near you" headerActions={<BellButton />}>
      <QueryView query={useApiQuery(officesApi.getOffice, {})}>
        {() => branch && <ProviderSearch branchId={branch.id} />}
      </QueryView>
    </ListScreen>
  );
}
