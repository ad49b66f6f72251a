import { createCensusGeocoder } from '@dental-shifts/server/services/geocoder';
import { expect } from 'vitest';
import { test as standInTest } from '../support/stand-in-test';

const ADDRESS = { street: '12 Sample Rd #4 & 5', city: 'Austin', state: 'TX', zip: '78701' };

const test = standInTest.extend({
  geocoder: ({ standIns }, provide) => provide(createCensusGeocoder(standIns.settings.GEOCODER_URL!)),
});

test("a match's x is its longitude and y its latitude", async ({ standIns, geocoder }) => {
  const coordinates = { latitude: 30.3, longitude: -97.7 };
  standIns.geocoder.coordinatesByStreet.set(ADDRESS.street, coordinates);

  expect(await geocoder.geocodeAddress(ADDRESS)).toEqual(coordinates);
});

test('no match returns null', async ({ geocoder }) => {
  expect(await geocoder.geocodeAddress(ADDRESS)).toBeNull();
});

test("an address over the service's 100 characters returns null", async ({ geocoder }) => {
  expect(await geocoder.geocodeAddress({ ...ADDRESS, street: 'A'.repeat(100) })).toBeNull();
});

test('an HTML response throws', async ({ standIns, geocoder }) => {
  standIns.geocoder.isDown = true;

  await expect(geocoder.geocodeAddress(ADDRESS)).rejects.toThrow(SyntaxError);
});
