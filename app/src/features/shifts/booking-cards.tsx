import type { OfficeShiftDetail } from '@dental-shifts/domain/shifts/api';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../core/navigation';
import { Button } from '../../ui/button';
import { Card, Row } from '../../ui/layout';
import { IconText } from '../../ui/notice';
import { Text } from '../../ui/text';
import { BookingPanel } from '../bookings/booking-panel';
import { FavoriteButton } from '../provider-cards/favorite-button';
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
  const navigation = useAppNavigation();
  const { provider, licenseNumber, conversationId } = booking;
  return (
    <>
      <Card>
        <ProviderLink provider={provider} branchId={shift.branchId} />
        {licenseNumber ? <IconText icon="license">License {licenseNumber}</IconText> : null}
        <Row isSpread>
          <ShiftStatusBadge shift={shift} />
          {conversationId ? (
            <Button
              variant="secondary"
              isCompact
              label="Message"
              onPress={() => navigation.navigate('Conversation', { conversationId })}
            />
          ) : null}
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
