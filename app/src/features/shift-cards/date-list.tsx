import { formatDate } from '@dental-shifts/domain/local-date';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../core/navigation';
import { ListCard, ListRow } from '../../ui/list-row';
import type { ChecklistDate } from './date-checklist';

/** Dates of a series, each of which opens its shift. */
export function DateList({ dates }: { dates: ChecklistDate[] }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <ListCard>
      {dates.map(({ shiftId, localDate, detail }) => (
        <ListRow
          key={shiftId}
          label={formatDate(localDate, 'long')}
          detail={detail}
          onPress={() => navigation.push('Shift', { shiftId })}
        />
      ))}
    </ListCard>
  );
}
