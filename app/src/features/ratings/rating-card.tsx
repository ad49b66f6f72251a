import type { Booking } from '@dental-shifts/domain/bookings/api';
import { formatCount } from '@dental-shifts/domain/plural';
import { MAX_STARS, ratingsApi } from '@dental-shifts/domain/ratings/api';
import { useState, type ReactNode } from 'react';
import { useCommand } from '../../core/use-command';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Card, Row } from '../../ui/layout';
import { IconText } from '../../ui/notice';
import { Heading } from '../../ui/text';
import { Touchable } from '../../ui/touchable';

const STAR_COUNTS = Array.from({ length: MAX_STARS }, (_, index) => index + 1);

interface RatingCardProps {
  booking: Booking;
  counterpartName: string;
  /** Shown once this side has given five stars. */
  afterTopRating: ReactNode;
}

export function RatingCard({ booking, counterpartName, afterTopRating }: RatingCardProps): ReactNode {
  const [stars, setStars] = useState(0);
  const rating = useCommand(ratingsApi.rateCounterpart, { successMessage: 'Thanks for rating' });
  if (booking.ownStars !== null) {
    return (
      <Card>
        <IconText icon="star">
          You gave {counterpartName} {formatCount(booking.ownStars, 'star')}.
        </IconText>
        {booking.ownStars === MAX_STARS && afterTopRating}
      </Card>
    );
  }
  return (
    <Card gap={8}>
      <Heading>Rate {counterpartName}</Heading>
      <Row gap={0} role="radiogroup" aria-label="Stars">
        {STAR_COUNTS.map((count) => (
          <Touchable
            key={count}
            role="radio"
            aria-checked={count === stars}
            aria-label={formatCount(count, 'star')}
            onPress={() => setStars(count)}
            style={{ padding: 6 }}
          >
            <Icon name="star" size={36} color={count <= stars ? 'accent' : 'fieldBorder'} isFilled={count <= stars} />
          </Touchable>
        ))}
      </Row>
      {stars > 0 && (
        <Button label="Submit rating" command={rating} onPress={() => rating.run({ bookingId: booking.id, stars })} />
      )}
    </Card>
  );
}
