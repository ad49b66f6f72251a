import { formatDate } from '@dental-shifts/domain/local-date';
import type { Conversation } from '@dental-shifts/domain/messaging/api';
import { formatRate } from '@dental-shifts/domain/money';
import { ROLE_LABELS } from '@dental-shifts/domain/roles';
import { formatDayTotal } from '@dental-shifts/domain/shifts/terms';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../core/navigation';
import { Row, Stack } from '../../ui/layout';
import { Hint, Text } from '../../ui/text';
import { TouchableCard } from '../../ui/touchable';
import { DateTile } from '../shift-cards/date-tile';
import { formatShiftHours } from '../shift-cards/format-shift-hours';
import { ShiftStatusBadge } from '../shift-cards/shift-badges';

export function ConversationShiftCard({
  conversation: { shift, isBooked },
}: {
  conversation: Conversation;
}): ReactNode {
  const navigation = useAppNavigation();
  return (
    <TouchableCard onPress={() => navigation.navigate('Shift', { shiftId: shift.id })}>
      <Row gap={12} style={{ margin: -4 }}>
        <DateTile shift={shift} />
        <Stack gap={0} isFlexible>
          <Row gap={4} isSpread isWrapping>
            <Text isStrong>{formatShiftHours(shift)}</Text>
            <ShiftStatusBadge shift={shift} isParty={isBooked} />
          </Row>
          <Hint numberOfLines={1}>
            {ROLE_LABELS[shift.role]} · {formatDate(shift.localDate, 'short')} · {shift.branchName}
          </Hint>
          <Hint>
            {formatRate(shift.terms.rateCents)} · {formatDayTotal(shift.terms)}
          </Hint>
        </Stack>
      </Row>
    </TouchableCard>
  );
}
