import type { CachedQueries } from '@/api/baseApi';

import { MAX_CACHE_CHARACTERS, MAX_PAGE_COUNT, pickOfflineQueries } from './offlineCache';

function buildQuery(data: unknown, fulfilledTimeStamp = 0, endpointName = 'getVehicle') {
  return { endpointName, data, fulfilledTimeStamp } as CachedQueries[string];
}

test('drops the oldest replies past the size limit', () => {
  const data = 'x'.repeat(MAX_CACHE_CHARACTERS * 0.4);
  const queries = { oldest: buildQuery(data, 1), newest: buildQuery(data, 3), middle: buildQuery(data, 2) };

  expect(Object.keys(pickOfflineQueries(queries))).toEqual(['newest', 'middle']);
});

test('keeps older replies when the newest alone exceeds the size limit', () => {
  const queries = { small: buildQuery('x', 1), oversized: buildQuery('x'.repeat(MAX_CACHE_CHARACTERS), 2) };

  expect(Object.keys(pickOfflineQueries(queries))).toEqual(['small']);
});

test('keeps only the first pages of a long list', () => {
  const indexes = [...Array(MAX_PAGE_COUNT + 1).keys()];

  const { list } = pickOfflineQueries({ list: buildQuery({ pages: indexes, pageParams: indexes }, 0, 'vehiclePages') });

  expect(list?.data).toEqual({ pages: indexes.slice(0, -1), pageParams: indexes.slice(0, -1) });
});

test.each(['getOrder', 'getOffer', 'getLatestFinanceApplication', 'getInventoryVehicle', 'getStaffOrder'])(
  'stores no reply of %s',
  (endpointName) => {
    expect(pickOfflineQueries({ query: buildQuery({}, 0, endpointName) })).toEqual({});
  },
);
