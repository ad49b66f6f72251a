import { authApi } from '@dental-shifts/domain/auth/api';
import { noop, useQuery } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { LiveUpdatesProvider } from '../core/live-updates';
import { createQueryOptions } from '../core/queries';
import { CurrentUserContext, getSession, saveSession, type StoredSession } from '../core/session';
import { useClaimGuestTickets } from '../features/support/use-claim-guest-tickets';
import { saveOfflineFiles } from '../platform/offline-files';
import { EntryLayout } from './entry-layout';
import { MainLayout } from './main-layout';
import {
  DELEGATE_SCREENS,
  OFFICE_TABS,
  ONBOARDING_SCREENS,
  OWNER_SCREENS,
  PROVIDER_SCREENS,
  PROVIDER_TABS,
  RESTRICTED_SCREENS,
} from './signed-in-screens';
import { StackNavigator } from './stack-navigator';

const NAVIGATION_BY_KIND = {
  provider: { screens: PROVIDER_SCREENS, tabs: PROVIDER_TABS },
  officeOwner: { screens: OWNER_SCREENS, tabs: OFFICE_TABS },
  delegate: { screens: DELEGATE_SCREENS, tabs: OFFICE_TABS },
};

/** Keeps the stored user current, so that the next launch opens the right screens without the server. */
function useUserRefresh(): void {
  const { data: user, isFetchedAfterMount } = useQuery(createQueryOptions(authApi.getCurrentUser, {}));
  useEffect(() => {
    const session = getSession();
    if (user && isFetchedAfterMount && session?.user.id === user.id) void saveSession({ ...session, user });
  }, [user, isFetchedAfterMount]);
}

function UserNavigator({ session: { token, user } }: { session: StoredSession }): ReactNode {
  if (user.isSuspended || user.kind === 'staff')
    return <StackNavigator key="restricted" screens={RESTRICTED_SCREENS} />;
  if (user.onboardingStep)
    return (
      <StackNavigator
        key="onboarding"
        screens={ONBOARDING_SCREENS}
        layout={({ children }) => <EntryLayout>{children}</EntryLayout>}
      />
    );

  const { screens, tabs } = NAVIGATION_BY_KIND[user.kind];
  return (
    <LiveUpdatesProvider token={token} userId={user.id}>
      <StackNavigator
        screens={screens}
        tabs={tabs}
        layout={({ state, children }) => (
          <MainLayout tabs={tabs} state={state}>
            {children}
          </MainLayout>
        )}
      />
    </LiveUpdatesProvider>
  );
}

export function SignedInApp({ session }: { session: StoredSession }): ReactNode {
  useUserRefresh();
  useClaimGuestTickets();
  // Every script has loaded by now. Offline this fails, and the earlier copy stays.
  useEffect(() => void saveOfflineFiles().catch(noop), []);
  return (
    <CurrentUserContext value={session.user}>
      <UserNavigator session={session} />
    </CurrentUserContext>
  );
}
