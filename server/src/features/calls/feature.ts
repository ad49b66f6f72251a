import type { Feature } from '../../core/feature';
import { bookCall, cancelCall } from './book-call';
import { getCallSchedule, listUpcomingCalls } from './list-calls';

export const callsFeature: Feature = { routes: [getCallSchedule, bookCall, cancelCall, listUpcomingCalls] };
