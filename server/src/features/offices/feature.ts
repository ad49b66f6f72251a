import type { Feature } from '../../core/feature';
import { createOffice } from './create-office';
import { getOffice } from './get-office';

export const officesFeature: Feature = { routes: [createOffice, getOffice] };
