import { formatCoordinates, isOutsideNorthAmerica, parseCoordinates } from './coordinates';

test.each([
  '35.595, -82.55',
  ' 35.595 -82.55 ',
  '(35.595,−82.55)',
  '35.595° N, 82.55° W',
  '35.595n 82.55w',
  `35°35'42.0"N 82°33'00.0"W`,
  '35° 35′ 42″ N, 82° 33′ 0″ W',
  'N 35° 35.700 W 082° 33.000',
  'https://www.google.com/maps/@35.595,-82.55,17z',
  'https://www.google.com/maps/place/Overlook/@35.7,-82.7,12z/data=!3m1!4b1!8m2!3d35.595!4d-82.55',
  'https://www.google.com/maps/search/?api=1&query=35.595%2C-82.55',
  'https://maps.apple.com/?ll=35.595,-82.55&q=Overlook',
  'geo:35.595,-82.55',
])('parses %s', (text) => {
  expect(parseCoordinates(text)).toEqual({ lat: 35.595, lng: -82.55 });
});

test.each([
  '',
  'Asheville',
  '35.595',
  '35,595 -82,55',
  '95, -82',
  '35, -182',
  `35°75'00"N 82°33'00"W`,
  'https://maps.app.goo.gl/abc123',
])('rejects "%s"', (text) => {
  expect(parseCoordinates(text)).toBeNull();
});

test('formats coordinates with six decimals at most', () => {
  expect(formatCoordinates({ lat: 35.59512345678, lng: -82.55 })).toBe('35.595123, -82.55');
});

test.each([
  { lat: 35.6, lng: -82.55, expected: false },
  { lat: 19.7, lng: -155.1, expected: false },
  { lat: 35.6, lng: 82.55, expected: true },
  { lat: -82.55, lng: 35.6, expected: true },
])('$lat, $lng is outside North America: $expected', ({ lat, lng, expected }) => {
  expect(isOutsideNorthAmerica({ lat, lng })).toBe(expected);
});
