import { randomUUID } from 'node:crypto';
import type { UserKind } from '@dental-shifts/domain/auth/api';
import type { Endpoint, OutputOf, RequestOf } from '@dental-shifts/domain/endpoint';
import { ApiError } from '@dental-shifts/domain/errors';
import type { BatchOutput } from '@dental-shifts/domain/shifts/batch';
import type { ExpectedRow, RowPattern } from '../checker/check-writes';
import type { Environment } from '../environment';
import type { Network } from '../network';
import type { Random } from '../random';

export type WorkloadContext = ReturnType<typeof createWorkloadContext>;

/** Lets operations call the API as any user, and collects the rows that each acknowledged write promises. */
export function createWorkloadContext(
  { db, clock, staff, createAccount }: Environment,
  network: Network,
  random: Random,
) {
  const tokensByUserId = new Map([[staff.id, staff.token]]);
  const expectedRows: ExpectedRow[] = [];

  function call<E extends Endpoint>(
    userId: string,
    endpoint: E,
    input: RequestOf<E>,
    { requestId = randomUUID(), content }: { requestId?: string; content?: Uint8Array } = {},
  ) {
    return network.sendRequest({ endpoint, input, requestId, content, token: tokensByUserId.get(userId) });
  }

  function recordExpectedRows(requestKey: string, patterns: RowPattern[]) {
    expectedRows.push(...patterns.map((pattern) => ({ ...pattern, requestKey })));
  }

  async function sendWrite<E extends Endpoint>(
    userId: string,
    endpoint: E,
    input: RequestOf<E>,
    listExpectedRows: (output: OutputOf<E>) => RowPattern[],
  ) {
    const requestId = randomUUID();
    const output = await call(userId, endpoint, input, { requestId });
    recordExpectedRows(`${userId}:${requestId}:`, listExpectedRows(output));
  }

  /** For a command with one transaction and one result per shift. It counts as refused when every shift is. */
  async function sendBatch<Item extends { shiftId: string }>(
    userId: string,
    endpoint: Endpoint,
    shifts: Item[],
    listExpectedRows: (item: Item) => RowPattern[],
  ) {
    const requestId = randomUUID();
    const { results } = (await call(userId, endpoint, { shifts }, { requestId })) as BatchOutput;
    const acknowledgedItems = shifts.filter((_, index) => results[index]!.error === null);
    if (acknowledgedItems.length === 0) throw new ApiError('conflict', results[0]!.error!);
    for (const item of acknowledgedItems)
      recordExpectedRows(`${userId}:${requestId}:${item.shiftId}`, listExpectedRows(item));
  }

  async function createUser(kind: UserKind, officeId?: string) {
    const { id, token } = await createAccount(kind, { officeId });
    tokensByUserId.set(id, token);
    return id;
  }

  return { db, clock, random, staffId: staff.id, expectedRows, call, sendWrite, sendBatch, createUser };
}
