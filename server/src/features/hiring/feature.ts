import type { Feature } from '../../core/feature';
import { applyToShift, applyToShifts } from './apply-to-shift';
import { confirmApplicant, confirmApplicants } from './confirm-applicant';

export const hiringFeature: Feature = { routes: [applyToShift, applyToShifts, confirmApplicant, confirmApplicants] };
