import type { Transaction } from '../../core/context';
import type { Row } from '../../core/database';

type Counters = Omit<Row<'officeRecords'>, 'officeId'>;

export async function createOfficeRecord(tx: Transaction, officeId: string): Promise<void> {
  await tx.db.insertInto('officeRecords').values({ officeId }).execute();
}

export async function incrementOfficeRecord(
  tx: Transaction,
  officeId: string,
  increments: Partial<Counters>,
): Promise<void> {
  const { completedShiftCount = 0, lateCancellationCount = 0, ratingCount = 0, ratingSum = 0 } = increments;
  await tx.db
    .updateTable('officeRecords')
    .set((eb) => ({
      completedShiftCount: eb('completedShiftCount', '+', completedShiftCount),
      lateCancellationCount: eb('lateCancellationCount', '+', lateCancellationCount),
      ratingCount: eb('ratingCount', '+', ratingCount),
      ratingSum: eb('ratingSum', '+', ratingSum),
    }))
    .where('officeId', '=', officeId)
    .execute();
}
