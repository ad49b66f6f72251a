import { formatDate, getDeviceDate } from '@dental-shifts/domain/local-date';
import { useState, type ReactNode } from 'react';
import { Button } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { Row } from '../../ui/layout';
import { MonthCalendar, type DayAppearance } from '../../ui/month-calendar';
import { Sheet } from '../../ui/sheet';
import { Hint } from '../../ui/text';
import { useDisclosure } from '../../ui/use-disclosure';

export interface DateRange {
  fromDate: string;
  toDate: string;
}

interface DateFilterProps {
  range: DateRange | null;
  onChange: (range: DateRange | null) => void;
}

function formatRange(range: DateRange | null): string {
  if (!range) return 'Any date';
  return [...new Set([range.fromDate, range.toDate])].map((date) => formatDate(date, 'short')).join(' – ');
}

/** A tap after a single day extends it to a range. Any other tap starts again. */
function extendRange(range: DateRange | null, date: string): DateRange {
  return range && range.fromDate === range.toDate && date > range.fromDate
    ? { ...range, toDate: date }
    : { fromDate: date, toDate: date };
}

function getRangeAppearance(range: DateRange | null, date: string): DayAppearance {
  if (!range || date < range.fromDate || date > range.toDate) return { isChecked: false };
  return { isChecked: true, fill: date === range.fromDate || date === range.toDate ? 'solid' : 'tint' };
}

function DateRangeSheet({ range, onChange, onClose }: DateFilterProps & { onClose: () => void }): ReactNode {
  const [draft, setDraft] = useState(range);

  function applyRange(chosen: DateRange | null): void {
    onChange(chosen);
    onClose();
  }

  const footer = (
    <Row>
      <Button variant="secondary" label="Clear" onPress={() => applyRange(null)} />
      <Button label="Show shifts" onPress={() => applyRange(draft)} style={{ flex: 1 }} />
    </Row>
  );
  return (
    <Sheet title="Dates" onClose={onClose} footer={footer}>
      <Hint>Tap one day, or a first and a last day.</Hint>
      <MonthCalendar
        today={getDeviceDate(new Date())}
        initialDate={range?.fromDate}
        getAppearance={(date) => getRangeAppearance(draft, date)}
        onPressDate={(date) => setDraft(extendRange(draft, date))}
      />
    </Sheet>
  );
}

export function DateFilter(props: DateFilterProps): ReactNode {
  const sheet = useDisclosure();
  const label = formatRange(props.range);
  return (
    <>
      <Chip
        icon="calendar"
        aria-label={`Dates: ${label}`}
        label={label}
        isActive={props.range !== null}
        onPress={sheet.open}
      />
      {sheet.isOpen && <DateRangeSheet {...props} onClose={sheet.close} />}
    </>
  );
}
