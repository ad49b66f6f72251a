import type { ReactNode } from 'react';
import { useAppNavigation } from '../../core/navigation';
import { useCurrentUser } from '../../core/session';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { LeaveAccountCard } from './account-sections';

/** All that a suspended user, or a staff user, has in the app. */
export function RestrictedScreen(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Screen isRoot title="Your account" width="form">
      {useCurrentUser().isSuspended ? (
        <EmptyState
          icon="block"
          title="Your account is suspended"
          message="Your future bookings were cancelled. Write to us to find out more."
          action={{ label: 'Support', onPress: () => navigation.navigate('Support') }}
        />
      ) : (
        <EmptyState
          icon="support"
          title="This is a staff account"
          message="Staff work from the command-line client, not in this app."
        />
      )}
      <LeaveAccountCard />
    </Screen>
  );
}
