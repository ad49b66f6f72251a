import { formatCount } from '@dental-shifts/domain/plural';
import { shiftsApi, type OfficeShift } from '@dental-shifts/domain/shifts/api';
import { MAX_SERIES_DATES } from '@dental-shifts/domain/shifts/batch';
import type { ReactNode } from 'react';
import { useCommand } from '../../core/use-command';
import { Button } from '../../ui/button';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useDisclosure } from '../../ui/use-disclosure';
import type { ReportBatch } from '../shift-cards/use-batch-report';

interface DeleteShiftsButtonProps {
  shifts: OfficeShift[];
  reportBatch: ReportBatch;
  onDone?: () => void;
}

export function DeleteShiftsButton({ shifts, reportBatch, onDone }: DeleteShiftsButtonProps): ReactNode {
  const sheet = useDisclosure();
  const deletion = useCommand(shiftsApi.deleteShifts, {
    onSuccess() {
      sheet.close();
      onDone?.();
    },
  });
  const label = `Delete ${formatCount(shifts.length, 'shift')}`;
  const datedShifts = shifts.map(({ id, localDate }) => ({ shiftId: id, localDate }));
  return (
    <>
      <Button variant="danger" isCompact icon="trash" label="Delete" command={deletion} onPress={sheet.open} />
      {sheet.isOpen && (
        <ConfirmSheet
          title={`${label}?`}
          keepLabel="Keep"
          onClose={sheet.close}
          action={{
            label,
            command: deletion,
            onPress: () => reportBatch('Deleted', datedShifts, deletion.submit({ shifts: datedShifts })),
          }}
        >
          <Text>Anyone who applied is told.</Text>
        </ConfirmSheet>
      )}
    </>
  );
}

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
