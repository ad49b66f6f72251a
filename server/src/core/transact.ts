import { hash, randomUUID } from 'node:crypto';
import { DAY_MS, addMilliseconds } from '@dental-shifts/domain/duration';
import { REQUEST_ID_HEADER, type Endpoint } from '@dental-shifts/domain/endpoint';
import { ApiError } from '@dental-shifts/domain/errors';
import { idSchema } from '@dental-shifts/domain/fields';
import type { FastifyRequest } from 'fastify';
import type { ServerContext, Transaction } from './context';
import { publishEvent } from './events';
import { defineSweep } from './jobs';
import type { RequestContext, TransactOptions } from './route';
import { signText } from './secrets';

const REQUEST_LOG_RETENTION_MS = 7 * DAY_MS;

interface Command {
  request: FastifyRequest;
  endpoint: Endpoint;
  input: unknown;
  uploadContent: Buffer;
}

/** A transaction outside any request: in a job, a sweep or a server command. */
export function runTransaction<Result>(
  { db, config }: Pick<ServerContext, 'db' | 'config'>,
  { now, commandId = randomUUID() }: { now: Date; commandId?: string },
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute((transaction) => work({ db: transaction, config, now, commandId }));
}

function readCommandId(request: FastifyRequest): string {
  const requestId = idSchema.safeParse(request.headers[REQUEST_ID_HEADER]);
  if (!requestId.success)
    throw new ApiError('invalidInput', `A write needs a UUID in the ${REQUEST_ID_HEADER} header.`);
  return `${request.actor?.userId ?? 'anonymous'}:${requestId.data}`;
}

/** The insert waits for any concurrent transaction with the same key, so exactly one of them runs `work`. */
async function runOnce<Result>(
  tx: Transaction,
  requestKey: string,
  command: Command,
  work: () => Promise<Result>,
): Promise<Result> {
  const { endpoint, input, uploadContent } = command;
  // Signed instead of hashed, because the input may hold a password.
  const inputHash = signText(
    tx.config,
    JSON.stringify([endpoint.method, endpoint.path, input, hash('sha256', uploadContent)]),
  );
  const claim = await tx.db
    .insertInto('requestLog')
    .values({ requestKey, inputHash, createdAt: tx.now })
    .onConflict((conflict) => conflict.doNothing())
    .returning('requestKey')
    .executeTakeFirst();

  if (!claim) {
    const logged = await tx.db
      .selectFrom('requestLog')
      .selectAll()
      .where('requestKey', '=', requestKey)
      .executeTakeFirstOrThrow();
    if (logged.inputHash !== inputHash)
      throw new ApiError('conflict', 'This request id was already used with other input.');
    return (logged.response as { result: Result }).result;
  }

  const result = await work();
  await tx.db
    .updateTable('requestLog')
    .set({ response: JSON.stringify({ result }) })
    .where('requestKey', '=', requestKey)
    .execute();
  return result;
}

/**
 * Rolls back a command whose session ended while it ran, so that nothing is written for a deleted account. The lock
 * makes a later deletion wait for this commit. It is taken last and never waited for, so it cannot deadlock.
 */
async function assertSessionActive(tx: Transaction, { request: { actor }, endpoint }: Command): Promise<void> {
  if (!actor || endpoint.access === 'public') return;
  await tx.db
    .selectFrom('sessions')
    .select('id')
    .where('id', '=', actor.sessionId)
    .forKeyShare()
    .skipLocked()
    .executeTakeFirstOrThrow(() => new ApiError('unauthenticated', 'Sign in to continue.'));
}

/** Done here for every command, so that no handler can omit it. */
async function recordCommand(tx: Transaction, { request, endpoint }: Command): Promise<void> {
  const { actor } = request;
  if (actor?.kind === 'staff') {
    const path = request.url.replace(/\?.*/, '');
    await tx.db
      .insertInto('staffActions')
      .values({ staffUserId: actor.userId, summary: endpoint.summary, path, createdAt: tx.now })
      .execute();
  } else if (actor) {
    await publishEvent(tx, {
      type: 'dataChanged',
      userId: actor.userId,
      officeId: actor.officeId,
      exceptSessionId: actor.sessionId,
    });
  }
}

export function createRequestTransactor(
  server: ServerContext,
  now: Date,
  command: Command,
): RequestContext['transact'] {
  return <Result>(work: (tx: Transaction) => Promise<Result>, options: TransactOptions = {}) =>
    runTransaction(server, { now, commandId: readCommandId(command.request) }, (tx) => {
      async function runAndRecord(): Promise<Result> {
        const result = await work(tx);
        if (!options.endsOwnSession) await assertSessionActive(tx, command);
        await recordCommand(tx, command);
        return result;
      }
      if (options.isReplayable === false) return runAndRecord();
      return runOnce(tx, `${tx.commandId}:${options.keySuffix ?? ''}`, command, runAndRecord);
    });
}

export const purgeRequestLog = defineSweep('purge-request-log', async ({ db, now }) => {
  await db.deleteFrom('requestLog').where('createdAt', '<', addMilliseconds(now, -REQUEST_LOG_RETENTION_MS)).execute();
});
