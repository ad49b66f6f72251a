import { formatAddress } from '@dental-shifts/domain/address';
import type { OfficeShiftDetail } from '@dental-shifts/domain/shifts/api';
import { CLOSED_SHIFT_MESSAGES } from '@dental-shifts/domain/shifts/shift-summary';
import type { ReactNode } from 'react';
import { Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { useBooking } from '../bookings/use-booking';
import { NotesCard } from '../shift-cards/notes-card';
import { SeriesLink } from '../shift-cards/series-link';
import { TermsCard } from '../shift-cards/terms-card';
import { useBatchReport } from '../shift-cards/use-batch-report';
import { BookingCards } from './booking-cards';
import { CancelShiftButton } from './cancel-shift-button';
import { DeleteShiftsButton } from './delete-shifts-button';
import { PostAgainButton } from './post-again-button';
import { SuggestionsLink } from './suggestions-link';

export function OfficeShiftDetails({ shift }: { shift: OfficeShiftDetail }): ReactNode {
  const { id: shiftId, status, booking, seriesId, posting } = shift;
  const [reportCard, reportBatch] = useBatchReport();
  const canCancel = useBooking(booking?.id)?.actions.includes('cancel');
  const isOpen = status === 'open';
  return (
    <>
      {booking && <BookingCards shift={shift} booking={booking} />}
      {!booking && !isOpen && (
        <Notice tone="warning" action={<PostAgainButton shiftId={shiftId} variant="link" />}>
          {status === 'deleted' ? 'This shift was deleted.' : CLOSED_SHIFT_MESSAGES[status]}
        </Notice>
      )}
      {isOpen ? (
        <SuggestionsLink shiftId={shiftId} />
      ) : (
        <SeriesLink seriesId={seriesId} detail="This shift is part of a series" />
      )}
      <TermsCard shift={shift} recareMinutes={posting.recareMinutes} />
      <NotesCard
        notesByLabel={{ Branch: `${shift.branchName}\n${formatAddress(shift.address)}`, Notes: posting.notes }}
      />
      {reportCard}
      <Row isSpread>
        {(isOpen || booking) && <PostAgainButton shiftId={shiftId} />}
        {isOpen && <DeleteShiftsButton shifts={[shift]} reportBatch={reportBatch} />}
        {canCancel && <CancelShiftButton shift={shift} reportBatch={reportBatch} />}
      </Row>
    </>
  );
}
