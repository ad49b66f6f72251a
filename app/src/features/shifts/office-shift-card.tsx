import { formatDate } from '@dental-shifts/domain/local-date';
import { formatRate } from '@dental-shifts/domain/money';
import { formatCount } from '@dental-shifts/domain/plural';
import { ROLE_LABELS } from '@dental-shifts/domain/roles';
import type { OfficeShift } from '@dental-shifts/domain/shifts/api';
import { formatDayTotal } from '@dental-shifts/domain/shifts/terms';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Badge } from '../../ui/badge';
import { Row, Stack } from '../../ui/layout';
import { CheckMark } from '../../ui/list-row';
import { Hint, Text } from '../../ui/text';
import { TouchableCard } from '../../ui/touchable';
import { DateTile } from '../shift-cards/date-tile';
import { formatShiftHours } from '../shift-cards/format-shift-hours';
import { LaterDatesBadge, ShiftStatusBadge } from '../shift-cards/shift-badges';

/** In a narrower window, badges beside the text would wrap the hours. */
const BADGE_COLUMN_MIN_WIDTH = 1220;

function ApplicantCountBadge({ shift: { applicantCount, pingCount } }: { shift: OfficeShift }): ReactNode {
  if (applicantCount > 0) return <Badge tone="accent" label={formatCount(applicantCount, 'applicant')} />;
  return <Badge label={pingCount > 0 ? `${pingCount} pinged` : 'No applicants yet'} />;
}

interface OfficeShiftCardProps {
  shift: OfficeShift;
  showsBranch: boolean;
  isHighlighted?: boolean;
  /** Makes the card a checkbox. */
  isChecked?: boolean;
  onPress: () => void;
}

export function OfficeShiftCard({ shift, showsBranch, isChecked, ...card }: OfficeShiftCardProps): ReactNode {
  const hasBadgeColumn = useWindowDimensions().width >= BADGE_COLUMN_MIN_WIDTH;
  const badges = (
    <>
      <ShiftStatusBadge shift={shift} />
      {shift.status === 'open' && <ApplicantCountBadge shift={shift} />}
      {shift.needsRating && <Badge tone="warning" icon="star" label="Not rated yet" />}
      {shift.seriesId !== null && shift.laterDateCount === 0 && <Badge icon="repeat" label="Series" />}
      <LaterDatesBadge count={shift.laterDateCount} />
    </>
  );
  return (
    <TouchableCard {...card} role={isChecked === undefined ? 'button' : 'checkbox'} aria-checked={isChecked}>
      <Row gap={12} align={hasBadgeColumn ? 'center' : 'flex-start'}>
        <DateTile shift={shift} />
        <Stack gap={0} isFlexible>
          <Text variant="subheading">
            {ROLE_LABELS[shift.role]}
            {showsBranch && <Hint> · {shift.branchName}</Hint>}
          </Text>
          {shift.bookedProviderName ? (
            <Text variant="small" isStrong>
              {shift.bookedProviderName}
            </Text>
          ) : null}
          <Hint>
            {shift.isShortNotice ? 'Today' : formatDate(shift.localDate, 'short')} · {formatShiftHours(shift)}
          </Hint>
          <Hint>
            {formatRate(shift.terms.rateCents)} · {formatDayTotal(shift.terms)}
          </Hint>
          {!hasBadgeColumn && (
            <Row gap={4} isWrapping style={{ marginTop: 8 }}>
              {badges}
            </Row>
          )}
        </Stack>
        {hasBadgeColumn && (
          <Stack gap={4} align="flex-end">
            {badges}
          </Stack>
        )}
        {isChecked !== undefined && <CheckMark isChecked={isChecked} />}
      </Row>
    </TouchableCard>
  );
}
