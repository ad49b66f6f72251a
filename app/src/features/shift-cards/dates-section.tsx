import { formatDate } from '@dental-shifts/domain/local-date';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../core/navigation';
import type { ButtonProps } from '../../ui/button';
import { ListCard, ListRow } from '../../ui/list-row';
import { SectionHeader } from '../../ui/section-header';
import type { ChecklistDate } from './date-checklist';

interface DatesSectionProps {
  title: string;
  /** The button beside the title. */
  action: ButtonProps;
  dates: ChecklistDate[];
  /** Shown above the dates. */
  children: ReactNode;
}

/** Dates of a series, each of which opens its shift. */
export function DatesSection({ title, action, dates, children }: DatesSectionProps): ReactNode {
  const navigation = useAppNavigation();
  return (
    <>
      <SectionHeader title={title} action={action} />
      {children}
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
    </>
  );
}
