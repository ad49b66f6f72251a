import { formatDate } from '@dental-shifts/domain/local-date';
import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import { toggleItem } from '../../ui/chip';
import { Row } from '../../ui/layout';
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
}

/** The dates of a series, from which the user picks all, whole weekdays, or single ones. */
export function DateChecklist({ dates, selectedIds, onChange }: DateChecklistProps): ReactNode {
  const selectable = dates.filter(({ isSelectable }) => isSelectable);
  const isAllSelected = selectable.every(({ shiftId }) => selectedIds.includes(shiftId));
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
      <ListCard>
        {dates.map(({ shiftId, localDate, detail, isSelectable }) =>
          isSelectable ? (
            <CheckboxRow
              key={shiftId}
              label={formatDate(localDate, 'long')}
              detail={detail}
              isChecked={selectedIds.includes(shiftId)}
              onChange={() => onChange(toggleItem(selectedIds, shiftId))}
            />
          ) : (
            <ListRow key={shiftId} label={formatDate(localDate, 'long')} detail={detail} />
          ),
        )}
      </ListCard>
    </>
  );
}
