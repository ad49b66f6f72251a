import { formatPhone } from '@dental-shifts/domain/phone';
import { settingsApi } from '@dental-shifts/domain/settings/api';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../core/navigation';
import { useApiQuery } from '../../core/queries';
import { useCurrentUser } from '../../core/session';
import { signOut } from '../../core/sign-out';
import { ListCard, ListRow } from '../../ui/list-row';
import { SectionTitle } from '../../ui/text';
import { useDisclosure } from '../../ui/use-disclosure';
import { OnboardingCallRow } from '../calls/onboarding-call-row';
import { CheckInSheet } from '../check-ins/check-in-sheet';

function MobileNumberRow(): ReactNode {
  const navigation = useAppNavigation();
  const { phone } = useCurrentUser();
  const settings = useApiQuery(settingsApi.getPublicSettings, {}).data;
  if (settings?.isSmsAvailable === false && !phone)
    return <ListRow icon="smartphone" label="Mobile number" detail="Text messages are unavailable" />;
  return (
    <ListRow
      icon="smartphone"
      label="Mobile number"
      detail={phone ? formatPhone(phone) : 'Optional, for reset codes by text'}
      onPress={() => navigation.navigate('MobileNumber')}
    />
  );
}

export function LeaveAccountCard(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <ListCard>
      <ListRow icon="signOut" label="Sign out" accessory={null} onPress={() => void signOut()} />
      <ListRow
        icon="trash"
        color="danger"
        label="Delete account"
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </ListCard>
  );
}

/** The end of a professional's Profile and of an office's Settings. */
export function AccountSections(): ReactNode {
  const navigation = useAppNavigation();
  const checkIn = useDisclosure();
  return (
    <>
      <SectionTitle>Help</SectionTitle>
      <ListCard>
        <ListRow icon="support" label="Support" onPress={() => navigation.navigate('Support')} />
        <OnboardingCallRow />
        <ListRow icon="checkIn" label="Check-in" detail="Send feedback, a bug or an idea" onPress={checkIn.open} />
      </ListCard>
      <SectionTitle>Account</SectionTitle>
      <ListCard>
        <MobileNumberRow />
        <ListRow icon="block" label="Blocked" onPress={() => navigation.navigate('Blocked')} />
      </ListCard>
      <LeaveAccountCard />
      {checkIn.isOpen && <CheckInSheet onClose={checkIn.close} />}
    </>
  );
}
