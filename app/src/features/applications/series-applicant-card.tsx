import type { SeriesApplicant } from '@dental-shifts/domain/applications/api';
import { hiringApi } from '@dental-shifts/domain/hiring/api';
import { formatCount } from '@dental-shifts/domain/plural';
import { formatDayTotal, formatOffer, pickOffer } from '@dental-shifts/domain/shifts/terms';
import type { ReactNode } from 'react';
import { useCommand } from '../../core/use-command';
import { Button } from '../../ui/button';
import { Card, Row, Stack } from '../../ui/layout';
import { Hint, Text } from '../../ui/text';
import { useDisclosure } from '../../ui/use-disclosure';
import { MessageButton } from '../provider-cards/message-button';
import { ProviderLink } from '../provider-cards/provider-identity';
import type { ChecklistDate } from '../shift-cards/date-checklist';
import { DateSelectionSheet } from '../shift-cards/date-selection-sheet';
import type { ReportBatch } from '../shift-cards/use-batch-report';

type SeriesApplication = SeriesApplicant['applications'][number];

function toChecklistDate(application: SeriesApplication): SeriesApplication & ChecklistDate {
  const { terms, isCounter, hasLapsed } = application;
  const offer = `${isCounter ? 'Counter: ' : ''}${formatOffer(terms)} · ${formatDayTotal(terms)}`;
  return { ...application, isSelectable: !hasLapsed, detail: hasLapsed ? 'The arrival time has passed' : offer };
}

interface SeriesApplicantCardProps {
  applicant: SeriesApplicant;
  branchId: string;
  openCount: number;
  reportBatch: ReportBatch;
}

export function SeriesApplicantCard({
  applicant,
  branchId,
  openCount,
  reportBatch,
}: SeriesApplicantCardProps): ReactNode {
  const { provider, applications } = applicant;
  const sheet = useDisclosure();
  const confirmation = useCommand(hiringApi.confirmApplicants, { onSuccess: sheet.close });
  const counterCount = applications.filter(({ isCounter }) => isCounter).length;

  function confirmDates(selected: SeriesApplication[]): void {
    const shifts = selected.map(({ shiftId, shiftVersion, applicationId, terms }) => ({
      shiftId,
      shiftVersion,
      applicationId,
      offer: pickOffer(terms),
    }));
    reportBatch('Confirmed', selected, confirmation.submit({ shifts }));
  }

  return (
    <Card role="group" aria-label={provider.fullName}>
      <ProviderLink provider={provider} branchId={branchId} />
      <Stack gap={0}>
        <Text variant="small" isStrong>
          Covers {applications.length} of {formatCount(openCount, 'date')}
        </Text>
        <Hint>{counterCount > 0 ? `Counter for ${formatCount(counterCount, 'date')}` : 'At the posted terms'}</Hint>
      </Stack>
      <Row isWrapping>
        <Button isCompact label="Review dates" onPress={sheet.open} />
        <MessageButton conversationId={applications[0]?.conversationId ?? null} />
      </Row>
      {sheet.isOpen && (
        <DateSelectionSheet
          title={`Book ${provider.fullName}`}
          description={counterCount > 0 ? `They sent a counter for ${formatCount(counterCount, 'date')}.` : undefined}
          verb="Confirm"
          dates={applications.map(toChecklistDate)}
          isPreselected
          command={confirmation}
          onSubmit={confirmDates}
          onClose={sheet.close}
        />
      )}
    </Card>
  );
}
