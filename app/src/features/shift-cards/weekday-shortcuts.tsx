import { getWeekday } from '@dental-shifts/domain/local-date';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { WEEKDAY_OPTIONS } from '../../ui/form/choice-fields';
import { OptionGrid } from '../../ui/form/option-grid';

const WEEKDAY_WIDTH = 54;

interface WeekdayShortcutsProps {
  dates: { shiftId: string; localDate: string }[];
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
}

/** Selects or clears every date of one weekday. */
export function WeekdayShortcuts({ dates, selectedIds, onChange }: WeekdayShortcutsProps): ReactNode {
  const listWeekdayShiftIds = (weekday: number): string[] =>
    dates.filter(({ localDate }) => getWeekday(localDate) === weekday).map(({ shiftId }) => shiftId);
  const options = WEEKDAY_OPTIONS.filter(({ value }) => listWeekdayShiftIds(value).length > 0);
  const selectedWeekdays = options
    .map(({ value }) => value)
    .filter((weekday) => listWeekdayShiftIds(weekday).every((id) => selectedIds.includes(id)));

  function toggleWeekday(weekday: number): void {
    const weekdayIds = listWeekdayShiftIds(weekday);
    const otherIds = selectedIds.filter((id) => !weekdayIds.includes(id));
    onChange(selectedWeekdays.includes(weekday) ? otherIds : [...otherIds, ...weekdayIds]);
  }

  return (
    <View style={{ width: options.length * WEEKDAY_WIDTH, maxWidth: '100%' }}>
      <OptionGrid label="Weekdays" options={options} selected={selectedWeekdays} onPress={toggleWeekday} />
    </View>
  );
}
