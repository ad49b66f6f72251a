import { calendarApi } from '@dental-shifts/domain/calendar/api';
import { showErrorToast, showToast } from '../../core/toasts';
import { useCommand } from '../../core/use-command';
import { consentBrowser } from '../../platform/consent-browser';

/** Returns a function that sends the parameters of Google's return link, and shows the outcome as a toast. */
export function useCompleteConnection(): (parameters: { state?: string; code?: string }) => Promise<void> {
  const completion = useCommand(calendarApi.completeCalendarConnection, {
    successMessage: 'Google Calendar connected',
  });
  return async ({ state, code }) => {
    if (state && code) await completion.submit({ state, code }).catch(showErrorToast);
    else showToast('Google Calendar was not connected', 'error');
  };
}

/** A phone completes the connection in place, because iOS cannot close a sheet while the consent page closes over it. */
export function useConnectCalendar(): { connect: () => void; isPending: boolean } {
  const completeConnection = useCompleteConnection();
  const { run, isPending } = useCommand(calendarApi.startCalendarConnection, {
    async onSuccess({ consentUrl }) {
      const parameters = await consentBrowser.openConsentPage(consentUrl);
      if (parameters) await completeConnection(parameters);
    },
  });
  return { connect: () => run({ returnTo: consentBrowser.returnTo }), isPending };
}
