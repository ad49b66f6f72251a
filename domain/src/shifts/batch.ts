import { z } from 'zod';
import { hasNoDuplicates, idSchema } from '../fields';

/** Also the limit of every command on several shifts. */
export const MAX_SERIES_DATES = 60;

export const shiftIdInput = z.object({ shiftId: idSchema });

/** A shift together with the version that the user saw. */
export const shiftVersionInput = shiftIdInput.extend({ shiftVersion: z.int32().min(1) });

/** The input of a command on several shifts. */
export function createBatchSchema<Item extends z.ZodType<{ shiftId: string }>>(itemSchema: Item): z.ZodArray<Item> {
  return z
    .array(itemSchema)
    .min(1, 'Choose at least one shift.')
    .max(MAX_SERIES_DATES, `Choose at most ${MAX_SERIES_DATES} shifts at a time.`)
    .refine((items) => hasNoDuplicates(items.map(({ shiftId }) => shiftId)), 'Choose each shift once.');
}

/** One result per shift, in input order. `error` is null on success. */
export const batchOutput = z.object({
  results: z.array(z.object({ shiftId: z.string(), error: z.string().nullable() })),
});

export type BatchOutput = z.infer<typeof batchOutput>;
