import { accountsApi } from '@dental-shifts/domain/accounts/api';
import { checkInsApi } from '@dental-shifts/domain/check-ins/api';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { SAMPLE_PASSWORD } from '../../dev/fixtures/accounts';
import { test } from '../support/api-test';

const BLOCKED_QUERIES = sql`SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;

test('a write in flight while its account is deleted is rolled back', async ({ server, provider }) => {
  const entry = { type: 'idea', body: 'From Hana Sample' } as const;
  await provider.call(checkInsApi.submitCheckIn, entry);
  // Holding the rate limit's row pauses the next check-in after it has been authorized.
  const lockHolder = await server.db.startTransaction().execute();
  await lockHolder.selectFrom('rateLimits').select('key').where('key', 'like', 'check-ins%').forUpdate().execute();
  const response = provider.send(checkInsApi.submitCheckIn, entry);
  await expect.poll(async () => (await BLOCKED_QUERIES.execute(server.db)).rows, { timeout: 10_000 }).toHaveLength(1);

  await provider.call(accountsApi.deleteAccount, { password: SAMPLE_PASSWORD });
  await lockHolder.rollback().execute();

  expect((await response).status).toBe(401);
  expect(await server.db.selectFrom('checkIns').selectAll().execute()).toEqual([]);
});
