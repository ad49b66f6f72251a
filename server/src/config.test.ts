import { expect, test } from 'vitest';
import { loadConfig, type Settings } from './config';

const VALID_SETTINGS = {
  DATABASE_URL: 'postgres://localhost/dental_shifts',
  PUBLIC_URL: 'https://shifts.example.com/',
  SECRET_KEY: 'k'.repeat(32),
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'no-reply@example.com',
  UPLOAD_DIR: '/uploads',
};
const S3_SETTINGS = { S3_BUCKET: 'uploads', S3_ACCESS_KEY_ID: 'id', S3_SECRET_ACCESS_KEY: 'secret' };

test('one error names every missing setting', () => {
  expect(() => loadConfig({})).toThrow(`Invalid settings:
  DATABASE_URL: is required
  PUBLIC_URL: is required
  SECRET_KEY: is required
  SMTP_URL: is required
  MAIL_FROM: is required
  UPLOAD_DIR or S3_BUCKET: is required`);
});

test.for<[Settings, string]>([
  [{ SECRET_KEY: '' }, 'SECRET_KEY: is required'],
  [{ SECRET_KEY: 'short' }, 'SECRET_KEY: must have at least 32 characters'],
  [{ PUBLIC_URL: 'shifts.example.com' }, 'PUBLIC_URL: must be an http or https URL'],
  [{ PORT: 'http' }, 'PORT: must be an integer from 0 to 65535'],
  [{ PORT: '70000' }, 'PORT: must be an integer from 0 to 65535'],
  [{ TRUST_PROXY: 'true' }, 'TRUST_PROXY: must be IP addresses or CIDR ranges, separated by commas'],
  [{ SWEEP_CRON: 'hourly' }, 'SWEEP_CRON: must be a cron pattern of five fields'],
  [{ GOOGLE_CLIENT_ID: 'id' }, 'GOOGLE_CLIENT_SECRET: is required with GOOGLE_CLIENT_ID'],
  [{ TWILIO_ACCOUNT_SID: 'AC1', TWILIO_AUTH_TOKEN: 'token' }, 'TWILIO_FROM: is required with TWILIO_ACCOUNT_SID'],
  [S3_SETTINGS, 'UPLOAD_DIR: must not be set with S3_BUCKET'],
])('%j is refused with "%s"', ([overrides, expectedLine]) => {
  expect(() => loadConfig({ ...VALID_SETTINGS, ...overrides })).toThrow(
    new Error(`Invalid settings:\n  ${expectedLine}`),
  );
});

test('a bucket can replace UPLOAD_DIR', () => {
  expect(loadConfig({ ...VALID_SETTINGS, UPLOAD_DIR: '', ...S3_SETTINGS })).toMatchObject(S3_SETTINGS);
});
