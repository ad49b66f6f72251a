import { readFile, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { checkInsApi } from '@dental-shifts/domain/check-ins/api';
import { encodeRequest } from '@dental-shifts/domain/http';
import { PAGE_SIZE } from '@dental-shifts/domain/paging';
import { supportApi } from '@dental-shifts/domain/support/api';
import { createApiClient } from '@dental-shifts/server/api-client';
import { createProgram } from '@dental-shifts/server/staff-cli/program';
import { expect, vi } from 'vitest';
import { SAMPLE_PASSWORD, createSampleImage } from '../../../dev/fixtures/accounts';
import { PRIVATE_VALUES } from './scenario';
import { test } from './scenario-test';
import { STAFF_CASES } from './staff-cases';

const COMMANDS_BY_PATH: Record<string, string> = {
  '/staff/licenses': 'licenses list',
  '/staff/providers/:providerId/credentials': 'licenses show',
  '/staff/licenses/:licenseId/verify': 'licenses verify',
  '/staff/licenses/:licenseId/reject': 'licenses reject',
  '/staff/licenses/:licenseId/revoke': 'licenses revoke',
  '/staff/tickets': 'tickets list',
  '/staff/tickets/:ticketId/resolve': 'tickets resolve',
  '/staff/disputes': 'disputes list',
  '/staff/disputes/:bookingId/ruling': 'disputes rule',
  '/staff/providers/:providerId/reliability': 'penalties list',
  '/staff/penalties/:changeId/waive': 'penalties waive',
  '/staff/reports': 'reports list',
  '/staff/reports/:reportId/close': 'reports close',
  '/staff/users': 'users find',
  '/staff/users/:userId/suspend': 'users suspend',
  '/staff/users/:userId/reinstate': 'users reinstate',
  '/staff/rewards': 'rewards list',
  '/staff/rewards/:rewardId/sent': 'rewards mark-sent',
  '/staff/calls': 'calls',
  '/staff/check-ins': 'check-ins',
  '/staff/actions': 'actions',
};

/** Runs a command in this process, and returns what it printed. */
async function runCommand(...args: string[]) {
  const log = vi.spyOn(console, 'log').mockClear().mockReturnValue();
  await createProgram(async () => SAMPLE_PASSWORD).parseAsync(args, { from: 'user' });
  return log.mock.calls.join('\n');
}

test.beforeEach(async ({ server, scenario }) => {
  await scenario.undoWrites();
  vi.stubEnv('STAFF_SESSION_FILE', join(server.uploadDirectory, 'session.json'));
  await runCommand('sign-in', server.url, server.staff.email);
});

for (const { name, endpoint, buildInput } of STAFF_CASES) {
  const command = COMMANDS_BY_PATH[endpoint.path]!;

  test(`"${command}" calls ${name}`, async ({ scenario }) => {
    const input = buildInput(scenario, 'staff');
    const fetchSpy = vi.spyOn(globalThis, 'fetch').mockClear();

    await runCommand(...command.split(' '), ...Object.values(input).map(String));

    expect(fetchSpy.mock.calls[0]![0]).toContain(encodeRequest(endpoint, input, {}).path);
  });
}

test('a reply attaches its images', async ({ server, scenario }) => {
  const { ticketId } = scenario;
  const imagePath = join(server.uploadDirectory, 'step.png');
  await writeFile(imagePath, await createSampleImage());

  await runCommand('tickets', 'reply', ticketId, 'Tap here', '--image', imagePath, imagePath);

  const { messages } = await server.staff.call(supportApi.getTicket, { ticketId });
  expect(messages.at(-1)).toMatchObject({ isFromStaff: true, body: 'Tap here', uploadIds: { length: 2 } });
});

test("a user's escape sequence is printed as text", async ({ server, scenario }) => {
  const { ticketId, tokens } = scenario;
  await createApiClient(server.url, tokens.provider).call(supportApi.replyToTicket, { ticketId, body: '\u001b[2J' });

  expect(await runCommand('tickets', 'show', ticketId)).toContain('body: \\u001b[2J');
});

test('a download is saved under its upload id, also in a new directory', async ({ server, scenario }) => {
  const storedPath = join(server.uploadDirectory, scenario.files.license);
  const outputDirectory = join(server.uploadDirectory, 'downloads');

  const savedPath = await runCommand('download', scenario.files.license, outputDirectory);

  expect(savedPath).toBe(join(outputDirectory, `${scenario.files.license}.jpg`));
  expect(await readFile(savedPath)).toEqual(await readFile(storedPath));
});

test('a full page prints the cursor of the next one', async ({ server, scenario }) => {
  const provider = createApiClient(server.url, scenario.tokens.provider);
  for (let index = 0; index <= PAGE_SIZE; index++)
    await provider.call(checkInsApi.submitCheckIn, { type: 'idea', body: 'Hi' });

  const cursor = (await runCommand('check-ins')).split('--cursor ')[1]!;
  const secondPage = await runCommand('check-ins', '--cursor', cursor);

  expect(secondPage.match(/type: idea/g)).toHaveLength(1);
});

test('only its owner can read the session file', async () => {
  const { mode } = await stat(process.env.STAFF_SESSION_FILE!);

  expect(mode & 0o777).toBe(0o600);
});

test('sign-in refuses an account that is not staff', async ({ server }) => {
  await expect(runCommand('sign-in', server.url, PRIVATE_VALUES.ownerEmail)).rejects.toThrow('is not a staff account');
});

test('sign-in explains a server address without a scheme', async ({ server }) => {
  await expect(runCommand('sign-in', new URL(server.url).host, server.staff.email)).rejects.toThrow(
    'must start with https://',
  );
});

test('a command after sign-out asks for a sign-in', async () => {
  await runCommand('sign-out');

  await expect(runCommand('calls')).rejects.toThrow('Sign in first');
});

test('sign-out succeeds after the session has ended', async ({ server }) => {
  await server.db.deleteFrom('sessions').where('userId', '=', server.staff.id).execute();

  expect(await runCommand('sign-out')).toBe('Signed out.');
});
