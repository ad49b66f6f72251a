import { applicationsApi } from '@dental-shifts/domain/applications/api';
import type { ProviderShift } from '@dental-shifts/domain/marketplace/api';
import { formatCount } from '@dental-shifts/domain/plural';
import { formatOffer } from '@dental-shifts/domain/shifts/terms';
import type { ReactNode } from 'react';
import { useCommand } from '../../core/use-command';
import { useDisclosure } from '../../ui/use-disclosure';
import type { ChecklistDate } from '../shift-cards/date-checklist';
import { DateSelectionSheet } from '../shift-cards/date-selection-sheet';
import { DatesSection } from '../shift-cards/dates-section';
import type { ReportBatch } from '../shift-cards/use-batch-report';

function toChecklistDate({ id, localDate, terms, application }: ProviderShift): ChecklistDate {
  const prefix = application?.status === 'countered' ? 'Counter: ' : '';
  return { shiftId: id, localDate, isSelectable: true, detail: prefix + formatOffer(application?.terms ?? terms) };
}

/** The dates of a series for which the provider has an active application. */
export function AppliedDates({
  shifts,
  reportBatch,
}: {
  shifts: ProviderShift[];
  reportBatch: ReportBatch;
}): ReactNode {
  const sheet = useDisclosure();
  const withdrawal = useCommand(applicationsApi.withdrawApplications, { onSuccess: sheet.close });
  const dates = shifts.map(toChecklistDate);
  return (
    <DatesSection
      title={`You applied to ${formatCount(dates.length, 'date')}`}
      action={{ label: 'Withdraw', command: withdrawal, onPress: sheet.open }}
      dates={dates}
    >
      {sheet.isOpen && (
        <DateSelectionSheet
          title="Withdraw"
          description="Withdrawing costs nothing, and you can apply again."
          verb="Withdraw from"
          variant="danger"
          dates={dates}
          command={withdrawal}
          onSubmit={(selected) => reportBatch('Withdrew from', selected, withdrawal.submit({ shifts: selected }))}
          onClose={sheet.close}
        />
      )}
    </DatesSection>
  );
}
