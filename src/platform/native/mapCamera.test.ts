import { getCoordinatesToFit, getMapScale } from './mapCamera';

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

it.each([4, -356])(
  'derives the scale from a longitudeDelta of %d',
  longitudeDelta => {
    const region = {
      latitude: 60,
      longitude: 0,
      latitudeDelta: 3,
      longitudeDelta,
    };

    expect(getMapScale(region, 400)).toEqual({
      lat: expect.closeTo(0.005, 6),
      lng: 0.01,
    });
  },
);
