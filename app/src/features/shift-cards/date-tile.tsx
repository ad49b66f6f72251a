import { formatDate } from '@dental-shifts/domain/local-date';
import type { ShiftSummary } from '@dental-shifts/domain/shifts/shift-summary';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/text';
import { RADIUS, TONES, useColors } from '../../ui/theme';

export function DateTile({ shift: { localDate, isShortNotice, status } }: { shift: ShiftSummary }): ReactNode {
  const { foreground, background } = TONES[isShortNotice && status === 'open' ? 'warning' : 'accent'];
  return (
    <View
      accessible
      role="img"
      aria-label={formatDate(localDate, 'long')}
      style={[styles.tile, { backgroundColor: useColors()[background] }]}
    >
      <Text variant="caption" color={foreground} isStrong maxFontSizeMultiplier={1.3}>
        {formatDate(localDate, 'weekday').toUpperCase()}
      </Text>
      <Text variant="heading" color={foreground} maxFontSizeMultiplier={1.3}>
        {formatDate(localDate, 'day')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 52,
    minHeight: 52,
    paddingTop: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
});
