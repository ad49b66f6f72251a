import { calendarApi } from '@dental-shifts/domain/calendar/api';
import { useAppNavigation } from '../../core/navigation';
import { useCommand } from '../../core/use-command';
import { consentBrowser } from '../../platform/consent-browser';

export function useConnectCalendar(onReturn?: () => void): { connect: () => void; isPending: boolean } {
  const navigation = useAppNavigation();
  const { run, isPending } = useCommand(calendarApi.startCalendarConnection, {
    async onSuccess({ consentUrl }) {
      const result = await consentBrowser.openConsentPage(consentUrl);
      if (!result) return;
      onReturn?.();
      navigation.navigate('CalendarReturn', result);
    },
  });
  return { connect: () => run({ returnTo: consentBrowser.returnTo }), isPending };
}
