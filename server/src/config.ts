import { parseCronItem } from 'graphile-worker';
import { IANAZone } from 'luxon';
import { z } from 'zod';

const httpUrl = z.url({ protocol: /^https?$/, error: 'must be an http or https URL' });
const origin = httpUrl.transform((url) => new URL(url).origin);
const clockTime = z.iso.time({ precision: -1, error: 'must be like 09:00' });
const proxyAddress = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

function createIntegerSchema(min: number, max: number): z.ZodCoercedNumber {
  const error = `must be an integer from ${min} to ${max}`;
  return z.coerce.number(error).refine((value) => Number.isInteger(value) && value >= min && value <= max, error);
}

function isProxyList(list: string): boolean {
  return list.split(',').every((address) => proxyAddress.safeParse(address.trim()).success);
}

function isCronPattern(pattern: string): boolean {
  try {
    parseCronItem({ task: 'sweep', match: pattern });
    return true;
  } catch {
    return false;
  }
}

/** Every setting, under its environment variable's name. docs/operations.md explains each. */
const configSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  PUBLIC_URL: origin,
  SECRET_KEY: z.string().min(32, 'must have at least 32 characters'),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string().includes('@', { error: 'must contain an email address' }),

  UPLOAD_DIR: z.string().optional(),
  S3_BUCKET: z.string().optional(),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_URL: httpUrl.optional(),

  HOST: z.string().default('0.0.0.0'),
  PORT: createIntegerSchema(0, 65_535).default(3000),
  APP_URL: origin.optional(),
  TRUST_PROXY: z.string().refine(isProxyList, 'must be IP addresses or CIDR ranges, separated by commas').optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  DATABASE_POOL_SIZE: createIntegerSchema(1, 1000).default(10),
  DATABASE_TIMEOUT_MS: createIntegerSchema(1, 3_600_000).default(10_000),
  BCRYPT_COST: createIntegerSchema(4, 31).default(12),
  RATE_LIMIT_MULTIPLIER: createIntegerSchema(1, 1_000_000_000).default(1),
  SWEEP_CRON: z.string().refine(isCronPattern, 'must be a cron pattern of five fields').default('* * * * *'),
  JOB_POLL_INTERVAL_MS: createIntegerSchema(1, 3_600_000).default(1000),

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

/** Each group configures one service, so it is set in full or not at all. */
const SETTING_GROUPS: (keyof Config)[][] = [
  ['S3_BUCKET', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'],
  ['GOOGLE_CLIENT_ID', 'GOOGLE_CLIENT_SECRET'],
  ['TWILIO_ACCOUNT_SID', 'TWILIO_AUTH_TOKEN', 'TWILIO_FROM'],
];

function listCombinationErrors(settings: Settings): string[] {
  const errors = SETTING_GROUPS.flatMap((group) => {
    const presentName = group.find((name) => settings[name]);
    if (!presentName) return [];
    return group.filter((name) => !settings[name]).map((name) => `${name}: is required with ${presentName}`);
  });
  if (!settings.UPLOAD_DIR && !settings.S3_BUCKET) errors.push('UPLOAD_DIR or S3_BUCKET: is required');
  if (settings.UPLOAD_DIR && settings.S3_BUCKET) errors.push('UPLOAD_DIR: must not be set with S3_BUCKET');
  return errors;
}

/** Throws one error that names every missing or invalid setting. An empty value counts as missing. */
export function loadConfig(settings: Settings = process.env): Config {
  const nonEmptySettings = Object.fromEntries(Object.entries(settings).filter(([, value]) => value));
  const result = configSchema.safeParse(nonEmptySettings);
  const valueErrors = (result.error?.issues ?? []).map(({ path, message }) => {
    const name = String(path[0]);
    return `${name}: ${name in nonEmptySettings ? message : 'is required'}`;
  });
  const errors = [...valueErrors, ...listCombinationErrors(settings)];
  if (result.success && errors.length === 0) return result.data;
  throw new Error(['Invalid settings:', ...errors].join('\n  '));
}

/** The web app's origin, which differs from the API's only when the two are served separately. */
export function getAppUrl(config: Config): string {
  return config.APP_URL ?? config.PUBLIC_URL;
}
