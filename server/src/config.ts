import { IANAZone } from 'luxon';
import { z } from 'zod';

const httpUrl = z.url({ protocol: /^https?$/, error: 'must be an http or https URL' });
const origin = httpUrl.transform((url) => new URL(url).origin);
const clockTime = z.iso.time({ precision: -1, error: 'must be like 09:00' });
const positiveInteger = z.coerce.number().int().positive();

/** Every setting, under its environment variable's name. docs/operations.md explains each. */
const configSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  PUBLIC_URL: origin,
  SECRET_KEY: z.string().min(32, 'must have at least 32 characters'),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string().includes('@', { error: 'must contain an email address' }),
  UPLOAD_DIR: z.string(),

  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  APP_URL: origin.optional(),
  TRUST_PROXY: z.string().optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  DATABASE_POOL_SIZE: positiveInteger.default(10),
  DATABASE_TIMEOUT_MS: positiveInteger.default(10_000),
  BCRYPT_COST: positiveInteger.min(4).max(31).default(12),
  RATE_LIMIT_MULTIPLIER: positiveInteger.default(1),
  SWEEP_CRON: z.string().default('* * * * *'),
  JOB_POLL_INTERVAL_MS: positiveInteger.default(1000),

  SUPPORT_EMAIL: z.email().optional(),
  SUPPORT_TIME_ZONE: z
    .string()
    .refine((zone) => IANAZone.isValidZone(zone), 'must be an IANA time zone')
    .default('America/Chicago'),
  SUPPORT_WEEKDAYS: z
    .string()
    .regex(/^[0-6](,[0-6])*$/, 'must be like 1,2,3, with 0 for Sunday')
    .transform((list) => list.split(',').map(Number))
    .default([1, 2, 3, 4, 5]),
  SUPPORT_OPENS_AT: clockTime.default('09:00'),
  SUPPORT_CLOSES_AT: clockTime.default('17:00'),
  TERMS_URL: httpUrl.optional(),
  PRIVACY_URL: httpUrl.optional(),

  GEOCODER_URL: origin.default('https://geocoding.geo.census.gov'),
  EXPO_PUSH_URL: origin.default('https://exp.host'),
  EXPO_ACCESS_TOKEN: z.string().optional(),
  GOOGLE_CLIENT_ID: z.string().optional(),
  GOOGLE_CLIENT_SECRET: z.string().optional(),
  GOOGLE_ACCOUNTS_URL: origin.default('https://accounts.google.com'),
  GOOGLE_OAUTH_URL: origin.default('https://oauth2.googleapis.com'),
  GOOGLE_API_URL: origin.default('https://www.googleapis.com'),
  TWILIO_URL: origin.default('https://api.twilio.com'),
  TWILIO_ACCOUNT_SID: z.string().optional(),
  TWILIO_AUTH_TOKEN: z.string().optional(),
  TWILIO_FROM: z.string().optional(),
});

export type Config = z.infer<typeof configSchema>;

export type Settings = Partial<Record<keyof Config, string>>;

/** Throws one error that names every missing or invalid setting. An empty value counts as missing. */
export function loadConfig(settings: Settings = process.env): Config {
  const nonEmptySettings = Object.fromEntries(Object.entries(settings).filter(([, value]) => value));
  const result = configSchema.safeParse(nonEmptySettings, { reportInput: true });
  if (result.success) return result.data;

  const lines = result.error.issues.map(
    ({ path, input, message }) => `  ${path.join('.')}: ${input === undefined ? 'is required' : message}`,
  );
  throw new Error(`Invalid settings:\n${lines.join('\n')}`);
}

/** The web app's origin, which differs from the API's only when the two are served separately. */
export function getAppUrl(config: Config): string {
  return config.APP_URL ?? config.PUBLIC_URL;
}
