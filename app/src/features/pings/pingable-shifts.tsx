import { formatDate } from '@dental-shifts/domain/local-date';
import { pingsApi, type Ping } from '@dental-shifts/domain/pings/api';
import type { ProviderSummary } from '@dental-shifts/domain/providers/provider-summary';
import { shiftsApi, type OfficeShift } from '@dental-shifts/domain/shifts/api';
import { formatDayTotal, formatOffer } from '@dental-shifts/domain/shifts/terms';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '../../core/navigation';
import { usePagedQuery } from '../../core/queries';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Card } from '../../ui/layout';
import { ListCard, ListRow } from '../../ui/list-row';
import { loadNextPage } from '../../ui/paged-list';
import { QueryView } from '../../ui/query-view';
import { Heading, Hint } from '../../ui/text';
import { PingBadge } from './ping-badge';
import { useSendPings } from './use-send-pings';

interface ShiftRowProps {
  shift: OfficeShift;
  providerId: string;
  sentPing: Ping | undefined;
}

function ShiftRow({ shift, providerId, sentPing }: ShiftRowProps): ReactNode {
  const pings = useSendPings();
  const label = formatDate(shift.localDate, 'long');
  const accessory = sentPing ? (
    <PingBadge ping={sentPing} />
  ) : (
    <Button
      variant="secondary"
      isCompact
      icon="send"
      label="Ping"
      command={pings}
      onPress={() => pings.run({ shiftId: shift.id, providerIds: [providerId] })}
    />
  );
  return (
    <View role="group" aria-label={label}>
      <ListRow
        label={label}
        detail={`${formatOffer(shift.terms)}\n${formatDayTotal(shift.terms)} · ${shift.branchName}`}
        accessory={accessory}
      />
    </View>
  );
}

/** The office's open shifts that match the provider's role and verified states. */
export function PingableShifts({ provider }: { provider: ProviderSummary }): ReactNode {
  const navigation = useAppNavigation();
  const query = usePagedQuery(shiftsApi.listOfficeShifts, { list: 'open' });
  // Only the loaded pages. A repeat of an older ping is refused by the server.
  const recentPings = usePagedQuery(pingsApi.listPings, {}).data;

  function renderShifts(openShifts: OfficeShift[]): ReactNode {
    const shifts = openShifts.filter(
      ({ role, address }) => role === provider.role && provider.verifiedStates.includes(address.state),
    );
    if (shifts.length === 0 && !query.hasNextPage)
      return (
        <Card>
          <EmptyState
            icon="calendarAdd"
            title="No shift to ping them for"
            message={`You have no open ${provider.role} shift that they can work.`}
            action={{ label: 'Post a shift', onPress: () => navigation.navigate('PostShift') }}
          />
        </Card>
      );
    return (
      <ListCard>
        <View style={{ paddingVertical: 12 }}>
          <Heading>Ping for a shift</Heading>
          <Hint>A ping invites them to apply, and lets you message them.</Hint>
        </View>
        {shifts.map((shift) => (
          <ShiftRow
            key={shift.id}
            shift={shift}
            providerId={provider.id}
            sentPing={recentPings?.find((ping) => ping.providerId === provider.id && ping.shift.id === shift.id)}
          />
        ))}
        {query.hasNextPage && <ListRow color="accent" label="Show later shifts" onPress={() => loadNextPage(query)} />}
      </ListCard>
    );
  }

  return (
    <QueryView query={query} skeletonCount={1}>
      {renderShifts}
    </QueryView>
  );
}
