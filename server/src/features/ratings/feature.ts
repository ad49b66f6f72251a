import type { Feature } from '../../core/feature';
import { rateCounterpart } from './rate-counterpart';

export const ratingsFeature: Feature = { routes: [rateCounterpart] };
