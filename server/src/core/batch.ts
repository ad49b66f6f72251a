import { ApiError } from '@dental-shifts/domain/errors';
import type { BatchOutput } from '@dental-shifts/domain/shifts/batch';
import type { Transaction } from './context';
import type { RequestContext } from './route';

/**
 * Runs one transaction per shift, and reports each refusal without stopping. Any other error fails the request,
 * whose retry then replays the shifts that had committed.
 */
export async function transactEachShift<Item extends { shiftId: string }>(
  { transact }: Pick<RequestContext, 'transact'>,
  items: Item[],
  work: (tx: Transaction, item: Item) => Promise<unknown>,
): Promise<BatchOutput> {
  const results: BatchOutput['results'] = [];
  for (const item of items) {
    const { shiftId } = item;
    try {
      await transact((tx) => work(tx, item), { keySuffix: shiftId });
      results.push({ shiftId, error: null });
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      results.push({ shiftId, error: error.message });
    }
  }
  return { results };
}
