import { CALL_MINUTES, callsApi } from '@dental-shifts/domain/calls/api';
import { formatInstant } from '@dental-shifts/domain/instant';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../core/navigation';
import { useApiQuery } from '../../core/queries';
import { ListRow } from '../../ui/list-row';

export function OnboardingCallRow(): ReactNode {
  const navigation = useAppNavigation();
  const bookedSlot = useApiQuery(callsApi.getCallSchedule, {}).data?.bookedSlot;
  return (
    <ListRow
      icon="phone"
      label={bookedSlot ? 'Your onboarding call' : 'Book an onboarding call'}
      detail={bookedSlot ? formatInstant(bookedSlot) : `${CALL_MINUTES} minutes with our team`}
      onPress={() => navigation.navigate('OnboardingCall')}
    />
  );
}
