import { hiringApi } from '@dental-shifts/domain/hiring/api';
import { listApplicationActions } from '@dental-shifts/domain/marketplace/actions';
import { marketplaceApi, type ProviderShift } from '@dental-shifts/domain/marketplace/api';
import { formatMoney } from '@dental-shifts/domain/money';
import { formatCount } from '@dental-shifts/domain/plural';
import { formatWorkplace } from '@dental-shifts/domain/shifts/shift-summary';
import { calculateTotalCents, formatOffer } from '@dental-shifts/domain/shifts/terms';
import { useState, type ReactNode } from 'react';
import { useAppNavigation, type ScreenProps } from '../../core/navigation';
import { useApiQuery } from '../../core/queries';
import { useCommand } from '../../core/use-command';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Notice } from '../../ui/notice';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { Sheet } from '../../ui/sheet';
import { SectionTitle } from '../../ui/text';
import { useDisclosure } from '../../ui/use-disclosure';
import { DateChecklist, type ChecklistDate } from '../shift-cards/date-checklist';
import { useBatchReport } from '../shift-cards/use-batch-report';
import { AppliedDates } from './applied-dates';
import { COMMITMENT_MESSAGE, IneligibleContent, PROMPT_TITLES } from './apply-prompts';

function hasActiveApplication(shift: ProviderShift): boolean {
  return listApplicationActions(shift).includes('withdraw');
}

function findUnavailableReason(shift: ProviderShift): string | null {
  if (shift.hasClash) return 'Clashes with a booking';
  return listApplicationActions(shift).includes('apply') ? null : 'The office declined';
}

function toChecklistDate(shift: ProviderShift): ChecklistDate & { shiftVersion: number } {
  const { id: shiftId, version: shiftVersion, localDate, terms } = shift;
  const reason = findUnavailableReason(shift);
  const detail = reason ?? `${formatOffer(terms)} · ${formatMoney(calculateTotalCents(terms))}`;
  return { shiftId, shiftVersion, localDate, detail, isSelectable: reason === null };
}

export function SeriesDatesScreen({ route }: ScreenProps<'Series'>): ReactNode {
  const navigation = useAppNavigation();
  const query = useApiQuery(marketplaceApi.listSeriesDates, { seriesId: route.params.seriesId });
  const shifts = query.data ?? [];
  const appliedShifts = shifts.filter(hasActiveApplication);
  const dates = shifts.filter((shift) => !hasActiveApplication(shift)).map(toChecklistDate);

  // Until the provider chooses, every date is selected, unless they have already applied to some.
  const [chosenIds, setChosenIds] = useState<string[] | null>(null);
  const selected = dates.filter(
    ({ shiftId, isSelectable }) => isSelectable && (chosenIds?.includes(shiftId) ?? appliedShifts.length === 0),
  );

  const firstShift = useApiQuery(
    marketplaceApi.getShift,
    { shiftId: shifts[0]?.id ?? '' },
    { isEnabled: shifts.length > 0 },
  ).data;
  const isInstant = firstShift?.canBookInstantly ?? false;
  const ineligibleSheet = useDisclosure();
  const [reportCard, reportBatch] = useBatchReport();
  const application = useCommand(hiringApi.applyToShifts, { onSuccess: () => setChosenIds([]) });

  function applyToSelected(): void {
    const inputs = selected.map(({ shiftId, shiftVersion }) => ({
      shiftId,
      shiftVersion,
      acceptsInstantBooking: isInstant,
    }));
    reportBatch(isInstant ? 'Booked' : 'Applied to', selected, application.submit({ shifts: inputs }));
  }

  const footer = (selected.length > 0 || reportCard) && (
    <>
      {reportCard}
      {isInstant && <Notice icon="zap">{COMMITMENT_MESSAGE}</Notice>}
      {selected.length > 0 && firstShift && (
        <Button
          label={`${isInstant ? 'Book' : 'Apply to'} ${formatCount(selected.length, 'date')}`}
          command={application}
          onPress={firstShift.ineligibility ? ineligibleSheet.open : applyToSelected}
        />
      )}
    </>
  );

  function renderDates(): ReactNode {
    if (shifts.length === 0) {
      const action = { label: 'See My Schedule', onPress: () => navigation.popTo('Tabs', { screen: 'Schedule' }) };
      return <EmptyState icon="calendar" title="No dates of this series are open" action={action} />;
    }
    return (
      <>
        {appliedShifts.length > 0 && <AppliedDates shifts={appliedShifts} reportBatch={reportBatch} />}
        {appliedShifts.length > 0 && dates.length > 0 && <SectionTitle>Other open dates</SectionTitle>}
        {dates.length > 0 && (
          <DateChecklist
            dates={dates}
            selectedIds={selected.map(({ shiftId }) => shiftId)}
            onChange={setChosenIds}
            onOpen={(shiftId) => navigation.push('Shift', { shiftId })}
          />
        )}
      </>
    );
  }

  return (
    <Screen title="Choose your dates" subtitle={shifts[0] && formatWorkplace(shifts[0])} footer={footer}>
      <QueryView query={query}>{renderDates}</QueryView>
      {ineligibleSheet.isOpen && firstShift && (
        <Sheet title={PROMPT_TITLES.ineligible} onClose={ineligibleSheet.close}>
          <IneligibleContent shift={firstShift} onClose={ineligibleSheet.close} />
        </Sheet>
      )}
    </Screen>
  );
}
