import { formatCount } from '@dental-shifts/domain/plural';
import { shiftsApi, type OfficeShift } from '@dental-shifts/domain/shifts/api';
import type { ReactNode } from 'react';
import { useCommand } from '../../core/use-command';
import { Button } from '../../ui/button';
import { ConfirmSheet } from '../../ui/confirm-sheet';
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
