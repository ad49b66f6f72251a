import { pingsApi } from '@dental-shifts/domain/pings/api';
import { sql } from 'kysely';
import { loadPage } from '../../core/paging';
import { defineRoute } from '../../core/route';
import { PROVIDER_ID, isBlockedPair } from '../../views/provider-conditions';
import { selectShiftSummaries, toShiftSummary } from '../../views/shift-summary';

export const listPings = defineRoute(pingsApi.listPings, ({ db, actor, now }, { cursor }) => {
  const query = selectShiftSummaries(db, actor)
    .innerJoin('pings', 'pings.shiftId', 'shifts.id')
    .innerJoin('providers', 'providers.id', 'pings.providerId')
    .select([
      'pings.id as pingId',
      'pings.status as pingStatus',
      'pings.providerId',
      'isDeclined',
      'sentAt',
      'fullName as providerName',
    ])
    .select(
      sql<string | null>`(SELECT id FROM conversations WHERE shift_id = shifts.id AND provider_id = providers.id)`.as(
        'conversationId',
      ),
    )
    .where('pings.officeId', '=', actor.officeId)
    .where((eb) => eb.not(isBlockedPair(PROVIDER_ID, actor.officeId)));
  return loadPage(query, { columns: ['sentAt', 'pings.id'], direction: 'desc', cursor }, (row) => ({
    ...row,
    id: row.pingId,
    status: row.pingStatus,
    shift: toShiftSummary(row, now),
    sentAt: row.sentAt.toISOString(),
  }));
});
