import { applicationsApi } from '@dental-shifts/domain/applications/api';
import { formatDate } from '@dental-shifts/domain/local-date';
import { ROLE_LABELS } from '@dental-shifts/domain/roles';
import { shiftsApi, type OfficeShiftDetail } from '@dental-shifts/domain/shifts/api';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../core/navigation';
import { useApiQuery, usePagedQuery } from '../../core/queries';
import { Row, Stack } from '../../ui/layout';
import { PagedList } from '../../ui/paged-list';
import { QueryView } from '../../ui/query-view';
import { ListScreen, ScrollArea } from '../../ui/screen';
import { Heading, Hint } from '../../ui/text';
import { MIN_TOUCH_SIZE } from '../../ui/theme';
import { ApplicantCard } from '../applications/applicant-card';
import { formatShiftHours } from '../shift-cards/format-shift-hours';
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
    <ApplicantList shift={shift} />
  ) : (
    <ScrollArea>
      <OfficeShiftDetails shift={shift} />
    </ScrollArea>
  );
}

function getTitles(shift: OfficeShiftDetail | undefined): { title: string; subtitle?: string } {
  if (!shift) return { title: 'Shift' };
  return {
    title: `${ROLE_LABELS[shift.role]} ${shift.status === 'open' ? 'applicants' : 'shift'}`,
    subtitle: `${formatDate(shift.localDate, 'medium')} · ${formatShiftHours(shift)}`,
  };
}

export function OfficeShiftScreen({ route }: ScreenProps<'Shift'>): ReactNode {
  const query = useApiQuery(shiftsApi.getOfficeShift, { shiftId: route.params.shiftId });
  return (
    <ListScreen {...getTitles(query.data)} headerActions={query.data && <EditShiftButton shift={query.data} />}>
      <QueryView query={query}>{renderShift}</QueryView>
    </ListScreen>
  );
}

/** The same content, beside the Dashboard's list. */
export function OfficeShiftPane({ shiftId }: { shiftId: string }): ReactNode {
  const query = useApiQuery(shiftsApi.getOfficeShift, { shiftId });
  const { title, subtitle } = getTitles(query.data);
  return (
    <Stack role="region" aria-label="Selected shift" isFlexible>
      <Row style={{ minHeight: MIN_TOUCH_SIZE }}>
        <Stack gap={0} isFlexible>
          <Heading>{title}</Heading>
          <Hint>{subtitle}</Hint>
        </Stack>
        {query.data && <EditShiftButton shift={query.data} />}
      </Row>
      <QueryView query={query}>{renderShift}</QueryView>
    </Stack>
  );
}
