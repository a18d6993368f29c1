import { calculateDistanceMiles } from './geo';
import { findZipCentroid, parseZipCode } from './zipCodes';

test.each([
  ['10001', '90210', 2453.35],
  ['57785', '57732', 18.18],
  ['53208', '60601', 82.25],
  ['28771', '37801', 29.83],
  ['85001', '86336', 97],
  ['96813', '96720', 210.51],
])('%s and %s are within a mile of %d miles apart', (fromZip, toZip, expectedMiles) => {
  const distanceMiles = calculateDistanceMiles(findZipCentroid(fromZip)!, findZipCentroid(toZip)!);

  expect(Math.abs(distanceMiles - expectedMiles)).toBeLessThan(1);
});

test.each(['28801', ' 28801 ', '28801-1234', '28801 1234', '288011234'])('parses "%s"', (text) => {
  expect(parseZipCode(text)).toBe('28801');
});

test('finds a ZIP that starts with zeros', () => {
  expect(findZipCentroid('00501')).toEqual({ lat: 40.82, lng: -73.05 });
});

test.each(['00000', '28899', '2880', '288011', 'K1A 0B1', ''])('finds no centroid for "%s"', (text) => {
  expect(findZipCentroid(text)).toBeNull();
});
