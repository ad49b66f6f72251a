import { bookingsApi } from '@dental-shifts/domain/bookings/api';
import type { OfficeShift } from '@dental-shifts/domain/shifts/api';
import { useState, type ReactNode } from 'react';
import { useCommand } from '../../core/use-command';
import { Button } from '../../ui/button';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { Text } from '../../ui/text';
import type { ReportBatch } from '../shift-cards/use-batch-report';

export function CancelShiftsButton({
  shifts,
  reportBatch,
}: {
  shifts: OfficeShift[];
  reportBatch: ReportBatch;
}): ReactNode {
  // Fixed when the sheet opens, so that a shift booked meanwhile is refused by its version, not cancelled unseen.
  const [seenShifts, setSeenShifts] = useState<OfficeShift[] | null>(null);
  const closeSheet = (): void => setSeenShifts(null);
  const cancellation = useCommand(bookingsApi.cancelShifts, { onSuccess: closeSheet });
  const label = shifts.length === 1 ? 'Cancel shift' : `Cancel ${shifts.length} shifts`;

  function cancelShifts(): void {
    const datedShifts =
      seenShifts?.map(({ id, version, localDate }) => ({ shiftId: id, shiftVersion: version, localDate })) ?? [];
    reportBatch('Cancelled', datedShifts, cancellation.submit({ shifts: datedShifts }));
  }

  return (
    <>
      <Button variant="danger" isCompact label={label} command={cancellation} onPress={() => setSeenShifts(shifts)} />
      {seenShifts && (
        <ConfirmSheet
          title={`${label}?`}
          keepLabel="Keep"
          onClose={closeSheet}
          action={{ label: 'Yes, cancel', command: cancellation, onPress: cancelShifts }}
        >
          <Text>
            Whoever is booked is told right away. Cancelling a booking within 24 hours of its start shows on your
            record.
          </Text>
        </ConfirmSheet>
      )}
    </>
  );
}
