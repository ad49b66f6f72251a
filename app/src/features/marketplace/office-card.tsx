import { formatAddress } from '@dental-shifts/domain/address';
import { formatMiles } from '@dental-shifts/domain/distance';
import type { ProviderShiftDetail } from '@dental-shifts/domain/marketplace/api';
import { formatCount } from '@dental-shifts/domain/plural';
import { formatRatingWithCount } from '@dental-shifts/domain/ratings/rating-summary';
import { formatWorkplace } from '@dental-shifts/domain/shifts/shift-summary';
import type { ReactNode } from 'react';
import { Linking, Platform } from 'react-native';
import { Avatar } from '../../ui/avatar';
import { Button } from '../../ui/button';
import { Card, Divider, Row, Stack } from '../../ui/layout';
import { IconText } from '../../ui/notice';
import { Hint, Text } from '../../ui/text';
import { useSearchOrigin } from '../distance/use-search-origin';

const DIRECTIONS_URL = Platform.select({
  ios: 'https://maps.apple.com/?daddr=',
  default: 'https://www.google.com/maps/dir/?api=1&destination=',
});

export function OfficeCard({ shift }: { shift: ProviderShiftDetail }): ReactNode {
  const { rating, completedShiftCount, lateCancellationCount } = shift.officeRecord;
  const { street, city, state, zip } = shift.address;
  return (
    <Card>
      <Row gap={12} align="flex-start">
        <Avatar name={shift.officeName} />
        <Stack gap={0} isFlexible>
          <Text variant="subheading">{formatWorkplace(shift)}</Text>
          <IconText icon="star">{formatRatingWithCount(rating)}</IconText>
          <IconText icon="check">
            {completedShiftCount === 0 ? 'New office' : `${formatCount(completedShiftCount, 'shift')} completed`}
          </IconText>
          {completedShiftCount + lateCancellationCount > 0 && (
            <IconText icon="clock">
              {lateCancellationCount === 0
                ? 'No late cancellations'
                : `${formatCount(lateCancellationCount, 'booking')} cancelled within 24 h`}
            </IconText>
          )}
        </Stack>
      </Row>
      <Divider />
      <Row>
        <Stack gap={0} isFlexible>
          <Text selectable>{`${street}\n${city}, ${state} ${zip}`}</Text>
          <Hint>
            {formatMiles(shift.distanceMiles)} from {useSearchOrigin().label}
          </Hint>
        </Stack>
        <Button
          variant="link"
          icon="navigate"
          label="Directions"
          onPress={() => void Linking.openURL(DIRECTIONS_URL + encodeURIComponent(formatAddress(shift.address)))}
        />
      </Row>
    </Card>
  );
}
