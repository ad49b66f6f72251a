import { DAY_MS } from '@dental-shifts/domain/duration';
import { createNotFoundError } from '@dental-shifts/domain/errors';
import { moderationApi } from '@dental-shifts/domain/moderation/api';
import { sql } from 'kysely';
import { getParty, pairWithCounterpart } from '../../access/party';
import type { Transaction } from '../../core/context';
import { loadPage } from '../../core/paging';
import { enforceRateLimit, type RateLimit } from '../../core/rate-limit';
import { defineRoute } from '../../core/route';
import { loadPartyNames } from '../../views/party-names';
import { queueStaffMail } from '../notifications/queue-mail';

const REPORTS_PER_USER: RateLimit = { name: 'reports-per-user', maxCount: 20, windowMs: DAY_MS };

export const reportCounterpart = defineRoute(
  moderationApi.reportCounterpart,
  async (context, { counterpartId, body }) => {
    const { actor } = context;
    await enforceRateLimit(context, REPORTS_PER_USER, actor.userId);
    return context.transact(async (tx) => {
      const pair = pairWithCounterpart(actor, counterpartId);
      await loadPartyNames(tx.db, pair);
      const { id: reportId } = await tx.db
        .insertInto('reports')
        .values({ ...pair, reporterId: actor.userId, reportedBy: getParty(actor).side, body, createdAt: tx.now })
        .returning('id')
        .executeTakeFirstOrThrow();
      await queueStaffMail(tx, {
        subject: 'A user was reported',
        details: `Report id: ${reportId}`,
        command: 'reports list',
      });
      return { reportId };
    });
  },
);

export const listOpenReports = defineRoute(moderationApi.listOpenReports, ({ db }, { cursor }) => {
  const reportedUserId = sql<string>`CASE reported_by WHEN 'office' THEN provider_id ELSE owner_user_id END`;
  const query = db
    .selectFrom('reports')
    .innerJoin('offices', 'offices.id', 'reports.officeId')
    .innerJoin('providers', 'providers.id', 'reports.providerId')
    .innerJoin('users as reporter', 'reporter.id', 'reports.reporterId')
    .innerJoin('users as reported', (join) => join.on('reported.id', '=', reportedUserId))
    .selectAll('reports')
    .select(['offices.name as officeName', 'fullName as providerName', 'reporter.email as reporterEmail'])
    .select(['reported.id as reportedUserId', 'reported.email as reportedEmail'])
    .where('reports.closedAt', 'is', null);
  return loadPage(query, { columns: ['reports.createdAt', 'reports.id'], direction: 'asc', cursor }, (row) => ({
    ...row,
    createdAt: row.createdAt.toISOString(),
  }));
});

export const closeReport = defineRoute(moderationApi.closeReport, ({ transact }, { reportId }) =>
  transact(async (tx) => {
    await tx.db
      .updateTable('reports')
      .set({ closedAt: tx.now })
      .where('id', '=', reportId)
      .returning('id')
      .executeTakeFirstOrThrow(() => createNotFoundError('report'));
  }),
);

export async function transferOpenReports(tx: Transaction, fromUserId: string, toUserId: string): Promise<void> {
  await tx.db
    .updateTable('reports')
    .set({ reporterId: toUserId })
    .where('reporterId', '=', fromUserId)
    .where('closedAt', 'is', null)
    .execute();
}

/** Deletes the reports by the user, and those about them or the office that they own, whose text can name them. */
export async function eraseReports(tx: Transaction, userId: string): Promise<void> {
  const ownOfficeId = tx.db.selectFrom('offices').select('id').where('ownerUserId', '=', userId);
  await tx.db
    .deleteFrom('reports')
    .where((eb) => eb.or({ reporterId: userId, providerId: userId, officeId: ownOfficeId }))
    .execute();
}
