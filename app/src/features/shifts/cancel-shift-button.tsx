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
  // Fixed when the sheet opens, so that a shift rebooked meanwhile is refused by its version, not cancelled unseen.
  const [seenShift, setSeenShift] = useState<OfficeShift | null>(null);
  const closeSheet = (): void => setSeenShift(null);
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
        onPress={() => setSeenShift(shift)}
      />
      {seenShift && (
        <ConfirmSheet
          title="Cancel this shift?"
          keepLabel="Keep shift"
          onClose={closeSheet}
          action={{ label: 'Yes, cancel', command: cancellation, onPress: () => cancelShift(seenShift) }}
        >
          <Text>
            {seenShift.bookedProviderName} is told right away. {LATE_CANCELLATION_MESSAGE}
          </Text>
        </ConfirmSheet>
      )}
    </>
  );
}
