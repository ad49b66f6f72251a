import { hiringApi } from '@dental-shifts/domain/hiring/api';
import { listApplicationActions } from '@dental-shifts/domain/marketplace/actions';
import { marketplaceApi, type ProviderShift } from '@dental-shifts/domain/marketplace/api';
import { formatCount } from '@dental-shifts/domain/plural';
import { formatWorkplace } from '@dental-shifts/domain/shifts/shift-summary';
import { formatDayTotal, formatOffer } from '@dental-shifts/domain/shifts/terms';
import { useState, type ReactNode } from 'react';
import type { ScreenProps } from '../../core/navigation';
import { useApiQuery } from '../../core/queries';
import { useCommand } from '../../core/use-command';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Notice } from '../../ui/notice';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { useBatchReport } from '../shift-cards/use-batch-report';
import { DateChecklist, type ChecklistDate } from '../shift-cards/date-checklist';
import { COMMITMENT_MESSAGE } from './apply-prompts';

function findObstacle(shift: ProviderShift): string | null {
  if (shift.hasClash) return 'Clashes with a booking';
  if (listApplicationActions(shift).includes('apply')) return null;
  return shift.application?.endReason === 'officeDeclined' ? 'Declined' : 'Applied';
}

function toChecklistDate(shift: ProviderShift): ChecklistDate & { shiftVersion: number } {
  const { id: shiftId, version: shiftVersion, localDate, terms } = shift;
  const obstacle = findObstacle(shift);
  return {
    shiftId,
    shiftVersion,
    localDate,
    isSelectable: obstacle === null,
    detail: obstacle ?? `${formatOffer(terms)} · ${formatDayTotal(terms)}`,
  };
}

export function SeriesDatesScreen({ route }: ScreenProps<'Series'>): ReactNode {
  const query = useApiQuery(marketplaceApi.listSeriesDates, { seriesId: route.params.seriesId });
  const [firstShift] = query.data ?? [];
  const isInstant =
    useApiQuery(marketplaceApi.getShift, { shiftId: firstShift?.id ?? '' }, { isEnabled: firstShift !== undefined })
      .data?.canBookInstantly ?? false;
  const [chosenIds, setChosenIds] = useState<string[] | null>(null);
  const [reportCard, reportBatch] = useBatchReport();
  const application = useCommand(hiringApi.applyToShifts);

  const dates = query.data?.map(toChecklistDate) ?? [];
  const selected = dates.filter(({ shiftId, isSelectable }) => isSelectable && (chosenIds?.includes(shiftId) ?? true));

  function applyToSelected(): void {
    const shifts = selected.map(({ shiftId, shiftVersion }) => ({
      shiftId,
      shiftVersion,
      acceptsInstantBooking: isInstant,
    }));
    reportBatch(isInstant ? 'Booked' : 'Applied to', selected, application.submit({ shifts }));
  }

  const footer = (selected.length > 0 || reportCard) && (
    <>
      {reportCard}
      {isInstant && <Notice icon="zap">{COMMITMENT_MESSAGE}</Notice>}
      {selected.length > 0 && (
        <Button
          label={`${isInstant ? 'Book' : 'Apply to'} ${formatCount(selected.length, 'date')}`}
          command={application}
          onPress={applyToSelected}
        />
      )}
    </>
  );
  return (
    <Screen title="Choose your dates" subtitle={firstShift && formatWorkplace(firstShift)} footer={footer}>
      <QueryView query={query}>
        {() =>
          dates.length > 0 ? (
            <DateChecklist dates={dates} selectedIds={selected.map(({ shiftId }) => shiftId)} onChange={setChosenIds} />
          ) : (
            <EmptyState
              icon="calendar"
              title="No dates of this series are open"
              message="Dates that you are booked for are in My Schedule."
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
