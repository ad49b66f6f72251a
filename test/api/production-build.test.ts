/** Bundles the server, and runs the bundle as `npm start` does, with every outside service on loopback. */
import { execFile, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { authApi } from '@dental-shifts/domain/auth/api';
import { bookingsApi } from '@dental-shifts/domain/bookings/api';
import { addDays, getDeviceDate } from '@dental-shifts/domain/local-date';
import { officesApi } from '@dental-shifts/domain/offices/api';
import { providersApi } from '@dental-shifts/domain/providers/api';
import { GUEST_TOKEN_PREFIX, supportApi } from '@dental-shifts/domain/support/api';
import { uploadsApi } from '@dental-shifts/domain/uploads/api';
import { createApiClient } from '@dental-shifts/server/api-client';
import { aroundAll, expect, test, vi } from 'vitest';
import { AUSTIN_ADDRESS, SAMPLE_PASSWORD, submitLicense } from '../../dev/fixtures/accounts';
import { bookShift, postShift } from '../../dev/fixtures/shifts';
import { startStandIns, type StandIns } from '../../dev/stand-ins/start-stand-ins';
import { withTemporaryDatabase } from '../support/temporary-database';

const WAIT_OPTIONS = { timeout: 60_000 };
const HEIC = await readFile(new URL('fixtures/red-blue.heic', import.meta.url));

let standIns: StandIns;
let env: NodeJS.ProcessEnv;
let serverUrl: string;
let serverLog = '';

function runBundle(name: string, args: string[], options = { env }) {
  const result = promisify(execFile)(process.execPath, [`server/dist/${name}.js`, ...args], options);
  result.child.stdout!.once('data', (output: string) => {
    if (/password/i.test(output)) result.child.stdin!.end(`${SAMPLE_PASSWORD}\n`);
  });
  return result;
}

async function signUp(kind: 'provider' | 'officeOwner', email: string) {
  const anonymous = createApiClient(serverUrl);
  const { challengeId } = await anonymous.call(authApi.signUp, { kind, email, password: SAMPLE_PASSWORD });
  const mail = await vi.waitUntil(() => standIns.smtp.mails.find(({ to }) => to === email), WAIT_OPTIONS);
  const { token, user } = await anonymous.call(authApi.verifySignUp, {
    challengeId,
    code: /\d{6}/.exec(mail.subject)![0],
  });
  return { id: user.id, email, token, ...createApiClient(serverUrl, token) };
}

function waitForLogLine({ headers }: Response) {
  return vi.waitFor(() => expect(serverLog).toContain(`"${headers.get('x-request-id')}","res":`), WAIT_OPTIONS);
}

function uploadAsGuest(content: Buffer) {
  const guest = createApiClient(serverUrl, GUEST_TOKEN_PREFIX + randomUUID());
  return guest.send(uploadsApi.uploadFile, { fileName: 'photo.heic' }, { content });
}

async function withServerProcess(runTests: () => Promise<void>) {
  const serverProcess = spawn(process.execPath, ['server/dist/main.js'], { env, stdio: ['ignore', 'pipe', 'inherit'] });
  const exit = once(serverProcess, 'exit');
  serverProcess.stdout.on('data', (output) => (serverLog += output));
  try {
    serverUrl = await vi.waitUntil(() => /listening at (http:[^"]+)/.exec(serverLog)?.[1], WAIT_OPTIONS);
    await runTests();
  } finally {
    serverProcess.kill('SIGTERM');
  }
  expect(await exit, 'exit code and signal after SIGTERM').toEqual([0, null]);
}

aroundAll(async (runTests) => {
  await promisify(execFile)('npm', ['run', 'bundle', '--workspace', 'server']);
  const directory = await mkdtemp(join(tmpdir(), 'dental-shifts-'));
  standIns = await startStandIns();
  await withTemporaryDatabase((databaseUrl) => {
    env = {
      ...standIns.settings,
      DATABASE_URL: databaseUrl,
      HOST: '127.0.0.1',
      PORT: '0',
      PUBLIC_URL: 'http://127.0.0.1',
      SECRET_KEY: 'k'.repeat(32),
      UPLOAD_DIR: join(directory, 'uploads'),
      BCRYPT_COST: '4',
      STAFF_SESSION_FILE: join(directory, 'session.json'),
    };
    return withServerProcess(runTests);
  });
  await standIns.stop();
  await rm(directory, { recursive: true });
});

test('an office and a professional sign up and book, once staff have verified the license', async () => {
  const address = AUSTIN_ADDRESS;
  const owner = await signUp('officeOwner', 'owner@example.com');
  const officeIds = await owner.call(officesApi.createOffice, { officeName: 'Oak Dental', name: 'Main', address });
  const office = { ...owner, ...officeIds };
  const provider = await signUp('provider', 'provider@example.com');
  await provider.call(providersApi.createProfile, { role: 'hygienist', fullName: 'Hana Sample', address });
  await runBundle('create-staff', ['staff@example.com']);
  await runBundle('staff', ['sign-in', serverUrl, 'staff@example.com']);
  await runBundle('staff', ['licenses', 'verify', await submitLicense(provider)]);

  const bookingId = await bookShift(office, provider, await postShift(office, addDays(getDeviceDate(new Date()), 7)));

  expect(await provider.call(bookingsApi.getBooking, { bookingId })).toMatchObject({ status: 'confirmed' });
});

test('create-staff refuses an address that has an account', async () => {
  const { email } = await signUp('provider', 'taken@example.com');

  await expect(runBundle('create-staff', [email])).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('already has an account'),
  });
});

test("the log has each request's id, and none of its private values", async () => {
  const user = await signUp('provider', 'logged@example.com');
  const text = 'A private text';

  const response = await user.send(supportApi.createTicket, { subject: text, body: text });

  await waitForLogLine(response);
  expect([user.email, user.token, SAMPLE_PASSWORD, text].filter((value) => serverLog.includes(value))).toEqual([]);
});

test('the bundled worker decodes a HEIC upload', async () => {
  const response = await uploadAsGuest(HEIC);

  expect(await response.json()).toMatchObject({ fileName: 'photo.jpg' });
});

test('a damaged HEIC upload adds only JSON lines to the log', async () => {
  const response = await uploadAsGuest(HEIC.subarray(0, 440));

  await waitForLogLine(response);
  expect(response.status).toBe(400);
  expect(serverLog).not.toMatch(/^[^{]/m);
});

test('bad settings end the start with their names and no stack trace', async () => {
  await expect(runBundle('main', [], { env: { ...env, SECRET_KEY: '', PORT: 'http' } })).rejects.toMatchObject({
    code: 1,
    stderr: 'Invalid settings:\n  SECRET_KEY: is required\n  PORT: must be an integer from 0 to 65535\n',
  });
});

test('the bundle holds no development or test code', async () => {
  const { sources } = JSON.parse(await readFile('server/dist/main.js.map', 'utf8'));

  const productSource = /^\.\.\/(src|\.\.\/domain\/src|\.\.\/node_modules)\//;
  expect(sources.filter((path: string) => !productSource.test(path))).toEqual([]);
});
