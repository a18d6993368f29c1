import { calculateDistanceMiles, calculateDistanceToRouteMiles, calculateRegion, convertToSegments } from './geo';

test('one degree of latitude is 69.09 miles', () => {
  expect(calculateDistanceMiles({ lat: 35, lng: -82 }, { lat: 36, lng: -82 })).toBeCloseTo(69.09, 2);
});

test('the distance across the antimeridian takes the short way', () => {
  expect(calculateDistanceMiles({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 })).toBeCloseTo(69.09, 2);
});

describe('calculateDistanceToRouteMiles', () => {
  const origin = { lat: 35, lng: -82 };

  test('measures to a point between two points of the line', () => {
    const segment = [
      { lat: 35.1, lng: -85 },
      { lat: 35.1, lng: -79 },
    ];

    expect(calculateDistanceToRouteMiles(origin, [segment])).toBeCloseTo(6.9, 1);
  });

  test('ignores the gap between two segments', () => {
    const segments = convertToSegments([
      [
        [33, -82],
        [34, -82],
      ],
      [
        [37, -82],
        [38, -82],
      ],
    ]);

    expect(calculateDistanceToRouteMiles(origin, segments)).toBeCloseTo(69.1, 1);
  });
});

test('a region spans its points', () => {
  const points = [
    { lat: 35, lng: -84 },
    { lat: 36, lng: -82 },
  ];

  expect(calculateRegion(points)).toEqual({ center: { lat: 35.5, lng: -83 }, latSpan: 1, lngSpan: 2 });
});

test('the region of one point is not empty', () => {
  expect(calculateRegion([{ lat: 35, lng: -82 }])).toMatchObject({ latSpan: 0.04, lngSpan: 0.04 });
});
