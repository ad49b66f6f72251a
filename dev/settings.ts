import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { Settings } from '@dental-shifts/server/config';
import { DEV_DATABASE_URL, getDatabaseName } from './databases';

const API_PORT = 3000;
export const INBOX_PORT = 3001;
export const APP_PORT = 8081;

/** Set to this computer's address on the local network to let a phone reach the API and Metro. */
export const DEV_HOST = process.env.DEV_HOST ?? 'localhost';

export const API_URL = `http://${DEV_HOST}:${API_PORT}`;
export const INBOX_URL = `http://localhost:${INBOX_PORT}`;
export const APP_URL = `http://localhost:${APP_PORT}`;

/** Uploads and the clock offset, which belong to one database. */
export const DATA_DIRECTORY = join(
  fileURLToPath(new URL('../.data', import.meta.url)),
  `db-${encodeURIComponent(getDatabaseName(DEV_DATABASE_URL))}`,
);

export const DEV_SETTINGS: Settings = {
  DATABASE_URL: DEV_DATABASE_URL,
  HOST: DEV_HOST,
  PORT: String(API_PORT),
  PUBLIC_URL: API_URL,
  APP_URL,
  SECRET_KEY: 'development-only-secret-key-0123456789',
  UPLOAD_DIR: join(DATA_DIRECTORY, 'uploads'),
  LOG_LEVEL: 'warn',
  TERMS_URL: `${INBOX_URL}/policies`,
  PRIVACY_URL: `${INBOX_URL}/policies`,
};
