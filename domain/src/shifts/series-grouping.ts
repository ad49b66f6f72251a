import { z } from 'zod';

/** With `groupBy`, the open shifts of a series are one item: the earliest. Without it, every shift is an item. */
export const groupingInput = { groupBy: z.literal('series').optional() };

/** `laterDateCount` is the number of later shifts of the same series that the item also represents. */
export const groupingOutput = { laterDateCount: z.number() };
