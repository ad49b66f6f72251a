import type { SeriesApplicant } from '@dental-shifts/domain/applications/api';
import { hiringApi } from '@dental-shifts/domain/hiring/api';
import { formatCount } from '@dental-shifts/domain/plural';
import { formatDayTotal, formatOffer, pickOffer } from '@dental-shifts/domain/shifts/terms';
import { useState, type ReactNode } from 'react';
import { useCommand } from '../../core/use-command';
import { Button } from '../../ui/button';
import { Card, Row } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { useDisclosure } from '../../ui/use-disclosure';
import { ProviderLink } from '../provider-cards/provider-identity';
import { DateChecklist } from '../shift-cards/date-checklist';
import type { ReportBatch } from '../shift-cards/use-batch-report';

interface ConfirmDatesSheetProps {
  applicant: SeriesApplicant;
  reportBatch: ReportBatch;
  onClose: () => void;
}

function ConfirmDatesSheet({ applicant, reportBatch, onClose }: ConfirmDatesSheetProps): ReactNode {
  // Fixed at opening, so that a counter that changes further down the list is refused, not accepted unseen.
  const [applications] = useState(applicant.applications);
  const [selectedIds, setSelectedIds] = useState(
    applications.filter(({ hasLapsed }) => !hasLapsed).map(({ shiftId }) => shiftId),
  );
  const confirmation = useCommand(hiringApi.confirmApplicants, { onSuccess: onClose });
  const dates = applications.map(({ shiftId, localDate, terms, isCounter, hasLapsed }) => ({
    shiftId,
    localDate,
    isSelectable: !hasLapsed,
    detail: hasLapsed
      ? 'The arrival time has passed'
      : `${isCounter ? 'Counter: ' : ''}${formatOffer(terms)} · ${formatDayTotal(terms)}`,
  }));

  function confirmSelected(): void {
    const selected = applications.filter(({ shiftId }) => selectedIds.includes(shiftId));
    const shifts = selected.map(({ shiftId, shiftVersion, applicationId, terms }) => ({
      shiftId,
      shiftVersion,
      applicationId,
      offer: pickOffer(terms),
    }));
    reportBatch('Confirmed', selected, confirmation.submit({ shifts }));
  }

  return (
    <Sheet
      title={`Book ${applicant.provider.fullName}`}
      onClose={onClose}
      footer={
        <Button
          label={`Confirm ${formatCount(selectedIds.length, 'date')}`}
          command={confirmation}
          onPress={confirmSelected}
        />
      }
    >
      <DateChecklist dates={dates} selectedIds={selectedIds} onChange={setSelectedIds} />
    </Sheet>
  );
}

export function SeriesApplicantCard({
  branchId,
  openCount,
  ...props
}: Omit<ConfirmDatesSheetProps, 'onClose'> & { branchId: string; openCount: number }): ReactNode {
  const { provider, applications } = props.applicant;
  const sheet = useDisclosure();
  return (
    <Card role="group" aria-label={provider.fullName}>
      <ProviderLink provider={provider} branchId={branchId} />
      <Row isSpread>
        <Text isStrong>
          Covers {applications.length} of {formatCount(openCount, 'open date')}
        </Text>
        <Button isCompact label="Review dates" onPress={sheet.open} />
      </Row>
      {sheet.isOpen && <ConfirmDatesSheet {...props} onClose={sheet.close} />}
    </Card>
  );
}
