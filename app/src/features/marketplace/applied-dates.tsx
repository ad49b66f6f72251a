import type { ProviderShift } from '@dental-shifts/domain/marketplace/api';
import { formatCount } from '@dental-shifts/domain/plural';
import { formatOffer } from '@dental-shifts/domain/shifts/terms';
import type { ReactNode } from 'react';
import { SectionTitle } from '../../ui/text';
import type { ChecklistDate } from '../shift-cards/date-checklist';
import { DateList } from '../shift-cards/date-list';

function toChecklistDate({ id, localDate, terms, application }: ProviderShift): ChecklistDate {
  const prefix = application?.status === 'countered' ? 'Counter: ' : '';
  return { shiftId: id, localDate, isSelectable: true, detail: prefix + formatOffer(application?.terms ?? terms) };
}

/** The dates of a series for which the provider awaits an answer. */
export function AppliedDates({ shifts }: { shifts: ProviderShift[] }): ReactNode {
  return (
    <>
      <SectionTitle>{`You applied to ${formatCount(shifts.length, 'date')}`}</SectionTitle>
      <DateList dates={shifts.map(toChecklistDate)} />
    </>
  );
}
