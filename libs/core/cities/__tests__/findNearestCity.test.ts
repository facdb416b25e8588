import * as fc from 'fast-check';

import { findNearestCity } from '..';
import { listCities } from './listCities';

function computeUnitVector({ lat, lon }) {
  const [phi, lambda] = [lat, lon].map(degrees => (degrees * Math.PI) / 180);
  return [
    Math.cos(phi) * Math.cos(lambda),
    Math.cos(phi) * Math.sin(lambda),
    Math.sin(phi),
  ];
}

function computeChord([x1, y1, z1], [x2, y2, z2]) {
  return Math.hypot(x1 - x2, y1 - y2, z1 - z2);
}

test('a position in Edison gives Edison', () => {
  expect(findNearestCity(40.52, -74.41).name).toBe('Edison');
});

test('the search crosses the antimeridian', () => {
  expect(findNearestCity(-16.5, -179.9).name).toBe('Labasa');
});

test('no listed city is nearer than the result', () => {
  const vectors = listCities().map(computeUnitVector);
  const positions = fc.record({
    lat: fc.integer({ min: -9000, max: 9000 }).map(value => value / 100),
    lon: fc.integer({ min: -18000, max: 18000 }).map(value => value / 100),
  });

  fc.assert(
    fc.property(positions, position => {
      const origin = computeUnitVector(position);
      const expectedChord = vectors.reduce(
        (shortest, vector) => Math.min(shortest, computeChord(origin, vector)),
        Infinity,
      );
      const city = findNearestCity(position.lat, position.lon);

      expect(computeChord(origin, computeUnitVector(city))).toBeCloseTo(
        expectedChord,
        9,
      );
    }),
    { seed: 1, numRuns: 20 },
  );
});

test.each([
  [104.2, 0],
  [0, -181],
  [NaN, 0],
])('position %d, %d is rejected with its values', (lat, lon) => {
  expect(() => findNearestCity(lat, lon)).toThrow(`received ${lat}, ${lon}`);
});
