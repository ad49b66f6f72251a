import { applicationsApi } from '@dental-shifts/domain/applications/api';
import { formatDate } from '@dental-shifts/domain/local-date';
import type { OfficeShift } from '@dental-shifts/domain/shifts/api';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../core/queries';
import { Notice } from '../../ui/notice';
import { QueryView } from '../../ui/query-view';
import { SectionHeader } from '../../ui/section-header';
import { SeriesApplicantCard } from '../applications/series-applicant-card';
import { useBatchReport } from '../shift-cards/use-batch-report';
import { SuggestionsLink } from './suggestions-link';

export function SeriesApplicants({ seriesId, openShifts }: { seriesId: string; openShifts: OfficeShift[] }): ReactNode {
  const query = useApiQuery(applicationsApi.listSeriesApplicants, { seriesId });
  const [reportCard, reportBatch] = useBatchReport();
  const [firstShift] = openShifts;
  return (
    <>
      <SectionHeader title="Applicants" />
      {reportCard}
      {firstShift ? (
        <>
          <QueryView query={query} skeletonCount={1}>
            {(applicants) =>
              applicants.map((applicant) => (
                <SeriesApplicantCard
                  key={applicant.provider.id}
                  applicant={applicant}
                  branchId={firstShift.branchId}
                  openCount={openShifts.length}
                  reportBatch={reportBatch}
                />
              ))
            }
          </QueryView>
          {query.data?.length === 0 && <Notice icon="people">They appear here the moment they apply.</Notice>}
          <SuggestionsLink shift={firstShift} label={`Who can work ${formatDate(firstShift.localDate, 'medium')}`} />
        </>
      ) : (
        <Notice icon="check">Every date is booked.</Notice>
      )}
    </>
  );
}
