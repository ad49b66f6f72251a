import { ROLE_LABELS } from '@dental-shifts/domain/roles';
import { shiftsApi, type OfficeShift } from '@dental-shifts/domain/shifts/api';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../core/navigation';
import { useApiQuery } from '../../core/queries';
import { EmptyState } from '../../ui/empty-state';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { Columns, DetailPane, ScrollColumn } from '../../ui/split-layout';
import { useIsSplit } from '../../ui/theme';
import { SeriesApplicants } from './series-applicants';
import { SeriesDates } from './series-dates';

function listOpenShifts(shifts: OfficeShift[]): OfficeShift[] {
  return shifts.filter(({ status }) => status === 'open');
}

function getHeader(shifts: OfficeShift[] = []): { title: string; subtitle?: string } {
  const [firstShift] = shifts;
  if (!firstShift) return { title: 'Series' };
  const openCount = listOpenShifts(shifts).length;
  return {
    title: `${ROLE_LABELS[firstShift.role]} series`,
    subtitle: `${firstShift.branchName} · ${shifts.length - openCount} booked, ${openCount} open`,
  };
}

interface SeriesDetailsProps {
  seriesId: string;
  shifts: OfficeShift[];
  isSplit: boolean;
}

function SeriesDetails({ seriesId, shifts, isSplit }: SeriesDetailsProps): ReactNode {
  if (shifts.length === 0) return <EmptyState icon="calendar" title="This series has no dates left" />;
  return (
    <Columns
      isSplit={isSplit}
      left={<SeriesApplicants seriesId={seriesId} openShifts={listOpenShifts(shifts)} />}
      right={<SeriesDates shifts={shifts} />}
    />
  );
}

export function SeriesScreen({ route }: ScreenProps<'Series'>): ReactNode {
  const { seriesId } = route.params;
  const isSplit = useIsSplit();
  const query = useApiQuery(shiftsApi.listSeriesShifts, { seriesId });
  return (
    <Screen {...getHeader(query.data)} width={isSplit ? 'full' : 'readable'}>
      <QueryView query={query}>
        {(shifts) => <SeriesDetails seriesId={seriesId} shifts={shifts} isSplit={isSplit} />}
      </QueryView>
    </Screen>
  );
}

export function SeriesPane({ seriesId }: { seriesId: string }): ReactNode {
  const query = useApiQuery(shiftsApi.listSeriesShifts, { seriesId });
  return (
    <DetailPane label="Selected series" {...getHeader(query.data)}>
      <ScrollColumn>
        <QueryView query={query}>
          {(shifts) => <SeriesDetails seriesId={seriesId} shifts={shifts} isSplit={false} />}
        </QueryView>
      </ScrollColumn>
    </DetailPane>
  );
}
