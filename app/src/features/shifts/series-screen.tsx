import { applicationsApi } from '@dental-shifts/domain/applications/api';
import { ROLE_LABELS } from '@dental-shifts/domain/roles';
import { shiftsApi, type OfficeShift } from '@dental-shifts/domain/shifts/api';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../core/navigation';
import { useApiQuery } from '../../core/queries';
import { EmptyState } from '../../ui/empty-state';
import { Notice } from '../../ui/notice';
import { QueryView } from '../../ui/query-view';
import { Screen, ScrollArea } from '../../ui/screen';
import { SectionTitle } from '../../ui/text';
import { SeriesApplicantCard } from '../applications/series-applicant-card';
import { useBatchReport } from '../shift-cards/use-batch-report';
import { DetailPane } from './split-layout';
import { SeriesDates } from './series-dates';
import { SuggestionsLink } from './suggestions-link';

function countOpenShifts(shifts: OfficeShift[]): number {
  return shifts.filter(({ status }) => status === 'open').length;
}

function getHeader(shifts: OfficeShift[] = []): { title: string; subtitle?: string } {
  const [firstShift] = shifts;
  if (!firstShift) return { title: 'Series' };
  const openCount = countOpenShifts(shifts);
  return {
    title: `${ROLE_LABELS[firstShift.role]} series`,
    subtitle: `${firstShift.branchName} · ${shifts.length - openCount} booked, ${openCount} open`,
  };
}

function SeriesDetails({ seriesId, shifts }: { seriesId: string; shifts: OfficeShift[] }): ReactNode {
  const applicantsQuery = useApiQuery(applicationsApi.listSeriesApplicants, { seriesId });
  const [reportCard, reportBatch] = useBatchReport();
  const branchId = shifts[0]?.branchId;
  if (!branchId) return <EmptyState icon="calendar" title="This series has no dates left" />;

  const firstOpenShift = shifts.find(({ status }) => status === 'open');
  const cardProps = { branchId, openCount: countOpenShifts(shifts), reportBatch };
  return (
    <>
      {reportCard}
      {firstOpenShift && (
        <>
          <SectionTitle>Who covers the most open dates</SectionTitle>
          <QueryView query={applicantsQuery} skeletonCount={1}>
            {(applicants) =>
              applicants.map((applicant) => (
                <SeriesApplicantCard key={applicant.provider.id} applicant={applicant} {...cardProps} />
              ))
            }
          </QueryView>
          {applicantsQuery.data?.length === 0 && (
            <Notice icon="people">Applicants appear here the moment they apply.</Notice>
          )}
          <SuggestionsLink shiftId={firstOpenShift.id} />
        </>
      )}
      <SeriesDates shifts={shifts} />
    </>
  );
}

export function SeriesScreen({ route }: ScreenProps<'Series'>): ReactNode {
  const { seriesId } = route.params;
  const query = useApiQuery(shiftsApi.listSeriesShifts, { seriesId });
  return (
    <Screen {...getHeader(query.data)}>
      <QueryView query={query}>{(shifts) => <SeriesDetails seriesId={seriesId} shifts={shifts} />}</QueryView>
    </Screen>
  );
}

export function SeriesPane({ seriesId }: { seriesId: string }): ReactNode {
  const query = useApiQuery(shiftsApi.listSeriesShifts, { seriesId });
  return (
    <DetailPane label="Selected series" {...getHeader(query.data)}>
      <ScrollArea>
        <QueryView query={query}>{(shifts) => <SeriesDetails seriesId={seriesId} shifts={shifts} />}</QueryView>
      </ScrollArea>
    </DetailPane>
  );
}
