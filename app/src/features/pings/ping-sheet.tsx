import { formatDate } from '@dental-shifts/domain/local-date';
import type { ProviderSummary } from '@dental-shifts/domain/providers/provider-summary';
import { shiftsApi } from '@dental-shifts/domain/shifts/api';
import { formatOffer } from '@dental-shifts/domain/shifts/terms';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../core/navigation';
import { usePagedQuery } from '../../core/queries';
import { EmptyState } from '../../ui/empty-state';
import { Icon } from '../../ui/icon';
import { ListCard, ListRow } from '../../ui/list-row';
import { loadNextPage } from '../../ui/paged-list';
import { QueryView } from '../../ui/query-view';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { useSendPings } from './use-send-pings';

export function PingSheet({ provider, onClose }: { provider: ProviderSummary; onClose: () => void }): ReactNode {
  const navigation = useAppNavigation();
  const query = usePagedQuery(shiftsApi.listOfficeShifts, { list: 'open' });
  const pings = useSendPings(onClose);
  const shifts =
    query.data?.filter(
      ({ role, address }) => role === provider.role && provider.verifiedStates.includes(address.state),
    ) ?? [];

  function openPostShift(): void {
    onClose();
    navigation.navigate('PostShift');
  }

  return (
    <Sheet title={`Ping ${provider.fullName}`} onClose={onClose}>
      <QueryView query={query} skeletonCount={1}>
        {() =>
          shifts.length === 0 && !query.hasNextPage ? (
            <EmptyState
              icon="calendarAdd"
              title={`You have no open ${provider.role} shift that they can work`}
              action={{ label: 'Post a shift', onPress: openPostShift }}
            />
          ) : (
            <>
              <Text color="muted">Choose the shift to invite them to.</Text>
              <ListCard>
                {shifts.map(({ id, localDate, branchName, terms }) => (
                  <ListRow
                    key={id}
                    label={formatDate(localDate, 'long')}
                    detail={`${branchName} · ${formatOffer(terms)}`}
                    accessory={<Icon name="send" color="accent" />}
                    disabled={pings.isPending}
                    onPress={() => pings.run({ shiftId: id, providerIds: [provider.id] })}
                  />
                ))}
                {query.hasNextPage && (
                  <ListRow color="accent" label="Show later shifts" onPress={() => loadNextPage(query)} />
                )}
              </ListCard>
            </>
          )
        }
      </QueryView>
    </Sheet>
  );
}
