import { officesApi } from '@dental-shifts/domain/offices/api';
import { ROLE_LABELS } from '@dental-shifts/domain/roles';
import { shiftsApi, type OfficeShiftDetail } from '@dental-shifts/domain/shifts/api';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../core/navigation';
import { useApiQuery } from '../../core/queries';
import { Row, Stack } from '../../ui/layout';
import { QueryView } from '../../ui/query-view';
import { ListScreen, type FrameProps } from '../../ui/screen';
import { DetailPane, ScrollColumn } from '../../ui/split-layout';
import { useIsSplit, useIsWide } from '../../ui/theme';
import { formatShiftDateAndHours } from '../shift-cards/format-shift-hours';
import { EditShiftButton } from './edit-shift-button';
import { OfficeShiftDetails } from './office-shift-details';
import { ShiftStaffing } from './shift-staffing';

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
        <ScrollColumn>
          <OfficeShiftDetails shift={shift} />
        </ScrollColumn>
      </Stack>
    </Row>
  );
}

function useHeader(shift: OfficeShiftDetail | undefined): Pick<FrameProps, 'title' | 'subtitle' | 'headerActions'> {
  const separator = useIsWide() ? ' · ' : '\n';
  const branchCount = useApiQuery(officesApi.getOffice, {}).data?.branches.length ?? 1;
  if (!shift) return { title: 'Shift' };
  const dateAndHours = formatShiftDateAndHours(shift);
  return {
    title: `${ROLE_LABELS[shift.role]} ${shift.status === 'open' ? 'applicants' : 'shift'}`,
    subtitle: branchCount > 1 ? dateAndHours + separator + shift.branchName : dateAndHours,
    headerActions: <EditShiftButton shift={shift} />,
  };
}

export function OfficeShiftScreen({ route }: ScreenProps<'Shift'>): ReactNode {
  const isSplit = useIsSplit();
  const query = useApiQuery(shiftsApi.getOfficeShift, { shiftId: route.params.shiftId });
  return (
    <ListScreen {...useHeader(query.data)} width={isSplit ? 'full' : 'readable'}>
      <QueryView query={query}>{isSplit ? renderTwoColumns : renderOneColumn}</QueryView>
    </ListScreen>
  );
}

export function OfficeShiftPane({ shiftId }: { shiftId: string }): ReactNode {
  const query = useApiQuery(shiftsApi.getOfficeShift, { shiftId });
  return (
    <DetailPane label="Selected shift" {...useHeader(query.data)}>
      <QueryView query={query}>{renderOneColumn}</QueryView>
    </DetailPane>
  );
}
