import { loadConfig, type Settings } from '@dental-shifts/server/config';
import type { Calendar } from '@dental-shifts/server/services/calendar';
import { createGoogleCalendar } from '@dental-shifts/server/services/google-calendar';
import { expect } from 'vitest';
import type { StandIns } from '../../dev/stand-ins/start-stand-ins';
import { submitConsent } from '../support/google-consent';
import { test as standInTest } from '../support/stand-in-test';

const GOOGLE_ACCOUNT = 'hana@example.com';
const EVENT_ID = '0b9f6c1e-5d2a-4c7b-9e3f-8a1d2c3b4e5f';
const EVENT = {
  summary: 'Hygienist shift – Maple Branch',
  description: 'Lakeview Dental',
  location: '12 Sample Rd',
  startsAt: new Date('2027-07-03T13:00:00Z'),
  endsAt: new Date('2027-07-03T21:00:00Z'),
  timeZone: 'America/Chicago',
};

function createCalendar(standIns: StandIns, overrides: Settings = {}) {
  const config = loadConfig({
    ...standIns.settings,
    DATABASE_URL: 'postgres://127.0.0.1/unused',
    PUBLIC_URL: 'http://127.0.0.1',
    SECRET_KEY: 'test-only-secret-key-0123456789-0123456789',
    UPLOAD_DIR: 'unused',
    ...overrides,
  });
  return createGoogleCalendar(config)!;
}

async function getAuthorizationCode(calendar: Calendar) {
  const callbackUrl = await submitConsent(calendar.buildConsentUrl('state'), { account: GOOGLE_ACCOUNT });
  return callbackUrl.searchParams.get('code')!;
}

const test = standInTest.extend<{ calendar: Calendar; refreshToken: string }>({
  calendar: ({ standIns }, provide) => provide(createCalendar(standIns)),
  refreshToken: async ({ calendar }, provide) =>
    provide(await calendar.exchangeCode(await getAuthorizationCode(calendar))),
});

test('the consent URL asks for offline access to events only', ({ calendar }) => {
  const { searchParams } = new URL(calendar.buildConsentUrl('abc'));

  expect(Object.fromEntries(searchParams)).toMatchObject({
    scope: 'https://www.googleapis.com/auth/calendar.events',
    access_type: 'offline',
    prompt: 'consent',
    state: 'abc',
    redirect_uri: 'http://127.0.0.1/api/calendar/callback',
  });
});

test('exchanging a spent code fails with the reason and without the code', async ({ calendar }) => {
  const code = await getAuthorizationCode(calendar);
  await calendar.exchangeCode(code);

  await expect(calendar.exchangeCode(code)).rejects.toEqual(
    new Error('code exchange failed: status=400 reason=invalid_grant'),
  );
});

test("times are sent with the offset of the branch's zone", async ({ standIns, calendar, refreshToken }) => {
  await calendar.saveEvent(refreshToken, EVENT_ID, EVENT);

  expect(standIns.googleCalendar.listLiveEvents(GOOGLE_ACCOUNT)).toMatchObject([
    { start: { dateTime: '2027-07-03T08:00:00-05:00' }, end: { dateTime: '2027-07-03T16:00:00-05:00' } },
  ]);
});

test('markup in the description is escaped', async ({ standIns, calendar, refreshToken }) => {
  await calendar.saveEvent(refreshToken, EVENT_ID, { ...EVENT, description: '<b>Lee & Ray</b>' });

  expect(standIns.googleCalendar.listLiveEvents()).toMatchObject([{ description: '&lt;b&gt;Lee &amp; Ray&lt;/b&gt;' }]);
});

test('saving an existing id updates its event', async ({ standIns, calendar, refreshToken }) => {
  await calendar.saveEvent(refreshToken, EVENT_ID, EVENT);

  const outcome = await calendar.saveEvent(refreshToken, EVENT_ID, { ...EVENT, location: '14 Sample Rd' });

  expect(outcome.kind).toBe('done');
  expect(standIns.googleCalendar.listLiveEvents()).toMatchObject([{ location: '14 Sample Rd' }]);
});

test("a deleted event's id stays taken", async ({ calendar, refreshToken }) => {
  await calendar.saveEvent(refreshToken, EVENT_ID, EVENT);
  await calendar.deleteEvent(refreshToken, EVENT_ID);

  expect(await calendar.saveEvent(refreshToken, EVENT_ID, EVENT)).toMatchObject({ kind: 'idTaken' });
});

test.for([
  { status: 400, reason: 'invalid', expected: 'permanentFailure' },
  { status: 401, reason: 'authError', expected: 'done' },
  { status: 403, reason: 'rateLimitExceeded', expected: 'throttled' },
  { status: 403, reason: 'userRateLimitExceeded', expected: 'throttled' },
  { status: 403, reason: 'quotaExceeded', expected: 'throttled' },
  { status: 403, reason: 'accessNotConfigured', expected: 'permanentFailure' },
  { status: 403, reason: 'insufficientPermissions', expected: 'grantLost' },
  { status: 429, reason: '', expected: 'throttled' },
  { status: 500, reason: 'backendError', expected: 'transientFailure' },
])(
  'saving with one response of $status $reason gives $expected',
  async ({ expected, ...fault }, { standIns, calendar, refreshToken }) => {
    standIns.googleCalendar.faults.push(fault);

    expect(await calendar.saveEvent(refreshToken, EVENT_ID, EVENT)).toMatchObject({ kind: expected });
  },
);

test.for([
  { status: 404, reason: 'notFound', expected: 'done' },
  { status: 410, reason: 'deleted', expected: 'done' },
  { status: 503, reason: 'backendError', expected: 'transientFailure' },
])(
  'deleting with one response of $status $reason gives $expected',
  async ({ expected, ...fault }, { standIns, calendar, refreshToken }) => {
    standIns.googleCalendar.faults.push(fault);

    expect(await calendar.deleteEvent(refreshToken, EVENT_ID)).toMatchObject({ kind: expected });
  },
);

test.for(['authError', 'required'])(
  'a 401 %s that survives a refresh is a lost grant',
  async (reason, { standIns, calendar, refreshToken }) => {
    standIns.googleCalendar.faults.push({ status: 401, reason }, { status: 401, reason });

    expect(await calendar.saveEvent(refreshToken, EVENT_ID, EVENT)).toMatchObject({ kind: 'grantLost' });
  },
);

test('a lost response is a transient failure', async ({ standIns, calendar, refreshToken }) => {
  standIns.googleCalendar.faults.push('dropResponse');

  expect(await calendar.saveEvent(refreshToken, EVENT_ID, EVENT)).toMatchObject({ kind: 'transientFailure' });
});

test('a revoked refresh token is a lost grant', async ({ calendar, refreshToken }) => {
  await calendar.revokeGrant(refreshToken);

  expect(await calendar.saveEvent(refreshToken, EVENT_ID, EVENT)).toEqual({
    kind: 'grantLost',
    detail: 'status=400 reason=invalid_grant',
  });
});

test("the operator's wrong client secret is not a lost grant", async ({ standIns, refreshToken }) => {
  const calendar = createCalendar(standIns, { GOOGLE_CLIENT_SECRET: 'wrong-secret' });

  expect(await calendar.saveEvent(refreshToken, EVENT_ID, EVENT)).toEqual({
    kind: 'permanentFailure',
    detail: 'status=401 reason=invalid_client',
  });
});
