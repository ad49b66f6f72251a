import { formatCount } from '@dental-shifts/domain/plural';
import { useState, type ReactNode } from 'react';
import { Button, type ButtonProps } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { Sheet } from '../../ui/sheet';
import { Hint } from '../../ui/text';
import { DateChecklist, type ChecklistDate } from './date-checklist';

interface DateSelectionSheetProps<Item> extends Pick<ButtonProps, 'variant' | 'command'> {
  title: string;
  description?: string;
  /** Starts the button's label, as in "Confirm 3 dates". */
  verb: string;
  dates: Item[];
  isPreselected?: boolean;
  onSubmit: (selectedDates: Item[]) => void;
  onClose: () => void;
}

/** Runs one command on the dates of a series that the user selects. */
export function DateSelectionSheet<Item extends ChecklistDate>({
  title,
  description,
  verb,
  dates: currentDates,
  isPreselected,
  onSubmit,
  onClose,
  ...button
}: DateSelectionSheetProps<Item>): ReactNode {
  // Fixed at opening, so that a date that changes out of view is refused by the server, not acted on unseen.
  const [dates] = useState(currentDates);
  const [selectedIds, setSelectedIds] = useState(isPreselected ? dates.map(({ shiftId }) => shiftId) : []);
  const selectedDates = dates.filter(({ shiftId, isSelectable }) => isSelectable && selectedIds.includes(shiftId));
  const footer =
    selectedDates.length > 0 ? (
      <Button
        {...button}
        label={`${verb} ${formatCount(selectedDates.length, 'date')}`}
        onPress={() => onSubmit(selectedDates)}
      />
    ) : (
      <Notice>Select at least one date.</Notice>
    );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      {description ? <Hint>{description}</Hint> : null}
      <DateChecklist dates={dates} selectedIds={selectedIds} onChange={setSelectedIds} />
    </Sheet>
  );
}
