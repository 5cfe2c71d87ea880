import { getCoordinatesToFit } from './mapCamera';

it('gives a single marker an extent', () => {
  expect(getCoordinatesToFit([{ lat: 0, lng: 13.4 }])).toEqual([
    { latitude: -0.01, longitude: 13.4 },
    { latitude: 0.01, longitude: 13.4 },
  ]);
});

it('clamps the latitude at a pole', () => {
  const [, north] = getCoordinatesToFit([{ lat: 90, lng: 0 }]);

  expect(north.latitude).toBe(90);
});
