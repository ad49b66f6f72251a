import type { ProviderShift } from '@dental-shifts/domain/marketplace/api';
import { formatMoney } from '@dental-shifts/domain/money';
import { calculateTotalCents } from '@dental-shifts/domain/shifts/terms';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../ui/layout';
import { Hint, Text } from '../../ui/text';
import { RADIUS, useColors } from '../../ui/theme';

/** The calendar's legend, with the month's counts and the pay for its bookings. */
export function MonthSummary({ shifts }: { shifts: ProviderShift[] }): ReactNode {
  const colors = useColors();
  const bookedShifts = shifts.filter(({ bookingId }) => bookingId !== null);
  const totalCents = bookedShifts.reduce((sum, { terms }) => sum + calculateTotalCents(terms), 0);
  return (
    <Row isSpread isWrapping style={styles.summary}>
      <Row>
        <View style={[styles.bookedMark, { backgroundColor: colors.accentTint, borderColor: colors.accent }]} />
        <Hint>{bookedShifts.length} booked</Hint>
        <View style={[styles.appliedMark, { borderColor: colors.text }]} />
        <Hint>{shifts.length - bookedShifts.length} applied</Hint>
      </Row>
      <Hint>
        <Text variant="small" isStrong>
          {formatMoney(totalCents)}
        </Text>{' '}
        in pay
      </Hint>
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: 8 },
  bookedMark: { width: 14, height: 14, borderWidth: 1, borderRadius: 4 },
  appliedMark: { width: 6, height: 6, marginLeft: 8, borderWidth: 1, borderRadius: RADIUS.round },
});
