import assert from 'node:assert';
import type { Config } from '../config';
import type { Calendar } from './calendar';
import type { Clock } from './clock';
import { createDiskFileStore, type FileStore } from './file-store';
import { createCensusGeocoder, type Geocoder } from './geocoder';
import { createGoogleCalendar } from './google-calendar';
import { createSmtpMailer, type Mailer } from './mailer';
import { createExpoPush, type Push } from './push';
import { createS3FileStore } from './s3-file-store';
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

function createFileStore(config: Config): FileStore {
  const { S3_BUCKET: bucket, S3_ACCESS_KEY_ID: accessKeyId, S3_SECRET_ACCESS_KEY: secretAccessKey } = config;
  if (config.UPLOAD_DIR) return createDiskFileStore(config.UPLOAD_DIR);
  assert(bucket && accessKeyId && secretAccessKey, 'loadConfig requires UPLOAD_DIR, or S3_BUCKET and its keys');
  return createS3FileStore(bucket, {
    endpoint: config.S3_URL,
    region: config.S3_REGION,
    credentials: { accessKeyId, secretAccessKey },
  });
}

/** Builds the real adapters, pointed at the addresses in `config`. */
export function createServices(config: Config, clock: Clock): Services {
  return {
    clock,
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    geocoder: createCensusGeocoder(config.GEOCODER_URL),
    fileStore: createFileStore(config),
    push: createExpoPush(config.EXPO_PUSH_URL, config.EXPO_ACCESS_TOKEN),
    sms: createTwilioSms(config),
    calendar: createGoogleCalendar(config),
  };
}
