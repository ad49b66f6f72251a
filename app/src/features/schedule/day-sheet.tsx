import { formatDate } from '@dental-shifts/domain/local-date';
import { marketplaceApi, type ProviderShift } from '@dental-shifts/domain/marketplace/api';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { usePagedQuery } from '../../core/queries';
import { EmptyState } from '../../ui/empty-state';
import { QueryView } from '../../ui/query-view';
import { Sheet } from '../../ui/sheet';
import { SectionTitle, Text } from '../../ui/text';
import { useSearchOrigin } from '../distance/use-search-origin';
import { ProviderShiftCard } from '../shift-cards/provider-shift-card';
import { ShowMoreButton } from './show-more-button';

/** Offers the Marketplace's shifts for a `date` on which the provider has no booking or application. */
function FreeDay({ date, onOpenShift }: { date: string; onOpenShift: () => void }): ReactNode {
  const { coordinates } = useSearchOrigin();
  const query = usePagedQuery(marketplaceApi.searchShifts, { fromDate: date, toDate: date, ...coordinates });
  return (
    <>
      <Text>You have no shifts on this day.</Text>
      <SectionTitle>Open shifts nearby</SectionTitle>
      <QueryView query={query} skeletonCount={1}>
        {(shifts) =>
          shifts.length === 0 ? (
            <Text color="muted">None are posted yet.</Text>
          ) : (
            shifts.map((shift) => <ProviderShiftCard key={shift.id} shift={shift} showsDistance onOpen={onOpenShift} />)
          )
        }
      </QueryView>
      <ShowMoreButton query={query} />
    </>
  );
}

interface DaySheetProps {
  date: string;
  isPast: boolean;
  monthQuery: UseQueryResult<ProviderShift[]>;
  onClose: () => void;
}

export function DaySheet({ date, isPast, monthQuery, onClose }: DaySheetProps): ReactNode {
  function renderShifts(monthShifts: ProviderShift[]): ReactNode {
    const shifts = monthShifts.filter(({ localDate }) => localDate === date);
    if (shifts.length > 0)
      return shifts.map((shift) => <ProviderShiftCard key={shift.id} shift={shift} onOpen={onClose} />);
    if (isPast) return <EmptyState icon="calendar" title="No shifts on this day" />;
    return <FreeDay date={date} onOpenShift={onClose} />;
  }

  return (
    <Sheet title={formatDate(date, 'long')} onClose={onClose}>
      <QueryView query={monthQuery} skeletonCount={1}>
        {renderShifts}
      </QueryView>
    </Sheet>
  );
}
