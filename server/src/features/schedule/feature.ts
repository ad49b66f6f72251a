import type { Feature } from '../../core/feature';
import { listMonthShifts, listUpcomingShifts } from './list-schedule';

export const scheduleFeature: Feature = { routes: [listMonthShifts, listUpcomingShifts] };
