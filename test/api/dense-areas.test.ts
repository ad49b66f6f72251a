/** The shortcuts that searches take when the nearest results already fill a page. */
import { browseApi } from '@dental-shifts/domain/browse/api';
import { marketplaceApi } from '@dental-shifts/domain/marketplace/api';
import { PAGE_SIZE } from '@dental-shifts/domain/paging';
import { MAX_PINGS_PER_REQUEST } from '@dental-shifts/domain/pings/api';
import { expect } from 'vitest';
import { AUSTIN_ADDRESS, type OfficeAccount } from '../../dev/fixtures/accounts';
import { bookShift, postShift } from '../../dev/fixtures/shifts';
import { test } from '../support/api-test';
import { addFavorite, runSweepsAt } from '../support/booking-steps';
import { pickIds } from '../support/results';
import { NEXT_MONDAY, TODAY, TOMORROW, type TestServer } from '../support/test-server';
import { ROUND_ROCK_ADDRESS } from './fixtures/addresses';

/** 1.6 and 2.4 miles from the default branch: both round to 2, and the first search radius passes between them. */
const INNER_ADDRESS = { ...AUSTIN_ADDRESS, zip: '78702' };
const OUTER_ADDRESS = { ...AUSTIN_ADDRESS, zip: '78704' };

function createProviders(server: TestServer, count: number, address = AUSTIN_ADDRESS) {
  return Promise.all(Array.from({ length: count }, () => server.createProvider({ address })));
}

function postShifts(office: OfficeAccount, count: number) {
  return Promise.all(Array.from({ length: count }, () => postShift(office, NEXT_MONDAY)));
}

test("the marketplace merges other cells' shifts into a page that the origin's cell fills", async ({
  server,
  office,
  provider,
}) => {
  const distantOffice = await server.createOffice({ address: ROUND_ROCK_ADDRESS });
  const earliestId = await postShift(distantOffice, TOMORROW);
  const tiedIds = [...(await postShifts(office, PAGE_SIZE + 1)), ...(await postShifts(distantOffice, 10))];

  const firstPage = await provider.call(marketplaceApi.searchShifts, {});
  const lastPage = await provider.call(marketplaceApi.searchShifts, { cursor: firstPage.nextCursor! });

  expect(pickIds([...firstPage.items, ...lastPage.items])).toEqual([earliestId, ...tiedIds.toSorted()]);
});

test('Browse skips nobody when one whole mile spans two search radii', async ({ server, office }) => {
  const providers = [
    ...(await createProviders(server, PAGE_SIZE + 1, INNER_ADDRESS)),
    ...(await createProviders(server, 4, OUTER_ADDRESS)),
  ];
  const search = { branchId: office.branchId, maxMiles: 25 };

  const firstPage = await office.call(browseApi.searchProviders, search);
  const lastPage = await office.call(browseApi.searchProviders, { ...search, cursor: firstPage.nextCursor! });

  expect(pickIds([...firstPage.items, ...lastPage.items])).toEqual(pickIds(providers).toSorted());
});

test('a distant favorite and a past worker lead suggestions that nearer providers could fill', async ({
  server,
  office,
  shiftId,
}) => {
  const [favorite, pastWorker] = await createProviders(server, 2, ROUND_ROCK_ADDRESS);
  await addFavorite(office, favorite!);
  await bookShift(office, pastWorker!, await postShift(office, TODAY));
  await runSweepsAt(server, TODAY, '19:00');
  const nearbyIds = pickIds(await createProviders(server, MAX_PINGS_PER_REQUEST)).toSorted();

  const suggestions = await office.call(browseApi.suggestProviders, { shiftId });

  expect(suggestions.map(({ provider }) => provider.id)).toEqual([
    favorite!.id,
    pastWorker!.id,
    ...nearbyIds.slice(0, -2),
  ]);
});
