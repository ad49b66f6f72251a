import type { ReactNode } from 'react';
import { Notice } from '../../ui/notice';
import { RatingCard } from '../ratings/rating-card';
import { SupportLink } from '../support/support-link';
import { ReportProblemButton } from './report-problem-button';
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
  const booking = useBooking(bookingId);
  if (!booking) return null;
  return (
    <>
      {booking.status === 'disputed' && (
        <Notice tone="warning" action={booking.isNoShowReported && noShowAction ? noShowAction : <SupportLink />}>
          A problem was reported. The shift is on hold until Support has reviewed it.
        </Notice>
      )}
      {booking.status === 'completed' && (
        <RatingCard booking={booking} counterpartName={counterpartName} afterTopRating={afterTopRating} />
      )}
      {booking.actions.includes('reportProblem') && <ReportProblemButton bookingId={bookingId} />}
    </>
  );
}
