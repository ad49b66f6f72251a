import { formatAddress } from '@dental-shifts/domain/address';
import { formatTime } from '@dental-shifts/domain/clock-time';
import { formatMiles } from '@dental-shifts/domain/distance';
import { formatDate } from '@dental-shifts/domain/local-date';
import type { ProviderShift } from '@dental-shifts/domain/marketplace/api';
import { formatMoney } from '@dental-shifts/domain/money';
import { ROLE_LABELS } from '@dental-shifts/domain/roles';
import { PAYROLL_LABELS } from '@dental-shifts/domain/shifts/shift-summary';
import { calculateTotalCents } from '@dental-shifts/domain/shifts/terms';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../core/navigation';
import { Badge } from '../../ui/badge';
import { Row, Stack } from '../../ui/layout';
import { IconText } from '../../ui/notice';
import { Hint, Text } from '../../ui/text';
import { TouchableCard } from '../../ui/touchable';
import { DateTile } from './date-tile';
import { formatShiftHours } from './format-shift-hours';
import { ProviderShiftBadges } from './shift-badges';
import { HourlyRate } from './terms-card';

interface ProviderShiftCardProps {
  shift: ProviderShift;
  onOpen?: () => void;
  /** The card represents several dates, so it opens their series. */
  opensSeries?: boolean;
  /** Shows the distance in place of the month and day, for a list that has date headings. */
  showsDistance?: boolean;
  /** More badges. */
  children?: ReactNode;
}

export function ProviderShiftCard({
  shift,
  onOpen,
  opensSeries,
  showsDistance,
  children,
}: ProviderShiftCardProps): ReactNode {
  const navigation = useAppNavigation();

  function openShift(): void {
    onOpen?.();
    if (opensSeries && shift.seriesId) navigation.navigate('Series', { seriesId: shift.seriesId });
    else navigation.navigate('Shift', { shiftId: shift.id });
  }

  return (
    <TouchableCard onPress={openShift}>
      <Row gap={12} align="flex-start">
        <DateTile shift={shift} />
        <Stack gap={0} isFlexible style={{ marginTop: -3 }}>
          <Row gap={4} isSpread>
            <Text variant="subheading">{formatShiftHours(shift)}</Text>
            <HourlyRate rateCents={shift.terms.rateCents} />
          </Row>
          <Row align="flex-start" isSpread>
            <Row gap={0} isWrapping isFlexible>
              <Text variant="small" numberOfLines={1}>{`${shift.officeName} ·\u00a0`}</Text>
              <Text variant="small" numberOfLines={1}>
                {shift.branchName}
              </Text>
            </Row>
            <Hint style={{ flexShrink: 0 }}>{formatMoney(calculateTotalCents(shift.terms))}</Hint>
          </Row>
          <Hint>
            {!showsDistance && `${formatDate(shift.localDate, 'short')} · `}
            Arrive {formatTime(shift.terms.arrivalTime)}
            {showsDistance && ` · ${formatMiles(shift.distanceMiles)}`}
          </Hint>
        </Stack>
      </Row>
      {shift.bookingId ? <IconText icon="pin">{formatAddress(shift.address)}</IconText> : null}
      <Row gap={4} isWrapping>
        <Badge label={ROLE_LABELS[shift.role]} />
        <Badge label={PAYROLL_LABELS[shift.payrollType]} />
        <ProviderShiftBadges shift={shift} />
        {children}
      </Row>
    </TouchableCard>
  );
}
