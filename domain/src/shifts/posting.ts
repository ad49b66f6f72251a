import { z } from 'zod';
import { clockTimeSchema } from '../clock-time';
import { createTextSchema, hasNoDuplicates } from '../fields';
import { localDateSchema } from '../local-date';
import { rateCentsSchema } from '../money';
import { roleSchema } from '../roles';
import { MAX_SERIES_DATES } from './batch';
import { payrollTypeSchema } from './shift-summary';
import { countPaidMinutes } from './terms';

const RECARE_MESSAGE = 'Use 10 to 180 minutes.';

export const shiftDatesSchema = z
  .array(localDateSchema)
  .min(1, 'Pick a date.')
  .max(MAX_SERIES_DATES, `Pick at most ${MAX_SERIES_DATES} dates.`)
  .refine(hasNoDuplicates, 'Pick each date once.');

/** What an office states about a shift, apart from its branch and date. */
export const postingSchema = z.object({
  role: roleSchema,
  arrivalTime: clockTimeSchema,
  startTime: clockTimeSchema,
  endTime: clockTimeSchema,
  breakMinutes: z.int().min(0).max(240, 'Use at most 240 minutes.').default(0),
  recareMinutes: z.int().min(10, RECARE_MESSAGE).max(180, RECARE_MESSAGE).nullable().default(null),
  rateCents: rateCentsSchema,
  payrollType: payrollTypeSchema,
  isNegotiable: z.boolean(),
  allowsInstantBooking: z.boolean().default(false),
  notes: createTextSchema(2000).default(''),
});

export type Posting = z.infer<typeof postingSchema>;

/** The rules that relate one field of a posting to another. */
export function checkPosting(posting: Posting, context: z.RefinementCtx): void {
  function addIssue(field: keyof Posting, message: string): void {
    context.addIssue({ code: 'custom', path: [field], message });
  }

  if (posting.arrivalTime > posting.startTime) addIssue('arrivalTime', 'Arrival must be at or before the start.');
  if (posting.endTime <= posting.startTime) addIssue('endTime', 'The end must be after the start.');
  else if (countPaidMinutes(posting) <= 0) addIssue('breakMinutes', 'The break must be shorter than the shift.');
  if (posting.recareMinutes !== null && posting.role !== 'hygienist')
    addIssue('recareMinutes', 'Only hygienist shifts have a recare time.');
}

type DatedPosting = Posting & { branchId: string; localDate: string };

const MATERIAL_FIELDS = [
  'branchId',
  'localDate',
  'role',
  'arrivalTime',
  'startTime',
  'endTime',
  'breakMinutes',
  'recareMinutes',
  'payrollType',
  'isNegotiable',
] as const;

/** Whether an edit changes what applicants agreed to. Notes and a higher rate do not. */
export function isMaterialChange(before: DatedPosting, after: DatedPosting): boolean {
  return after.rateCents < before.rateCents || MATERIAL_FIELDS.some((field) => before[field] !== after[field]);
}
