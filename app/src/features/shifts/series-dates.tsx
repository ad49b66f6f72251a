import { bookingsApi } from '@dental-shifts/domain/bookings/api';
import { formatCount } from '@dental-shifts/domain/plural';
import type { OfficeShift } from '@dental-shifts/domain/shifts/api';
import { formatDayTotal, formatOffer } from '@dental-shifts/domain/shifts/terms';
import type { ReactNode } from 'react';
import { useCommand } from '../../core/use-command';
import { Text } from '../../ui/text';
import { useDisclosure } from '../../ui/use-disclosure';
import type { ChecklistDate } from '../shift-cards/date-checklist';
import { DateSelectionSheet } from '../shift-cards/date-selection-sheet';
import { DatesSection } from '../shift-cards/dates-section';
import { useBatchReport } from '../shift-cards/use-batch-report';
import { LATE_CANCELLATION_MESSAGE } from './cancel-shift-button';

type SeriesDate = ChecklistDate & { shiftVersion: number };

function formatTerms({ terms }: OfficeShift): string {
  return `${formatOffer(terms)} · ${formatDayTotal(terms)}`;
}

function toSeriesDate(shift: OfficeShift, showsTerms: boolean): SeriesDate {
  const { id, version, localDate, bookedProviderName, applicantCount } = shift;
  const interest = applicantCount > 0 ? formatCount(applicantCount, 'applicant') : 'no applicants yet';
  const status = bookedProviderName ? `Booked: ${bookedProviderName}` : `Open · ${interest}`;
  const detail = showsTerms ? `${status}\n${formatTerms(shift)}` : status;
  return { shiftId: id, shiftVersion: version, localDate, detail, isSelectable: true };
}

/** The open and booked dates of an office's series. */
export function SeriesDates({ shifts }: { shifts: OfficeShift[] }): ReactNode {
  const sheet = useDisclosure();
  const [reportCard, reportBatch] = useBatchReport();
  const cancellation = useCommand(bookingsApi.cancelShifts, { onSuccess: sheet.close });
  const distinctTerms = [...new Set(shifts.map(formatTerms))];
  const dates = shifts.map((shift) => toSeriesDate(shift, distinctTerms.length > 1));
  return (
    <DatesSection
      title="All dates"
      action={{ label: 'Cancel dates', command: cancellation, onPress: sheet.open }}
      dates={dates}
    >
      {reportCard}
      {distinctTerms.length === 1 && <Text variant="small">{distinctTerms[0]}</Text>}
      {sheet.isOpen && (
        <DateSelectionSheet
          title="Cancel dates"
          description={`Whoever is booked or has applied is told right away. ${LATE_CANCELLATION_MESSAGE}`}
          verb="Cancel"
          variant="danger"
          dates={dates}
          command={cancellation}
          onSubmit={(selected) => reportBatch('Cancelled', selected, cancellation.submit({ shifts: selected }))}
          onClose={sheet.close}
        />
      )}
    </DatesSection>
  );
}
