import { formatDate } from '@dental-shifts/domain/local-date';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../core/navigation';
import { Button, type ButtonProps } from '../../ui/button';
import { Row } from '../../ui/layout';
import { ListCard, ListRow } from '../../ui/list-row';
import { SectionTitle } from '../../ui/text';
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
      <Row align="baseline" isSpread style={{ marginBottom: -8 }}>
        <SectionTitle>{title}</SectionTitle>
        <Button variant="link" isCompact {...action} />
      </Row>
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
