import { applicationsApi } from '@dental-shifts/domain/applications/api';
import { formatCount } from '@dental-shifts/domain/plural';
import { ROLE_LABELS } from '@dental-shifts/domain/roles';
import { shiftsApi, type OfficeShift } from '@dental-shifts/domain/shifts/api';
import { useState, type ReactNode } from 'react';
import type { ScreenProps } from '../../core/navigation';
import { useApiQuery } from '../../core/queries';
import { EmptyState } from '../../ui/empty-state';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { Hint, SectionTitle } from '../../ui/text';
import { SeriesApplicantCard } from '../applications/series-applicant-card';
import { DateChecklist, type ChecklistDate } from '../shift-cards/date-checklist';
import { useBatchReport } from '../shift-cards/use-batch-report';
import { CancelShiftsButton } from './cancel-shifts-button';

function toChecklistDate({ id, localDate, bookedProviderName, applicantCount }: OfficeShift): ChecklistDate {
  return {
    shiftId: id,
    localDate,
    isSelectable: true,
    detail: bookedProviderName ? `Booked: ${bookedProviderName}` : `Open · ${formatCount(applicantCount, 'applicant')}`,
  };
}

export function SeriesScreen({ route }: ScreenProps<'Series'>): ReactNode {
  const { seriesId } = route.params;
  const shiftsQuery = useApiQuery(shiftsApi.listSeriesShifts, { seriesId });
  const applicantsQuery = useApiQuery(applicationsApi.listSeriesApplicants, { seriesId });
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [reportCard, reportBatch] = useBatchReport();

  const shifts = shiftsQuery.data ?? [];
  const [firstShift] = shifts;
  const openCount = shifts.filter(({ status }) => status === 'open').length;
  const selectedShifts = shifts.filter(({ id }) => selectedIds.includes(id));
  const footer = (selectedShifts.length > 0 || reportCard) && (
    <>
      {reportCard}
      {selectedShifts.length > 0 && <CancelShiftsButton shifts={selectedShifts} reportBatch={reportBatch} />}
    </>
  );

  if (!firstShift) {
    return (
      <Screen title="Series" footer={footer}>
        <QueryView query={shiftsQuery}>
          {() => <EmptyState icon="calendar" title="This series has no dates left" />}
        </QueryView>
      </Screen>
    );
  }
  return (
    <Screen
      title={`${ROLE_LABELS[firstShift.role]} series`}
      subtitle={`${firstShift.branchName} · ${shifts.length - openCount} booked, ${openCount} open`}
      footer={footer}
    >
      <SectionTitle>Who covers the most</SectionTitle>
      <QueryView query={applicantsQuery} skeletonCount={1}>
        {(applicants) =>
          applicants.map((applicant) => (
            <SeriesApplicantCard
              key={applicant.provider.id}
              applicant={applicant}
              branchId={firstShift.branchId}
              openCount={openCount}
              reportBatch={reportBatch}
            />
          ))
        }
      </QueryView>
      {applicantsQuery.data?.length === 0 && (
        <Hint>{openCount === 0 ? 'Every date is booked.' : 'Nobody has applied for the open dates yet.'}</Hint>
      )}
      <SectionTitle>All dates. Select any to cancel them</SectionTitle>
      <DateChecklist dates={shifts.map(toChecklistDate)} selectedIds={selectedIds} onChange={setSelectedIds} />
    </Screen>
  );
}
