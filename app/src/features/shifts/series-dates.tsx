import { bookingsApi } from '@dental-shifts/domain/bookings/api';
import { formatCount } from '@dental-shifts/domain/plural';
import type { OfficeShift } from '@dental-shifts/domain/shifts/api';
import type { ReactNode } from 'react';
import { useCommand } from '../../core/use-command';
import { useDisclosure } from '../../ui/use-disclosure';
import type { ChecklistDate } from '../shift-cards/date-checklist';
import { DateSelectionSheet } from '../shift-cards/date-selection-sheet';
import { DatesSection } from '../shift-cards/dates-section';
import { useBatchReport } from '../shift-cards/use-batch-report';
import { LATE_CANCELLATION_MESSAGE } from './cancel-shift-button';

type SeriesDate = ChecklistDate & { shiftVersion: number };

function toSeriesDate({ id, version, localDate, bookedProviderName, applicantCount }: OfficeShift): SeriesDate {
  const interest = applicantCount > 0 ? formatCount(applicantCount, 'applicant') : 'no applicants yet';
  const detail = bookedProviderName ? `Booked: ${bookedProviderName}` : `Open · ${interest}`;
  return { shiftId: id, shiftVersion: version, localDate, detail, isSelectable: true };
}

/** The open and booked dates of an office's series. */
export function SeriesDates({ shifts }: { shifts: OfficeShift[] }): ReactNode {
  const sheet = useDisclosure();
  const [reportCard, reportBatch] = useBatchReport();
  const cancellation = useCommand(bookingsApi.cancelShifts, { onSuccess: sheet.close });
  const dates = shifts.map(toSeriesDate);
  return (
    <DatesSection
      title="All dates"
      action={{ label: 'Cancel dates', command: cancellation, onPress: sheet.open }}
      dates={dates}
    >
      {reportCard}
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
