import { formatAddress } from '@dental-shifts/domain/address';
import { officesApi, type Branch } from '@dental-shifts/domain/offices/api';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../core/navigation';
import { useApiQuery } from '../../core/queries';
import { useCurrentUser } from '../../core/session';
import { Card } from '../../ui/layout';
import { ListCard, ListRow } from '../../ui/list-row';
import { QueryView } from '../../ui/query-view';
import { Hint, SectionTitle } from '../../ui/text';
import { AccountIdentity } from '../accounts/account-identity';
import { AccountTab } from '../accounts/account-tab';
import { RenameOfficeRow } from './rename-office-row';

function BranchList({ branches, isEditable }: { branches: Branch[]; isEditable: boolean }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <ListCard>
      {branches.map((branch) => (
        <ListRow
          key={branch.id}
          icon="building"
          label={branch.name}
          detail={formatAddress(branch.address)}
          onPress={isEditable ? () => navigation.navigate('Branch', { branchId: branch.id }) : undefined}
        />
      ))}
      {isEditable && (
        <ListRow icon="plus" color="accent" label="Add a branch" onPress={() => navigation.navigate('Branch')} />
      )}
    </ListCard>
  );
}

function TeamSection(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <>
      <SectionTitle>Team</SectionTitle>
      <ListCard>
        <ListRow
          icon="people"
          label="Delegates"
          detail="Let your team post and confirm shifts"
          onPress={() => navigation.navigate('Delegates')}
        />
      </ListCard>
    </>
  );
}

export function SettingsScreen(): ReactNode {
  const isOwner = useCurrentUser().kind === 'officeOwner';
  const query = useApiQuery(officesApi.getOffice, {});
  const summary = query.data && (
    <Card>
      <AccountIdentity name={query.data.name} roleLabel={isOwner ? 'Owner' : 'Delegate'} />
    </Card>
  );
  return (
    <AccountTab title="Settings" summary={summary}>
      <SectionTitle>Branches</SectionTitle>
      <QueryView query={query} skeletonCount={2}>
        {({ branches }) => <BranchList branches={branches} isEditable={isOwner} />}
      </QueryView>
      {isOwner && query.data && <RenameOfficeRow name={query.data.name} />}
      {isOwner ? <TeamSection /> : <Hint>Only the owner can change branches and delegates.</Hint>}
    </AccountTab>
  );
}
