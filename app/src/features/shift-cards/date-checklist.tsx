import { formatDate } from '@dental-shifts/domain/local-date';
import type { ReactNode } from 'react';
import { Button, IconButton } from '../../ui/button';
import { toggleItem } from '../../ui/chip';
import { Row, Stack } from '../../ui/layout';
import { CheckboxRow, ListCard, ListRow } from '../../ui/list-row';
import { WeekdayShortcuts } from './weekday-shortcuts';

export interface ChecklistDate {
  shiftId: string;
  localDate: string;
  detail: string;
  isSelectable: boolean;
}

interface DateChecklistProps {
  dates: ChecklistDate[];
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
  /** Adds a button to each row that opens its shift. */
  onOpen?: (shiftId: string) => void;
}

/** The dates of a series, from which the user picks all, whole weekdays, or single ones. */
export function DateChecklist({ dates, selectedIds, onChange, onOpen }: DateChecklistProps): ReactNode {
  const selectable = dates.filter(({ isSelectable }) => isSelectable);
  const isAllSelected = selectable.every(({ shiftId }) => selectedIds.includes(shiftId));

  function renderRow({ shiftId, localDate, detail, isSelectable }: ChecklistDate): ReactNode {
    const label = formatDate(localDate, 'long');
    return (
      <Row key={shiftId} gap={4} style={onOpen && { marginRight: -12 }}>
        <Stack isFlexible>
          {isSelectable ? (
            <CheckboxRow
              label={label}
              detail={detail}
              isChecked={selectedIds.includes(shiftId)}
              onChange={() => onChange(toggleItem(selectedIds, shiftId))}
            />
          ) : (
            <ListRow label={label} detail={detail} color="muted" />
          )}
        </Stack>
        {onOpen && <IconButton label={`Open ${label}`} icon="forward" color="muted" onPress={() => onOpen(shiftId)} />}
      </Row>
    );
  }

  return (
    <>
      {selectable.length > 1 && (
        <Row isSpread isWrapping>
          <WeekdayShortcuts dates={selectable} selectedIds={selectedIds} onChange={onChange} />
          <Button
            variant="link"
            isCompact
            label={isAllSelected ? 'Select none' : 'Select all'}
            onPress={() => onChange(isAllSelected ? [] : selectable.map(({ shiftId }) => shiftId))}
          />
        </Row>
      )}
      <ListCard>{dates.map(renderRow)}</ListCard>
    </>
  );
}
