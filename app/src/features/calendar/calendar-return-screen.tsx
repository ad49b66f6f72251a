import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useAppNavigation, type ScreenProps } from '../../core/navigation';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { useCompleteConnection } from './use-connect-calendar';

/** Where Google's consent page leads back to. It completes the connection and moves on to the Profile. */
export function CalendarReturnScreen({ route }: ScreenProps<'CalendarReturn'>): ReactNode {
  const { state, code } = route.params ?? {};
  const navigation = useAppNavigation();
  const completeConnection = useCompleteConnection();

  const handleReturn = useEffectEvent(async () => {
    await completeConnection({ state, code });
    navigation.popTo('Tabs', { screen: 'Profile' });
  });
  useEffect(() => void handleReturn(), [state, code]);

  return (
    <Screen title="Google Calendar">
      <EmptyState icon="calendar" title="Connecting…" />
    </Screen>
  );
}
