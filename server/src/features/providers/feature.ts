import type { Feature } from '../../core/feature';
import { createProfile } from './create-profile';
import { getProfile } from './get-profile';
import { setCommute } from './set-commute';

export const providersFeature: Feature = { routes: [createProfile, getProfile, setCommute] };
