import { formatAddress } from '@dental-shifts/domain/address';
import type { OfficeShiftDetail } from '@dental-shifts/domain/shifts/api';
import type { ReactNode } from 'react';
import { Row } from '../../ui/layout';
import { useBooking } from '../bookings/use-booking';
import { NotesCard } from '../shift-cards/notes-card';
import { TermsCard } from '../shift-cards/terms-card';
import { useBatchReport } from '../shift-cards/use-batch-report';
import { CancelShiftButton } from './cancel-shift-button';
import { DeleteShiftsButton } from './delete-shifts-button';
import { PostAgainButton } from './post-again-button';

/** The terms, branch and notes of an office's shift, and the actions on the shift as a whole. */
export function OfficeShiftDetails({ shift }: { shift: OfficeShiftDetail }): ReactNode {
  const { booking, posting } = shift;
  const [reportCard, reportBatch] = useBatchReport();
  const canCancel = useBooking(booking?.id)?.actions.includes('cancel');
  const isOpen = shift.status === 'open';
  return (
    <>
      <TermsCard shift={shift} recareMinutes={posting.recareMinutes} />
      <NotesCard
        notesByLabel={{
          Branch: `${shift.branchName}\n${formatAddress(shift.address)}`,
          'Instant booking': isOpen && posting.allowsInstantBooking ? 'Favorites are confirmed when they apply.' : '',
          Notes: posting.notes,
        }}
      />
      {reportCard}
      <Row isSpread isWrapping>
        {(isOpen || booking) && <PostAgainButton shiftId={shift.id} />}
        {isOpen && <DeleteShiftsButton shifts={[shift]} reportBatch={reportBatch} />}
        {canCancel && <CancelShiftButton shift={shift} reportBatch={reportBatch} />}
      </Row>
    </>
  );
}
