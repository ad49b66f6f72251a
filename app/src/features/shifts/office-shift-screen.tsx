import { formatDate } from '@dental-shifts/domain/local-date';
import { ROLE_LABELS } from '@dental-shifts/domain/roles';
import { shiftsApi, type OfficeShiftDetail } from '@dental-shifts/domain/shifts/api';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../core/navigation';
import { useApiQuery } from '../../core/queries';
import { Row, Stack } from '../../ui/layout';
import { QueryView } from '../../ui/query-view';
import { ListScreen, ScrollArea, type FrameProps } from '../../ui/screen';
import { useIsSplit } from '../../ui/theme';
import { formatShiftHours } from '../shift-cards/format-shift-hours';
import { EditShiftButton } from './edit-shift-button';
import { OfficeShiftDetails } from './office-shift-details';
import { ShiftStaffing } from './shift-staffing';
import { DetailPane } from './split-layout';

function renderOneColumn(shift: OfficeShiftDetail): ReactNode {
  return <ShiftStaffing shift={shift} footer={<OfficeShiftDetails shift={shift} />} />;
}

function renderTwoColumns(shift: OfficeShiftDetail): ReactNode {
  return (
    <Row gap={24} align="stretch" isFlexible>
      <Stack isFlexible>
        <ShiftStaffing shift={shift} />
      </Stack>
      <Stack isFlexible>
        <ScrollArea>
          <OfficeShiftDetails shift={shift} />
        </ScrollArea>
      </Stack>
    </Row>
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
  const isSplit = useIsSplit();
  const query = useApiQuery(shiftsApi.getOfficeShift, { shiftId: route.params.shiftId });
  return (
    <ListScreen {...getHeader(query.data)} width={isSplit ? 'full' : 'readable'}>
      <QueryView query={query}>{isSplit ? renderTwoColumns : renderOneColumn}</QueryView>
    </ListScreen>
  );
}

export function OfficeShiftPane({ shiftId }: { shiftId: string }): ReactNode {
  const query = useApiQuery(shiftsApi.getOfficeShift, { shiftId });
  return (
    <DetailPane label="Selected shift" {...getHeader(query.data)}>
      <QueryView query={query}>{renderOneColumn}</QueryView>
    </DetailPane>
  );
}
