import { formatAddress } from '@dental-shifts/domain/address';
import { officesApi } from '@dental-shifts/domain/offices/api';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../core/navigation';
import { useApiQuery } from '../../core/queries';
import { useCurrentUser } from '../../core/session';
import { Avatar } from '../../ui/avatar';
import { Card, Row, Stack } from '../../ui/layout';
import { ListCard, ListRow } from '../../ui/list-row';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { Hint, SectionTitle, Text } from '../../ui/text';
import { AccountSections } from '../accounts/account-sections';
import { BellButton } from '../notifications/bell-button';
import { PushDeniedBanner } from '../notifications/push-denied-banner';

export function SettingsScreen(): ReactNode {
  const navigation = useAppNavigation();
  const { kind, email } = useCurrentUser();
  const isOwner = kind === 'officeOwner';
  return (
    <Screen isRoot title="Settings" headerActions={<BellButton />}>
      <PushDeniedBanner />
      <QueryView query={useApiQuery(officesApi.getOffice, {})} skeletonCount={2}>
        {({ name, branches }) => (
          <>
            <Card>
              <Row gap={12}>
                <Avatar name={name} />
                <Stack gap={0} isFlexible>
                  <Text variant="subheading">{name}</Text>
                  <Hint>
                    {isOwner ? 'Owner' : 'Delegate'} · {email}
                  </Hint>
                </Stack>
              </Row>
            </Card>
            {isOwner && (
              <ListCard>
                <ListRow
                  icon="people"
                  label="Delegates"
                  detail="Let your team post and confirm shifts"
                  onPress={() => navigation.navigate('Delegates')}
                />
              </ListCard>
            )}
            <SectionTitle>Branches</SectionTitle>
            <ListCard>
              {branches.map((branch) => (
                <ListRow
                  key={branch.id}
                  icon="building"
                  label={branch.name}
                  detail={formatAddress(branch.address)}
                  onPress={isOwner ? () => navigation.navigate('Branch', { branchId: branch.id }) : undefined}
                />
              ))}
              {isOwner && (
                <ListRow
                  icon="plus"
                  color="accent"
                  label="Add a branch"
                  onPress={() => navigation.navigate('Branch')}
                />
              )}
            </ListCard>
            {!isOwner && <Hint>Only the owner can change branches and delegates.</Hint>}
          </>
        )}
      </QueryView>
      <AccountSections />
    </Screen>
  );
}
