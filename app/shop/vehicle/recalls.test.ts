import { getRecallLookup } from './recalls';

const MOTORCYCLE = { type: 'motorcycle', vin: 'JS1DM11B0J2100418', vin_format: 'standard' } as const;

test('a road vehicle links to the NHTSA look-up for its VIN', () => {
  expect(getRecallLookup(MOTORCYCLE).url).toBe('https://www.nhtsa.gov/recalls?vin=JS1DM11B0J2100418');
});

test('a serial number is left out of the NHTSA link', () => {
  expect(getRecallLookup({ ...MOTORCYCLE, vin_format: 'older' }).url).toBe('https://www.nhtsa.gov/recalls');
});

test.each([
  ['atv', 'cpsc'],
  ['utv', 'cpsc'],
  ['snowmobile', 'cpsc'],
  ['watercraft', 'uscg'],
] as const)('type %s links to agency %s', (type, expectedAgency) => {
  expect(getRecallLookup({ ...MOTORCYCLE, type }).agency).toBe(expectedAgency);
});
