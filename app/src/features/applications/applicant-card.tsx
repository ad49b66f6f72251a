import { applicationsApi, type Applicant } from '@dental-shifts/domain/applications/api';
import { describeTotalChange } from '@dental-shifts/domain/applications/counter';
import { hiringApi } from '@dental-shifts/domain/hiring/api';
import type { OfficeShift } from '@dental-shifts/domain/shifts/api';
import { formatDayTotal, formatOffer, pickOffer } from '@dental-shifts/domain/shifts/terms';
import type { ReactNode } from 'react';
import { useCommand } from '../../core/use-command';
import { Button } from '../../ui/button';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { Card, Row, Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Hint, Text } from '../../ui/text';
import { useDisclosure } from '../../ui/use-disclosure';
import { MessageButton } from '../provider-cards/message-button';
import { ProviderLink } from '../provider-cards/provider-identity';

export function ApplicantCard({ shift, applicant }: { shift: OfficeShift; applicant: Applicant }): ReactNode {
  const { applicationId, conversationId, provider, terms, isCounter, hasLapsed } = applicant;
  const declineSheet = useDisclosure();
  const confirmation = useCommand(hiringApi.confirmApplicant, { successMessage: `${provider.fullName} is booked` });
  const decline = useCommand(applicationsApi.declineApplicant, {
    successMessage: 'Applicant declined',
    onSuccess: declineSheet.close,
  });
  const confirmApplicant = (): void =>
    confirmation.run({ shiftId: shift.id, shiftVersion: shift.version, applicationId, offer: pickOffer(terms) });

  return (
    <Card role="group" aria-label={provider.fullName}>
      <ProviderLink provider={provider} branchId={shift.branchId} />
      <Stack gap={0}>
        <Row gap={0} isWrapping style={{ columnGap: 4 }}>
          <Text>{isCounter ? 'Counter:' : 'Posted terms:'}</Text>
          <Text isStrong>{formatOffer(terms)}</Text>
        </Row>
        <Hint>
          {formatDayTotal(terms)}
          {isCounter && ` · ${describeTotalChange(shift.terms, terms)}`}
        </Hint>
      </Stack>
      {hasLapsed && (
        <Notice tone="warning">They applied before the arrival time, which has passed. Ask them to apply again.</Notice>
      )}
      <Row isWrapping>
        {!hasLapsed && (
          <Button
            isCompact
            label={isCounter ? 'Accept counter' : 'Confirm'}
            command={confirmation}
            onPress={confirmApplicant}
          />
        )}
        <MessageButton conversationId={conversationId} />
        <Button
          variant="quiet"
          isCompact
          label="Decline"
          command={decline}
          onPress={declineSheet.open}
          style={{ marginLeft: 'auto' }}
        />
      </Row>
      {declineSheet.isOpen && (
        <ConfirmSheet
          title={`Decline ${provider.fullName}?`}
          keepLabel="Keep applicant"
          onClose={declineSheet.close}
          action={{
            label: 'Decline applicant',
            command: decline,
            onPress: () => decline.run({ shiftId: shift.id, applicationId }),
          }}
        >
          <Text>We let them know, and they cannot apply for this shift again.</Text>
        </ConfirmSheet>
      )}
    </Card>
  );
}
