import type { Config } from '../config';
import type { Calendar } from './calendar';
import type { Clock } from './clock';
import { createDiskFileStore, type FileStore } from './file-store';
import { createCensusGeocoder, type Geocoder } from './geocoder';
import { createGoogleCalendar } from './google-calendar';
import { createSmtpMailer, type Mailer } from './mailer';
import { createExpoPush, type Push } from './push';
import { createTwilioSms, type Sms } from './sms';

/** Everything outside the process, apart from PostgreSQL. An optional service is null when it is not set up. */
export interface Services {
  clock: Clock;
  mailer: Mailer;
  geocoder: Geocoder;
  fileStore: FileStore;
  push: Push;
  sms: Sms | null;
  calendar: Calendar | null;
}

/** Builds the real adapters, pointed at the addresses in `config`. */
export function createServices(config: Config, clock: Clock): Services {
  return {
    clock,
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    geocoder: createCensusGeocoder(config.GEOCODER_URL),
    fileStore: createDiskFileStore(config.UPLOAD_DIR),
    push: createExpoPush(config.EXPO_PUSH_URL, config.EXPO_ACCESS_TOKEN),
    sms: createTwilioSms(config),
    calendar: createGoogleCalendar(config),
  };
}
