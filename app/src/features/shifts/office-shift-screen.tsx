import { applicationsApi } from '@dental-shifts/domain/applications/api';
import { formatDate } from '@dental-shifts/domain/local-date';
import { ROLE_LABELS } from '@dental-shifts/domain/roles';
import { shiftsApi, type OfficeShiftDetail } from '@dental-shifts/domain/shifts/api';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../core/navigation';
import { useApiQuery, usePagedQuery } from '../../core/queries';
import { PagedList } from '../../ui/paged-list';
import { QueryView } from '../../ui/query-view';
import { ListScreen, ScrollArea, type FrameProps } from '../../ui/screen';
import { ApplicantCard } from '../applications/applicant-card';
import { formatShiftHours } from '../shift-cards/format-shift-hours';
import { SeriesLink } from '../shift-cards/series-link';
import { DetailPane } from './detail-pane';
import { EditShiftButton } from './edit-shift-button';
import { OfficeShiftDetails } from './office-shift-details';

function ApplicantList({ shift }: { shift: OfficeShiftDetail }): ReactNode {
  return (
    <PagedList
      query={usePagedQuery(applicationsApi.listApplicants, { shiftId: shift.id })}
      getKey={({ applicationId }) => applicationId}
      renderItem={(applicant) => <ApplicantCard key={applicant.applicationId} shift={shift} applicant={applicant} />}
      empty={{ icon: 'people', title: 'Waiting for applicants', message: 'They appear here the moment they apply.' }}
      footer={<OfficeShiftDetails shift={shift} />}
    />
  );
}

function renderShift(shift: OfficeShiftDetail): ReactNode {
  return shift.status === 'open' ? (
    <>
      <SeriesLink seriesId={shift.seriesId} detail="Confirm several dates at once" />
      <ApplicantList shift={shift} />
    </>
  ) : (
    <ScrollArea>
      <OfficeShiftDetails shift={shift} />
    </ScrollArea>
  );
}

function getHeader(shift: OfficeShiftDetail | undefined): Pick<FrameProps, 'title' | 'subtitle' | 'headerActions'> {
  if (!shift) return { title: 'Shift' };
  return {
    title: `${ROLE_LABELS[shift.role]} ${shift.status === 'open' ? 'applicants' : 'shift'}`,
    subtitle: `${formatDate(shift.localDate, 'medium')} · ${formatShiftHours(shift)}`,
    headerActions: <EditShiftButton shift={shift} />,
  };
}

export function OfficeShiftScreen({ route }: ScreenProps<'Shift'>): ReactNode {
  const query = useApiQuery(shiftsApi.getOfficeShift, { shiftId: route.params.shiftId });
  return (
    <ListScreen {...getHeader(query.data)}>
      <QueryView query={query}>{renderShift}</QueryView>
    </ListScreen>
  );
}

export function OfficeShiftPane({ shiftId }: { shiftId: string }): ReactNode {
  const query = useApiQuery(shiftsApi.getOfficeShift, { shiftId });
  return (
    <DetailPane {...getHeader(query.data)}>
      <QueryView query={query}>{renderShift}</QueryView>
    </DetailPane>
  );
}
