import { addDays, formatDate, getWeekday, listDates } from '@dental-shifts/domain/local-date';
import { formatCount } from '@dental-shifts/domain/plural';
import { MAX_SERIES_DATES } from '@dental-shifts/domain/shifts/batch';
import { useState, type ReactNode } from 'react';
import { Button } from '../../ui/button';
import { toggleItem } from '../../ui/chip';
import { WEEKDAY_OPTIONS } from '../../ui/form/choice-fields';
import { OptionGrid } from '../../ui/form/option-grid';
import { Row } from '../../ui/layout';
import { MonthCalendar, type DayAppearance } from '../../ui/month-calendar';
import { Notice } from '../../ui/notice';
import { Sheet } from '../../ui/sheet';
import { Hint, SectionTitle } from '../../ui/text';
import { useDisclosure } from '../../ui/use-disclosure';

const WEEK_COUNTS = [2, 4, 8, 12];

interface RepeatDatesProps {
  today: string;
  dates: string[];
  onChange: (dates: string[]) => void;
}

/** Repeats from the first date picked on the form, else from tomorrow. */
function RepeatSheet({ today, dates, onChange, onClose }: RepeatDatesProps & { onClose: () => void }): ReactNode {
  const firstDate = dates[0] ?? addDays(today, 1);
  const lengthOptions = WEEK_COUNTS.map((weekCount) => ({
    value: addDays(firstDate, weekCount * 7 - 1),
    label: `${weekCount} weeks`,
  }));
  const [weekdays, setWeekdays] = useState([...new Set(dates.map(getWeekday))]);
  const [lastDate, setLastDate] = useState(lengthOptions[1]?.value ?? firstDate);
  const repeatedDates = listDates(firstDate, lastDate).filter((date) => weekdays.includes(getWeekday(date)));

  function applyDates(): void {
    onChange(repeatedDates);
    onClose();
  }

  function getAppearance(date: string): DayAppearance {
    if (date === lastDate) return { fill: 'solid', description: 'last day' };
    return repeatedDates.includes(date) ? { fill: 'tint', description: 'included' } : {};
  }

  function renderFooter(): ReactNode {
    if (weekdays.length === 0) return <Notice>Choose the weekdays.</Notice>;
    if (repeatedDates.length === 0) return <Notice>Choose a later last day.</Notice>;
    if (repeatedDates.length > MAX_SERIES_DATES)
      return (
        <Notice tone="danger">
          That makes {repeatedDates.length} dates. One post can have at most {MAX_SERIES_DATES}.
        </Notice>
      );
    return <Button label={`Use ${formatCount(repeatedDates.length, 'date')}`} onPress={applyDates} />;
  }

  return (
    <Sheet title="Repeat weekly" onClose={onClose} footer={renderFooter()}>
      {dates.length === 0 && <Hint>To start later, pick the first date on the form.</Hint>}
      <SectionTitle>{`From ${formatDate(firstDate, 'long')}, every`}</SectionTitle>
      <OptionGrid
        label="Weekdays"
        options={WEEKDAY_OPTIONS}
        selected={weekdays}
        onPress={(weekday) => setWeekdays(toggleItem(weekdays, weekday))}
      />
      <SectionTitle>{`Until ${formatDate(lastDate, 'long')}`}</SectionTitle>
      <OptionGrid label="Length" options={lengthOptions} selected={lastDate} onPress={setLastDate} />
      <MonthCalendar today={today} initialDate={firstDate} getAppearance={getAppearance} onPressDate={setLastDate} />
    </Sheet>
  );
}

export function RepeatDatesButton(props: RepeatDatesProps): ReactNode {
  const sheet = useDisclosure();
  return (
    <Row isSpread style={{ marginVertical: -8 }}>
      <Button variant="link" isCompact icon="repeat" label="Repeat weekly" onPress={sheet.open} />
      {props.dates.length > 1 && (
        <Button
          variant="quiet"
          isCompact
          label={`Clear ${props.dates.length} dates`}
          onPress={() => props.onChange([])}
        />
      )}
      {sheet.isOpen && <RepeatSheet {...props} onClose={sheet.close} />}
    </Row>
  );
}
