import type { Feature } from '../../core/feature';
import { getShift } from './get-shift';
import { listSeriesDates } from './list-series-dates';
import { searchShifts } from './search-shifts';

export const marketplaceFeature: Feature = { routes: [searchShifts, getShift, listSeriesDates] };
