import { bookingsApi } from '@dental-shifts/domain/bookings/api';
import type { OfficeShift } from '@dental-shifts/domain/shifts/api';
import { useState, type ReactNode } from 'react';
import { useCommand } from '../../core/use-command';
import { Button } from '../../ui/button';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { Text } from '../../ui/text';
import type { ReportBatch } from '../shift-cards/use-batch-report';

export const LATE_CANCELLATION_MESSAGE = 'Cancelling a booking within 24 hours of its start shows on your record.';

export function CancelShiftButton({ shift, reportBatch }: { shift: OfficeShift; reportBatch: ReportBatch }): ReactNode {
  // Taken when the sheet opens, so that the server rejects the stale version if the shift is rebooked meanwhile.
  const [shiftSnapshot, setShiftSnapshot] = useState<OfficeShift | null>(null);
  const closeSheet = (): void => setShiftSnapshot(null);
  const cancellation = useCommand(bookingsApi.cancelShifts, { onSuccess: closeSheet });

  function cancelShift({ id: shiftId, version: shiftVersion, localDate }: OfficeShift): void {
    reportBatch('Cancelled', [{ shiftId, localDate }], cancellation.submit({ shifts: [{ shiftId, shiftVersion }] }));
  }

  return (
    <>
      <Button
        variant="danger"
        isCompact
        label="Cancel shift"
        command={cancellation}
        onPress={() => setShiftSnapshot(shift)}
      />
      {shiftSnapshot && (
        <ConfirmSheet
          title="Cancel this shift?"
          keepLabel="Keep shift"
          onClose={closeSheet}
          action={{ label: 'Yes, cancel', command: cancellation, onPress: () => cancelShift(shiftSnapshot) }}
        >
          <Text>
            {shiftSnapshot.bookedProviderName} is told right away. {LATE_CANCELLATION_MESSAGE}
          </Text>
        </ConfirmSheet>
      )}
    </>
  );
}
