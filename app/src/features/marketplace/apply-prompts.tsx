import { formatDate } from '@dental-shifts/domain/local-date';
import type { ProviderShiftDetail } from '@dental-shifts/domain/marketplace/api';
import { formatDayTotal, formatOffer } from '@dental-shifts/domain/shifts/terms';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../core/navigation';
import { Button, type ButtonProps } from '../../ui/button';
import { Text } from '../../ui/text';

export const PROMPT_TITLES = {
  message: 'Apply to start a conversation',
  ineligible: "You can't apply yet",
  commitment: 'Book this shift?',
};

const REMEDY_LABELS = {
  wrongRole: 'See my licenses',
  licenseInReview: 'See my licenses',
  licenseExpired: 'Update license',
  licenseRejected: 'Update license',
  licenseMissing: 'Add license',
};

export const COMMITMENT_MESSAGE =
  "As one of this office's favorites you are booked at once. That is a commitment: cancelling later lowers your reliability rating.";

export function IneligibleContent({
  shift: { ineligibility, address },
  onClose,
}: {
  shift: ProviderShiftDetail;
  onClose: () => void;
}): ReactNode {
  const navigation = useAppNavigation();
  if (!ineligibility) return <Text>Your license was just verified, so you can apply now.</Text>;
  const { reason, message } = ineligibility;

  function openRemedy(): void {
    onClose();
    if (reason === 'wrongRole' || reason === 'licenseInReview') navigation.navigate('Credentials');
    else navigation.navigate('License', { state: address.state });
  }

  return (
    <>
      <Text>{message}</Text>
      <Button label={REMEDY_LABELS[reason]} onPress={openRemedy} />
    </>
  );
}

export function CommitmentContent({
  shift: { localDate, terms },
  ...button
}: { shift: ProviderShiftDetail } & Pick<ButtonProps, 'command' | 'onPress'>): ReactNode {
  return (
    <>
      <Text isStrong>
        {formatDate(localDate, 'long')}
        {'\n'}
        {formatOffer(terms)} ({formatDayTotal(terms)})
      </Text>
      <Text>{COMMITMENT_MESSAGE}</Text>
      <Button label="Yes, book me" {...button} />
    </>
  );
}
