import { calendarApi } from '@dental-shifts/domain/calendar/api';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useAppNavigation, type ScreenProps } from '../../core/navigation';
import { showErrorToast, showToast } from '../../core/toasts';
import { useCommand } from '../../core/use-command';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';

/** Where Google's consent page leads back to. It completes the connection and moves on to the Profile. */
export function CalendarReturnScreen({ route }: ScreenProps<'CalendarReturn'>): ReactNode {
  const { state, code } = route.params ?? {};
  const navigation = useAppNavigation();
  const connection = useCommand(calendarApi.completeCalendarConnection, {
    successMessage: 'Google Calendar connected',
  });

  const completeConnection = useEffectEvent(async () => {
    await (state && code
      ? connection.submit({ state, code }).catch(showErrorToast)
      : Promise.resolve(showToast('Google Calendar was not connected', 'error')));
    navigation.popTo('Tabs', { screen: 'Profile' });
  });
  useEffect(() => void completeConnection(), [state, code]);

  return (
    <Screen title="Google Calendar">
      <EmptyState icon="calendar" title="Connecting…" />
    </Screen>
  );
}
