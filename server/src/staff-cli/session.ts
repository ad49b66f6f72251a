import { existsSync } from 'node:fs';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { homedir } from 'node:os';
import { join } from 'node:path';
import { authApi } from '@dental-shifts/domain/auth/api';
import { assertSuccess } from '@dental-shifts/domain/http';
import { Option, type Command } from 'commander';
import { z } from 'zod';
import { createApiClient, type ApiClient } from '../api-client';

const savedSessionSchema = z.object({ serverUrl: z.string(), token: z.string() });

function getSessionPath(command: Command): string {
  return command.optsWithGlobals<{ sessionFile: string }>().sessionFile;
}

/** Returns a client for the session that `sign-in` saved. */
export async function loadClient(command: Command): Promise<ApiClient> {
  const sessionPath = getSessionPath(command);
  if (!existsSync(sessionPath)) throw new Error('Sign in first, with: sign-in <serverUrl> <email>');
  const { serverUrl, token } = savedSessionSchema.parse(JSON.parse(await readFile(sessionPath, 'utf8')));
  return createApiClient(serverUrl, token);
}

function parseOrigin(serverUrl: string): string {
  if (!/^https?:\/\//i.test(serverUrl))
    throw new Error(`serverUrl must start with https:// or http://, but is ${serverUrl}`);
  return new URL(serverUrl).origin;
}

async function signIn(sessionPath: string, serverUrl: string, email: string, password: string): Promise<void> {
  const session = await createApiClient(serverUrl).call(authApi.signIn, { email, password, staySignedIn: false });
  if (session.user.kind !== 'staff') {
    await createApiClient(serverUrl, session.token).call(authApi.signOut, {});
    throw new Error(`${email} is not a staff account.`);
  }
  await writeFile(sessionPath, JSON.stringify({ serverUrl, token: session.token }), { mode: 0o600 });
  console.log(`Signed in to ${serverUrl}.`);
}

async function signOut(program: Command): Promise<void> {
  const client = await loadClient(program);
  await rm(getSessionPath(program));
  const response = await client.send(authApi.signOut, {});
  // 401 means that the session had already ended.
  if (response.status !== 401) await assertSuccess(response);
  console.log('Signed out.');
}

export function addSessionCommands(program: Command, readPassword: () => Promise<string>): void {
  program.addOption(
    new Option('--session-file <path>', 'where the sign-in is kept')
      .env('STAFF_SESSION_FILE')
      .default(join(homedir(), '.dental-shifts-staff.json'), '~/.dental-shifts-staff.json'),
  );
  program
    .command('sign-in <serverUrl> <email>')
    .description('Sign in. Asks for the password')
    .action(async (serverUrl: string, email: string) =>
      signIn(getSessionPath(program), parseOrigin(serverUrl), email, await readPassword()),
    );
  program
    .command('sign-out')
    .description('End the session')
    .action(() => signOut(program));
}
