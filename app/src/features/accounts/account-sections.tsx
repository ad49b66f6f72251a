import { formatPhone } from '@dental-shifts/domain/phone';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../core/navigation';
import { useCurrentUser } from '../../core/session';
import { signOut } from '../../core/sign-out';
import { usePublicSettings } from '../../core/use-public-settings';
import { ListCard, ListRow } from '../../ui/list-row';
import { SectionTitle } from '../../ui/text';
import { useDisclosure } from '../../ui/use-disclosure';
import { OnboardingCallRow } from '../calls/onboarding-call-row';
import { CheckInSheet } from '../check-ins/check-in-sheet';

function MobileNumberRow(): ReactNode {
  const navigation = useAppNavigation();
  const { phone } = useCurrentUser();
  const { isSmsAvailable } = usePublicSettings();
  if (isSmsAvailable === false && !phone)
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

export function AccountSections(): ReactNode {
  const navigation = useAppNavigation();
  const isProvider = useCurrentUser().kind === 'provider';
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
        <ListRow
          icon="block"
          label={isProvider ? 'Blocked offices' : 'Blocked professionals'}
          onPress={() => navigation.navigate('Blocked')}
        />
      </ListCard>
      <LeaveAccountCard />
      {checkIn.isOpen && <CheckInSheet onClose={checkIn.close} />}
    </>
  );
}
