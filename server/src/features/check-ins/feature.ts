import type { Feature } from '../../core/feature';
import { listCheckIns, submitCheckIn } from './check-in-entries';
import { claimCheckInPrompt, getCheckInStatus } from './check-in-prompt';

export const checkInsFeature: Feature = { routes: [getCheckInStatus, claimCheckInPrompt, submitCheckIn, listCheckIns] };
