import type { OfficeShiftDetail } from '@dental-shifts/domain/shifts/api';
import type { ReactNode } from 'react';
import { Card, Row } from '../../ui/layout';
import { IconText } from '../../ui/notice';
import { Text } from '../../ui/text';
import { BookingPanel } from '../bookings/booking-panel';
import { FavoriteButton } from '../provider-cards/favorite-button';
import { MessageButton } from '../provider-cards/message-button';
import { ProviderLink } from '../provider-cards/provider-identity';
import { ShiftStatusBadge } from '../shift-cards/shift-badges';
import { PostAgainButton } from './post-again-button';

/** Who is booked for an office's shift, and what the office can do about the booking. */
export function BookingCards({
  shift,
  booking,
}: {
  shift: OfficeShiftDetail;
  booking: NonNullable<OfficeShiftDetail['booking']>;
}): ReactNode {
  const { provider, licenseNumber, conversationId } = booking;
  return (
    <>
      <Card>
        <ProviderLink provider={provider} branchId={shift.branchId} />
        {licenseNumber ? <IconText icon="license">License {licenseNumber}</IconText> : null}
        <Row isSpread>
          <ShiftStatusBadge shift={shift} />
          <MessageButton conversationId={conversationId} />
        </Row>
      </Card>
      <BookingPanel
        bookingId={booking.id}
        counterpartName={provider.fullName}
        afterTopRating={
          !provider.isFavorite && (
            <>
              <Text>Want them back? Favorites hear of your new shifts.</Text>
              <FavoriteButton provider={provider} />
            </>
          )
        }
        noShowAction={<PostAgainButton shiftId={shift.id} variant="link" />}
      />
    </>
  );
}
