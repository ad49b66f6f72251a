import { calendarApi } from '@dental-shifts/domain/calendar/api';
import type { Account } from '../../dev/fixtures/accounts';

interface ConsentForm {
  account: string;
  decision?: 'allow' | 'deny';
  scope?: string;
}

async function fetchRedirectUrl(url: string | URL, init?: RequestInit) {
  const response = await fetch(url, { ...init, redirect: 'manual' });
  return new URL(response.headers.get('location')!);
}

/** Submits the stand-in's consent page, and returns the server's callback URL that it redirects to. */
export function submitConsent(consentUrl: string, form: ConsentForm) {
  return fetchRedirectUrl(consentUrl, { method: 'POST', body: new URLSearchParams({ decision: 'allow', ...form }) });
}

/** Does the browser's part of OAuth, by default for a Google account named `provider.email`. */
export async function getConsentResult(provider: Account, form: Partial<ConsentForm> = {}) {
  const { consentUrl } = await provider.call(calendarApi.startCalendarConnection, { returnTo: 'phone' });
  const { href, searchParams } = await fetchRedirectUrl(
    await submitConsent(consentUrl, { account: provider.email, ...form }),
  );
  return { appUrl: href, grant: { state: searchParams.get('state')!, code: searchParams.get('code')! } };
}

export async function connectCalendar(provider: Account, form?: Partial<ConsentForm>) {
  const { grant } = await getConsentResult(provider, form);
  await provider.call(calendarApi.completeCalendarConnection, grant);
}
