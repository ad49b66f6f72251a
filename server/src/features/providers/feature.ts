import type { Feature } from '../../core/feature';
import { createProfile } from './create-profile';
import { setAddress, setAvailability, setCommute, setExperience, setSearchLocation } from './edit-profile';
import { getProfile } from './get-profile';

export const providersFeature: Feature = {
  routes: [createProfile, getProfile, setAddress, setSearchLocation, setCommute, setAvailability, setExperience],
};
