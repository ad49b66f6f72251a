import { z } from 'zod';
import { addressSchema } from '../address';
import { instantSchema } from '../fields';
import { roleSchema } from '../roles';
import { termsSchema } from './terms';

export const payrollTypeSchema = z.enum(['W2', '1099'], 'Choose W-2 or 1099.');

export type PayrollType = z.infer<typeof payrollTypeSchema>;

export const PAYROLL_LABELS: Record<PayrollType, string> = { W2: 'W-2', '1099': '1099' };

/** A shift as every list shows it. */
export const shiftSummarySchema = z.object({
  id: z.string(),
  version: z.number(),
  seriesId: z.string().nullable(),
  status: z.enum(['open', 'filled', 'completed', 'cancelled', 'expired', 'deleted']),
  role: roleSchema,
  localDate: z.string(),
  /** The agreed terms for the two parties to a booking, else the posted ones. */
  terms: termsSchema,
  startsAt: instantSchema,
  /** Such as "CT". */
  timeZoneLabel: z.string(),
  payrollType: payrollTypeSchema,
  isNegotiable: z.boolean(),
  isShortNotice: z.boolean(),
  officeId: z.string(),
  officeName: z.string(),
  branchId: z.string(),
  branchName: z.string(),
  address: addressSchema,
});

export type ShiftSummary = z.infer<typeof shiftSummarySchema>;
export type ShiftStatus = ShiftSummary['status'];

/** Why a shift in each status takes no application or confirmation. */
export const CLOSED_SHIFT_MESSAGES: Record<Exclude<ShiftStatus, 'open'>, string> = {
  filled: 'Shift already filled',
  completed: 'This shift has already been worked.',
  cancelled: 'This shift was cancelled.',
  expired: 'This shift has passed.',
  deleted: 'The office removed this shift.',
};

/** "Lakeview Dental · Maple". */
export function formatWorkplace({ officeName, branchName }: Pick<ShiftSummary, 'officeName' | 'branchName'>): string {
  return `${officeName} · ${branchName}`;
}
