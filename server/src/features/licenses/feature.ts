import type { Feature } from '../../core/feature';
import { listPendingLicenses } from './list-pending-licenses';
import { submitLicense } from './submit-license';
import { verifyLicense } from './verify-license';

export const licensesFeature: Feature = { routes: [submitLicense, listPendingLicenses, verifyLicense] };
