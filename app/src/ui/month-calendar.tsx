import {
  WEEKDAY_NAMES,
  addMonths,
  formatDate,
  getMonthEnd,
  getMonthStart,
  getWeekday,
  listDates,
} from '@dental-shifts/domain/local-date';
import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { IconButton } from './button';
import { Card, Row } from './layout';
import { Heading, Text } from './text';
import { MIN_TOUCH_SIZE, RADIUS, useColors } from './theme';
import { Touchable } from './touchable';

export interface DayAppearance {
  fill?: 'solid' | 'tint';
  hasDot?: boolean;
  /** What the fill or the dot means, for screen readers. */
  description?: string;
  /** Makes the day a checkbox. */
  isChecked?: boolean;
}

const FILL_COLORS = {
  solid: { text: 'onAccent', background: 'accent' },
  tint: { text: 'accent', background: 'accentTint' },
} as const;

interface DayProps extends DayAppearance {
  date: string;
  isToday: boolean;
  isDisabled: boolean;
  onPress: (date: string) => void;
}

/** Memoized, because a form renders its calendar again on every keystroke. */
const Day = memo(function Day({
  date,
  isToday,
  isDisabled,
  onPress,
  fill,
  hasDot,
  description,
  isChecked,
}: DayProps): ReactNode {
  const colors = useColors();
  const color = fill ? FILL_COLORS[fill].text : 'text';
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-checked={isChecked}
      aria-label={[formatDate(date, 'long'), isToday && 'today', description].filter(Boolean).join(', ')}
      disabled={isDisabled}
      onPress={() => onPress(date)}
      style={styles.day}
    >
      <View
        style={[
          styles.dayFace,
          isToday && { borderColor: colors.accent },
          fill && { backgroundColor: colors[FILL_COLORS[fill].background] },
        ]}
      >
        <Text color={color} isStrong={Boolean(fill) || isToday} maxFontSizeMultiplier={1.4}>
          {formatDate(date, 'day')}
        </Text>
        {hasDot && <View style={[styles.dot, { borderColor: colors[color] }]} />}
      </View>
    </Touchable>
  );
});

/** Weeks of seven cells, with null for the days of other months. */
function listWeeks(monthStart: string): (string | null)[][] {
  const dates = listDates(monthStart, getMonthEnd(monthStart));
  const offset = getWeekday(monthStart);
  return Array.from({ length: Math.ceil((offset + dates.length) / 7) }, (_, weekIndex) =>
    WEEKDAY_NAMES.map((_name, weekday) => dates[weekIndex * 7 + weekday - offset] ?? null),
  );
}

interface MonthCalendarProps {
  today: string;
  /** A date in the month to open at. Defaults to today. */
  initialDate?: string;
  allowsPast?: boolean;
  getAppearance: (date: string) => DayAppearance;
  onPressDate: (date: string) => void;
  onChangeMonth?: (monthStart: string) => void;
}

export function MonthCalendar({
  today,
  initialDate = today,
  allowsPast,
  getAppearance,
  onPressDate,
  onChangeMonth,
}: MonthCalendarProps): ReactNode {
  const [monthStart, setMonthStart] = useState(getMonthStart(initialDate));
  const handleDatePress = useLatestCallback(onPressDate);

  function moveMonth(monthCount: number): void {
    setMonthStart(addMonths(monthStart, monthCount));
    onChangeMonth?.(addMonths(monthStart, monthCount));
  }

  return (
    <Card gap={0} style={styles.card}>
      <Row gap={0}>
        <Heading aria-live="polite" style={styles.month}>
          {formatDate(monthStart, 'month')}
        </Heading>
        <IconButton
          label="Previous month"
          icon="back"
          isDisabled={!allowsPast && monthStart <= today}
          onPress={() => moveMonth(-1)}
        />
        <IconButton label="Next month" icon="forward" onPress={() => moveMonth(1)} />
      </Row>
      <Row gap={0} aria-hidden>
        {WEEKDAY_NAMES.map((name) => (
          <Text key={name} variant="caption" color="muted" isCentered style={styles.weekday}>
            {name[0]}
          </Text>
        ))}
      </Row>
      {listWeeks(monthStart).map((week, weekIndex) => (
        <Row key={weekIndex} gap={0}>
          {week.map((date, weekday) =>
            date ? (
              <Day
                key={weekday}
                date={date}
                isToday={date === today}
                isDisabled={!allowsPast && date < today}
                onPress={handleDatePress}
                {...getAppearance(date)}
              />
            ) : (
              <View key={weekday} style={styles.day} />
            ),
          )}
        </Row>
      ))}
    </Card>
  );
}

/** The appearance of a day on a calendar where dates are picked. */
export function getPickedAppearance(isChecked: boolean): DayAppearance {
  return { isChecked, fill: isChecked ? 'solid' : undefined };
}

const styles = StyleSheet.create({
  card: { padding: 8 },
  month: { flex: 1, paddingLeft: 8 },
  weekday: { flex: 1, paddingVertical: 4 },
  day: {
    flex: 1,
    height: MIN_TOUCH_SIZE,
    padding: 2,
    alignItems: 'center',
    borderRadius: RADIUS.control,
    outlineOffset: 0,
  },
  dayFace: {
    flex: 1,
    width: '100%',
    maxWidth: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: RADIUS.control,
  },
  dot: { position: 'absolute', bottom: 2, width: 6, height: 6, borderWidth: 1, borderRadius: RADIUS.round },
});
