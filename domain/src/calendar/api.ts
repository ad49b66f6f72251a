import { z } from 'zod';
import { bookingIdInput } from '../bookings/api';
import { defineEndpoint, fileOutput, noInput, noOutput, redirectOutput } from '../endpoint';
import { createTextSchema } from '../fields';

/** The app's URL scheme. It must equal `scheme` in the Expo configuration. */
export const APP_SCHEME = 'dentalshifts';
/** The app's path that Google's consent page leads back to. */
export const CALENDAR_RETURN_PATH = 'calendar-return';

const stateSchema = createTextSchema(200);
const codeSchema = createTextSchema(2000);

export const calendarApi = {
  getCalendarStatus: defineEndpoint({
    method: 'GET',
    path: '/calendar',
    summary: 'Read whether Google Calendar is connected, and which bookings failed to sync',
    access: 'provider',
    input: noInput,
    output: z.object({
      connection: z.enum(['unavailable', 'disconnected', 'connected']),
      failedBookingIds: z.array(z.string()),
    }),
  }),
  startCalendarConnection: defineEndpoint({
    method: 'POST',
    path: '/calendar/consent',
    summary: "Get the address of Google's consent page",
    access: 'provider',
    input: z.object({ returnTo: z.enum(['phone', 'web']) }),
    output: z.object({ consentUrl: z.string() }),
  }),
  returnFromConsent: defineEndpoint({
    method: 'GET',
    path: '/calendar/callback',
    summary: "Google's redirect address. It passes the result on to the app",
    access: 'public',
    input: z.object({ state: stateSchema, code: codeSchema.optional() }),
    output: redirectOutput,
  }),
  completeCalendarConnection: defineEndpoint({
    method: 'PUT',
    path: '/calendar',
    summary: "Connect Google Calendar with the consent page's code, and add the future bookings",
    access: 'provider',
    input: z.object({ state: stateSchema, code: codeSchema }),
    output: noOutput,
  }),
  disconnectCalendar: defineEndpoint({
    method: 'DELETE',
    path: '/calendar',
    summary: 'Remove the future events from Google Calendar and revoke the grant',
    access: 'provider',
    input: noInput,
    output: noOutput,
  }),
  retryCalendarSync: defineEndpoint({
    method: 'POST',
    path: '/calendar/retry',
    summary: 'Retry every failed sync',
    access: 'provider',
    input: noInput,
    output: noOutput,
  }),
  downloadCalendarFile: defineEndpoint({
    method: 'GET',
    path: '/bookings/:bookingId/calendar-file',
    summary: 'Download a booking as an .ics file',
    access: 'provider',
    input: bookingIdInput,
    output: fileOutput,
  }),
};
