import type { Settings } from '@dental-shifts/server/config';
import formbody from '@fastify/formbody';
import { fastify } from 'fastify';
import { addExpoPushStandIn, type ExpoPushStandIn } from './expo-push';
import { addGeocoderStandIn, type GeocoderStandIn } from './geocoder';
import { addGoogleCalendarStandIn, type GoogleCalendarStandIn } from './google-calendar';
import { GOOGLE_SETTINGS, addGoogleOAuthStandIn, type GoogleOAuthStandIn } from './google-oauth';
import { startSmtpStandIn, type SmtpStandIn } from './smtp';
import { TWILIO_SETTINGS, addTwilioStandIn, type TwilioStandIn } from './twilio';

export const SUPPORT_EMAIL = 'support@example.com';

/** Loopback servers that speak each outside service's protocol, so that the real adapters run against them. */
export interface StandIns {
  smtp: SmtpStandIn;
  twilio: TwilioStandIn;
  expoPush: ExpoPushStandIn;
  geocoder: GeocoderStandIn;
  googleOAuth: GoogleOAuthStandIn;
  googleCalendar: GoogleCalendarStandIn;
  /** The server settings that point every adapter here. */
  settings: Settings;
  stop: () => Promise<void>;
}

/** `onMessage` receives the recipient and the subject or text of each mail and SMS. */
export async function startStandIns(
  onMessage: (to: string, text: string) => void = () => undefined,
): Promise<StandIns> {
  const smtp = await startSmtpStandIn(({ to, subject }) => onMessage(to, subject));
  const http = fastify({ forceCloseConnections: true });
  await http.register(formbody);
  const googleOAuth = addGoogleOAuthStandIn(http);
  const httpStandIns = {
    googleOAuth,
    googleCalendar: addGoogleCalendarStandIn(http, googleOAuth),
    twilio: addTwilioStandIn(http, ({ to, body }) => onMessage(to, body)),
    expoPush: addExpoPushStandIn(http),
    geocoder: addGeocoderStandIn(http),
  };
  const url = await http.listen({ host: '127.0.0.1', port: 0 });

  return {
    smtp,
    ...httpStandIns,
    settings: {
      ...GOOGLE_SETTINGS,
      ...TWILIO_SETTINGS,
      SUPPORT_EMAIL,
      SMTP_URL: smtp.url,
      MAIL_FROM: 'Dental Shifts <no-reply@example.com>',
      GEOCODER_URL: url,
      EXPO_PUSH_URL: url,
      TWILIO_URL: url,
      GOOGLE_ACCOUNTS_URL: url,
      GOOGLE_OAUTH_URL: url,
      GOOGLE_API_URL: url,
    },
    async stop() {
      await Promise.all([http.close(), smtp.stop()]);
    },
  };
}
