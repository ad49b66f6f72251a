import { DAY_MS, MINUTE_MS, addMilliseconds } from '@dental-shifts/domain/duration';
import { sql, type Expression } from 'kysely';
import { defineJob, defineSweep, type JobContext } from '../../core/jobs';
import type { PushResult } from '../../services/push';
import { formatNotificationBody, toNotificationTarget } from './list-notifications';
import { selectLockedNotificationIds } from './lock-notifications';

const RECEIPT_DELAY_MS = 15 * MINUTE_MS;
const RECEIPT_LIFETIME_MS = DAY_MS;

async function handleFailures({ db, log }: JobContext, results: PushResult[]): Promise<void> {
  const failures = results.filter(({ error }) => error !== null);
  if (failures.length === 0) return;

  log.warn(
    { failureCount: failures.length, errors: [...new Set(failures.map(({ error }) => error))] },
    'pushes failed',
  );
  const retiredTokens = failures.filter(({ error }) => error === 'DeviceNotRegistered').map(({ token }) => token);
  await db
    .deleteFrom('pushTokens')
    .where('token', '=', sql<string>`ANY(${retiredTokens})`)
    .execute();
}

/** Each item is claimed before it is sent, so it is pushed at most once. A lost push still has its bell item. */
export const pushNotifications = defineJob<{ batchKey: string }>(
  'push-notifications',
  async (context, { batchKey }) => {
    const { db, now, services } = context;
    const unsentIds = selectLockedNotificationIds(db)
      .where('batchKey', '=', batchKey)
      .where('pushedAt', 'is', null)
      .where('userId', 'in', db.selectFrom('pushTokens').select('userId'));
    const rows = await db
      .with('claimed', (query) =>
        query.updateTable('notifications').set({ pushedAt: now }).where('id', 'in', unsentIds).returningAll(),
      )
      .selectFrom('claimed')
      .innerJoin('pushTokens', 'pushTokens.userId', 'claimed.userId')
      .selectAll('claimed')
      .select('token')
      .execute();
    if (rows.length === 0) return;

    const results = await services.push.sendPushes(
      rows.map((row) => ({
        token: row.token,
        title: row.title,
        body: formatNotificationBody(row),
        data: toNotificationTarget(row),
      })),
    );
    await handleFailures(context, results);
    await sql`
    INSERT INTO push_tickets (ticket_id, token, sent_at)
    SELECT "ticketId", token, ${now} FROM json_to_recordset(${JSON.stringify(results)}) AS results ("ticketId" text, token text)
    WHERE "ticketId" IS NOT NULL`.execute(db);
  },
);

/** A locked ticket is being deleted by another transaction. Skipping it loses nothing and rules out a deadlock. */
async function deletePushTickets({ db }: JobContext, condition: Expression<boolean>): Promise<void> {
  const ticketIds = db.selectFrom('pushTickets').select('ticketId').where(condition).forUpdate().skipLocked();
  await db.deleteFrom('pushTickets').where('ticketId', 'in', ticketIds).execute();
}

/** A ticket only means "queued". Its receipt tells whether the device still exists. */
export const checkPushReceipts = defineSweep('check-push-receipts', async (context) => {
  const { db, now, services } = context;
  await deletePushTickets(context, sql`sent_at < ${addMilliseconds(now, -RECEIPT_LIFETIME_MS)}`);
  const tickets = await db
    .selectFrom('pushTickets')
    .selectAll()
    .where('sentAt', '<=', addMilliseconds(now, -RECEIPT_DELAY_MS))
    .execute();

  const receipts = await services.push.readReceipts(tickets);
  await handleFailures(context, receipts);
  await deletePushTickets(context, sql`ticket_id = ANY(${receipts.map(({ ticketId }) => ticketId)})`);
});
