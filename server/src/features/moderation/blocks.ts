import { DAY_MS } from '@dental-shifts/domain/duration';
import { moderationApi } from '@dental-shifts/domain/moderation/api';
import { getParty, pairWithCounterpart } from '../../access/party';
import { enforceRateLimit, type RateLimit } from '../../core/rate-limit';
import { defineRoute } from '../../core/route';
import { loadPartyNames } from '../../views/party-names';

const BLOCKS_PER_USER: RateLimit = { name: 'blocks-per-user', maxCount: 50, windowMs: DAY_MS };

export const blockCounterpart = defineRoute(moderationApi.blockCounterpart, async (context, { counterpartId }) => {
  const { actor } = context;
  await enforceRateLimit(context, BLOCKS_PER_USER, actor.userId);
  await context.transact(async (tx) => {
    const pair = pairWithCounterpart(actor, counterpartId);
    await loadPartyNames(tx.db, pair);
    await tx.db
      .insertInto('blocks')
      .values({ ...pair, blockedBy: getParty(actor).side })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });
});

export const unblockCounterpart = defineRoute(
  moderationApi.unblockCounterpart,
  ({ actor, transact }, { counterpartId }) =>
    transact(async (tx) => {
      const block = { ...pairWithCounterpart(actor, counterpartId), blockedBy: getParty(actor).side };
      await tx.db
        .deleteFrom('blocks')
        .where((eb) => eb.and(block))
        .execute();
    }),
);

export const listBlocks = defineRoute(moderationApi.listBlocks, ({ db, actor }) => {
  const party = getParty(actor);
  const blocks = db.selectFrom('blocks').where(party.column, '=', party.id).where('blockedBy', '=', party.side);
  return party.side === 'office'
    ? blocks
        .innerJoin('providers', 'providers.id', 'providerId')
        .select(['id as counterpartId', 'fullName as name'])
        .orderBy('name')
        .execute()
    : blocks
        .innerJoin('offices', 'offices.id', 'officeId')
        .select(['id as counterpartId', 'name'])
        .orderBy('name')
        .execute();
});
