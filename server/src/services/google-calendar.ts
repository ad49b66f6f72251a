import { calendarApi } from '@dental-shifts/domain/calendar/api';
import { API_PREFIX } from '@dental-shifts/domain/endpoint';
import { auth, calendar, type calendar_v3 } from '@googleapis/calendar';
import escapeHtml from 'escape-html';
import { DateTime } from 'luxon';
import type { Config } from '../config';
import type { Calendar, CalendarEvent, CalendarOutcome } from './calendar';
import { classifyGoogleError, describeGoogleError } from './google-errors';

const SCOPE = 'https://www.googleapis.com/auth/calendar.events';
const GOOGLE_TIMEOUT_MS = 15_000;
const DONE: CalendarOutcome = { kind: 'done', detail: '' };

type EventsApi = calendar_v3.Resource$Events;

/** Google accepts the characters a to v and digits. */
function toGoogleId(eventId: string): string {
  return eventId.replaceAll('-', '');
}

function toRequestBody({
  summary,
  description,
  location,
  startsAt,
  endsAt,
  timeZone,
}: CalendarEvent): calendar_v3.Schema$Event {
  const toDateTime = (instant: Date): calendar_v3.Schema$EventDateTime => ({
    dateTime: DateTime.fromJSDate(instant, { zone: timeZone }).toISO({ suppressMilliseconds: true }),
  });
  // Google renders the description as HTML, and it holds the office's name.
  return {
    summary,
    description: escapeHtml(description),
    location,
    start: toDateTime(startsAt),
    end: toDateTime(endsAt),
  };
}

async function upsertEvent(events: EventsApi, eventId: string, event: CalendarEvent): Promise<CalendarOutcome> {
  const requestBody = { id: eventId, ...toRequestBody(event) };
  try {
    await events.insert({ calendarId: 'primary', requestBody });
  } catch (error) {
    if (describeGoogleError(error).status !== 409) throw error;
    const existing = await events.get({ calendarId: 'primary', eventId });
    if (existing.data.status === 'cancelled') return { kind: 'idTaken', detail: 'status=409' };
    await events.update({ calendarId: 'primary', eventId, requestBody });
  }
  return DONE;
}

async function removeEvent(events: EventsApi, eventId: string): Promise<CalendarOutcome> {
  try {
    await events.delete({ calendarId: 'primary', eventId });
  } catch (error) {
    if (![404, 410].includes(describeGoogleError(error).status)) throw error;
  }
  return DONE;
}

export function createGoogleCalendar(config: Config): Calendar | null {
  const { GOOGLE_CLIENT_ID: clientId, GOOGLE_CLIENT_SECRET: clientSecret } = config;
  if (!clientId || !clientSecret) return null;

  function createOAuthClient(): InstanceType<typeof auth.OAuth2> {
    return new auth.OAuth2({
      clientId,
      clientSecret,
      redirectUri: config.PUBLIC_URL + API_PREFIX + calendarApi.returnFromConsent.path,
      transporterOptions: { timeout: GOOGLE_TIMEOUT_MS },
      endpoints: {
        oauth2AuthBaseUrl: `${config.GOOGLE_ACCOUNTS_URL}/o/oauth2/v2/auth`,
        oauth2TokenUrl: `${config.GOOGLE_OAUTH_URL}/token`,
        oauth2RevokeUrl: `${config.GOOGLE_OAUTH_URL}/revoke`,
      },
    });
  }

  /** A new client has no access token, so it gets a fresh one. Retries are off, because the sync job counts its own. */
  function createEventsApi(refreshToken: string): EventsApi {
    const client = createOAuthClient();
    client.setCredentials({ refresh_token: refreshToken });
    return calendar({
      version: 'v3',
      auth: client,
      rootUrl: config.GOOGLE_API_URL,
      retry: false,
      timeout: GOOGLE_TIMEOUT_MS,
    }).events;
  }

  /** A 401 counts as a lost grant only when it survives one more refresh. */
  function callEventsApi(
    refreshToken: string,
    call: (events: EventsApi) => Promise<CalendarOutcome>,
  ): Promise<CalendarOutcome> {
    return call(createEventsApi(refreshToken))
      .catch((error: unknown) =>
        describeGoogleError(error).status === 401 ? call(createEventsApi(refreshToken)) : classifyGoogleError(error),
      )
      .catch(classifyGoogleError);
  }

  return {
    // Without `access_type` and `prompt`, Google returns no refresh token.
    buildConsentUrl: (state) =>
      createOAuthClient().generateAuthUrl({ scope: SCOPE, state, access_type: 'offline', prompt: 'consent' }),
    async exchangeCode(code) {
      const { tokens } = await createOAuthClient()
        .getToken(code)
        .catch((error: unknown) => {
          // The SDK's error holds the request with its authorization code, so it is not attached as the cause.
          throw new Error(`code exchange failed: ${classifyGoogleError(error).detail}`);
        });
      const { scope = '', refresh_token: refreshToken } = tokens;
      if (!scope.split(' ').includes(SCOPE)) throw new Error(`calendar scope was not granted: scope=${scope}`);
      if (!refreshToken) throw new Error('code exchange returned no refresh_token');
      return refreshToken;
    },
    saveEvent: (refreshToken, eventId, event) =>
      callEventsApi(refreshToken, (events) => upsertEvent(events, toGoogleId(eventId), event)),
    deleteEvent: (refreshToken, eventId) =>
      callEventsApi(refreshToken, (events) => removeEvent(events, toGoogleId(eventId))),
    revokeGrant: (refreshToken) =>
      createOAuthClient()
        .revokeToken(refreshToken)
        .then(() => DONE, classifyGoogleError),
  };
}
