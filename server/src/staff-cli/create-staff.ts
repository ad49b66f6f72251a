/** Creates a staff user. It runs on the server, with the server's settings, because no endpoint may do this. */
import { newPasswordSchema } from '@dental-shifts/domain/auth/credentials';
import { emailSchema } from '@dental-shifts/domain/fields';
import promptForPassword from '@inquirer/password';
import { Command } from 'commander';
import type { z } from 'zod';
import { loadConfig } from '../config';
import { connectDatabase } from '../core/database';
import { migrateDatabase } from '../core/migrate';
import { exitWithError } from '../core/terminal';
import { runTransaction } from '../core/transact';
import { hashPassword } from '../features/auth/passwords';
import { createUser } from '../features/auth/users';
import { systemClock } from '../services/clock';

function parseText(schema: z.ZodString, text: string): string {
  const result = schema.safeParse(text);
  if (!result.success) throw new Error(result.error.issues[0]?.message);
  return result.data;
}

async function createStaffUser(typedEmail: string): Promise<void> {
  const config = loadConfig();
  const email = parseText(emailSchema, typedEmail);
  const password = parseText(newPasswordSchema, await promptForPassword({ message: 'New password' }));
  const passwordHash = await hashPassword(config, password);

  await migrateDatabase(config.DATABASE_URL);
  const { db, pool } = connectDatabase(config, exitWithError);
  await runTransaction({ db, config }, { now: systemClock.now() }, (tx) =>
    createUser(tx, { kind: 'staff', email, passwordHash }),
  );
  await pool.end();
  console.log(`Created the staff user ${email}.`);
}

await new Command('create-staff')
  .description('Create a staff user. Asks for the password.')
  .argument('<email>')
  .action(createStaffUser)
  .parseAsync()
  .catch(exitWithError);
