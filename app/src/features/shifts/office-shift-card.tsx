import { formatDate } from '@dental-shifts/domain/local-date';
import { formatRate } from '@dental-shifts/domain/money';
import { formatCount } from '@dental-shifts/domain/plural';
import { ROLE_LABELS } from '@dental-shifts/domain/roles';
import type { OfficeShift } from '@dental-shifts/domain/shifts/api';
import { formatDayTotal } from '@dental-shifts/domain/shifts/terms';
import type { ReactNode } from 'react';
import { Badge } from '../../ui/badge';
import { Row, Stack } from '../../ui/layout';
import { CheckMark } from '../../ui/list-row';
import { Hint, Text } from '../../ui/text';
import { useIsWide } from '../../ui/theme';
import { TouchableCard } from '../../ui/touchable';
import { DateTile } from '../shift-cards/date-tile';
import { formatShiftHours } from '../shift-cards/format-shift-hours';
import { LaterDatesBadge, ShiftStatusBadge } from '../shift-cards/shift-badges';

function InterestBadge({ shifts }: { shifts: OfficeShift[] }): ReactNode {
  const applicantCount = Math.max(...shifts.map((shift) => shift.applicantCount));
  const pingCount = Math.max(...shifts.map((shift) => shift.pingCount));
  if (applicantCount === 0) return <Badge label={pingCount > 0 ? `${pingCount} pinged` : 'No applicants yet'} />;

  // The counts of several dates do not say how many people applied.
  const label = shifts.length > 1 ? 'Has applicants' : formatCount(applicantCount, 'applicant');
  return <Badge tone="accent" label={label} />;
}

interface OfficeShiftCardProps {
  shift: OfficeShift;
  /** The later dates of a series that the card also represents. */
  laterShifts?: OfficeShift[];
  hasUnloadedPages?: boolean;
  showsBranch: boolean;
  isHighlighted?: boolean;
  /** Makes the card a checkbox. */
  isChecked?: boolean;
  onPress: () => void;
}

export function OfficeShiftCard({
  shift,
  laterShifts = [],
  hasUnloadedPages,
  showsBranch,
  isChecked,
  ...card
}: OfficeShiftCardProps): ReactNode {
  const isWide = useIsWide();
  const badges = (
    <>
      <ShiftStatusBadge shift={shift} />
      {shift.status === 'open' && <InterestBadge shifts={[shift, ...laterShifts]} />}
      {shift.seriesId !== null && laterShifts.length === 0 && <Badge icon="repeat" label="Series" />}
      <LaterDatesBadge count={laterShifts.length} isLowerBound={hasUnloadedPages} />
    </>
  );
  return (
    <TouchableCard {...card} role={isChecked === undefined ? 'button' : 'checkbox'} aria-checked={isChecked}>
      <Row gap={12} align={isWide ? 'center' : 'flex-start'}>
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
          {!isWide && (
            <Row gap={4} isWrapping style={{ marginTop: 8 }}>
              {badges}
            </Row>
          )}
        </Stack>
        {isWide && (
          <Stack gap={4} align="flex-end">
            {badges}
          </Stack>
        )}
        {isChecked !== undefined && <CheckMark isChecked={isChecked} />}
      </Row>
    </TouchableCard>
  );
}
