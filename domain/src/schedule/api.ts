import { z } from 'zod';
import { defineEndpoint } from '../endpoint';
import { localDateSchema } from '../local-date';
import { providerShiftSchema } from '../marketplace/api';
import { createPageSchema, pageInput } from '../paging';
import { groupingInput, groupingOutput } from '../shifts/series-grouping';

const scheduleListSchema = z.enum(['booked', 'applied', 'pinged']);

export type ScheduleList = z.infer<typeof scheduleListSchema>;

export const scheduleApi = {
  listMonthShifts: defineEndpoint({
    method: 'GET',
    path: '/schedule/month',
    summary: "List the provider's bookings and pending applications in the month of a date",
    access: 'provider',
    input: z.object({ date: localDateSchema }),
    output: z.array(providerShiftSchema),
  }),
  listUpcomingShifts: defineEndpoint({
    method: 'GET',
    path: '/schedule/upcoming',
    summary: 'List the shifts still to come that the provider is booked for, has applied to or was pinged for',
    access: 'provider',
    input: pageInput.extend({ ...groupingInput, list: scheduleListSchema }),
    output: createPageSchema(providerShiftSchema.extend(groupingOutput)),
  }),
};
