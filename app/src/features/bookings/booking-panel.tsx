import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { useDisclosure } from '../../ui/use-disclosure';
import { RatingCard } from '../ratings/rating-card';
import { ReportProblemSheet } from './report-problem-sheet';
import { useBooking } from './use-booking';

interface BookingPanelProps {
  bookingId: string;
  counterpartName: string;
  /** Shown once this side has given five stars. */
  afterTopRating?: ReactNode;
  /** Offered once a no-show has been reported. */
  noShowAction?: ReactNode;
}

/** What either side can do from arrival on: report a problem, then rate. */
export function BookingPanel({
  bookingId,
  counterpartName,
  afterTopRating,
  noShowAction,
}: BookingPanelProps): ReactNode {
  const problemSheet = useDisclosure();
  const booking = useBooking(bookingId);
  if (!booking) return null;
  return (
    <>
      {booking.status === 'disputed' && (
        <Notice tone="warning" action={booking.isNoShowReported && noShowAction}>
          A problem was reported. The shift is on hold until Support has reviewed it.
        </Notice>
      )}
      {booking.status === 'completed' && (
        <RatingCard booking={booking} counterpartName={counterpartName} afterTopRating={afterTopRating} />
      )}
      {booking.actions.includes('reportProblem') && (
        <Button variant="secondary" icon="flag" label="Report a problem" onPress={problemSheet.open} />
      )}
      {problemSheet.isOpen && <ReportProblemSheet bookingId={bookingId} onClose={problemSheet.close} />}
    </>
  );
}
