import type { OfficeShift } from '@dental-shifts/domain/shifts/api';
import { MAX_SERIES_DATES } from '@dental-shifts/domain/shifts/batch';
import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import type { ReportBatch } from '../shift-cards/use-batch-report';
import { DeleteShiftsButton } from './delete-shifts-button';

interface BulkDeleteBarProps {
  shifts: OfficeShift[];
  checkedShifts: OfficeShift[];
  /** Null ends selecting. */
  onChange: (checkedShifts: OfficeShift[] | null) => void;
  reportBatch: ReportBatch;
}

export function BulkDeleteBar({ shifts, checkedShifts, onChange, reportBatch }: BulkDeleteBarProps): ReactNode {
  return (
    <Row gap={12}>
      <Text isStrong style={{ flex: 1 }}>
        {checkedShifts.length} selected
      </Text>
      <Button variant="link" isCompact label="Select all" onPress={() => onChange(shifts.slice(0, MAX_SERIES_DATES))} />
      {checkedShifts.length > 0 && (
        <DeleteShiftsButton shifts={checkedShifts} reportBatch={reportBatch} onDone={() => onChange(null)} />
      )}
    </Row>
  );
}
