import { formatTime } from '@dental-shifts/domain/clock-time';
import type { InputOf } from '@dental-shifts/domain/endpoint';
import { formatMoney } from '@dental-shifts/domain/money';
import type { Role } from '@dental-shifts/domain/roles';
import { shiftsApi } from '@dental-shifts/domain/shifts/api';
import type { Posting } from '@dental-shifts/domain/shifts/posting';
import type { Terms } from '@dental-shifts/domain/shifts/terms';
import { createTimeInput, minutesInput, rateInput, timeInput } from '@dental-shifts/domain/typed-input';
import { z } from 'zod';
import { anchorToStart } from '../../ui/form/time-field';
import { formatMinutes } from '../../ui/form/typed-fields';

type TypedField = keyof Terms | 'recareMinutes' | 'payrollType';

/** A posting as the form holds it: typed text in place of times, cents and minutes. */
type PostingText = Omit<Posting, TypedField> & Record<TypedField, string>;

export type PostingValues = PostingText & { branchId: string; dates: string[] };

/** The rate and the payroll type have no default: both are the office's decision. */
const FIRST_POSTING: Omit<PostingText, 'role'> = {
  startTime: '8:00 AM',
  endTime: '5:00 PM',
  arrivalTime: '7:45 AM',
  rateCents: '',
  recareMinutes: '',
  breakMinutes: formatMinutes(0),
  payrollType: '',
  isNegotiable: false,
  allowsInstantBooking: false,
  notes: '',
};

export function toPostingText(posting: Posting): PostingText {
  return {
    ...posting,
    startTime: formatTime(posting.startTime),
    endTime: formatTime(posting.endTime),
    arrivalTime: formatTime(posting.arrivalTime),
    rateCents: formatMoney(posting.rateCents),
    recareMinutes: posting.recareMinutes === null ? '' : formatMinutes(posting.recareMinutes),
    breakMinutes: formatMinutes(posting.breakMinutes),
  };
}

/**
 * The branch's last posting for `role`, which defaults to the role posted most recently. Its notes are left out,
 * because they often describe one day, and a quick post would repeat them unread.
 */
export function getDefaultPostingText(
  lastPostings: Posting[],
  role: Role = lastPostings[0]?.role ?? 'hygienist',
): PostingText {
  const lastPosting = lastPostings.find((posting) => posting.role === role);
  return lastPosting
    ? toPostingText({ ...lastPosting, notes: '' })
    : { ...FIRST_POSTING, role, allowsInstantBooking: lastPostings[0]?.allowsInstantBooking ?? false };
}

export function createTermsSchema({
  startTime,
}: PostingValues): z.ZodObject<{ [Name in keyof Terms]: z.ZodType<Terms[Name], string> }> {
  return z.object({
    startTime: timeInput,
    endTime: createTimeInput(anchorToStart('after', startTime)),
    arrivalTime: createTimeInput(anchorToStart('before', startTime)),
    rateCents: rateInput,
    breakMinutes: minutesInput,
  });
}

export function createPostingSchema(values: PostingValues): z.ZodType<InputOf<typeof shiftsApi.postShifts>> {
  const { input } = shiftsApi.postShifts;
  const recareMinutes =
    values.role === 'hygienist' ? minutesInput.transform((minutes) => minutes || null) : z.transform(() => null);
  const typedValues: z.ZodType = z.object({ ...input.shape, ...createTermsSchema(values).shape, recareMinutes });
  return typedValues.pipe(input);
}
