import fc from 'fast-check';

import { distanceM } from './distance';
import { formatDistance } from './format';
import { frame, sketch, wrapLongitude } from './framing';

test.each([
  [800, 'km', '800 m'],
  [994, 'km', '990 m'],
  [995, 'km', '1.0 km'],
  [4, 'km', '<10 m'],
  [805, 'mi', '0.5 mi'],
  [100, 'mi', '330 ft'],
])('%i m in %s is %s', (metres, unit, text) => {
  expect(formatDistance(metres, unit)).toBe(text);
});

test.each([
  ['20 m apart', { lat: 52, lng: 13 }, { lat: 52.00018, lng: 13 }],
  ['2,000 km apart', { lat: 52, lng: 13 }, { lat: 39, lng: -8 }],
  ['across the 180th meridian', { lat: -17, lng: 179.9 }, { lat: -16.8, lng: -179.9 }],
])('two points %s are framed together, and closely', (_, ...points) => {
  const { latitude, longitude, latitudeDelta, longitudeDelta } = frame(points);
  for (const { lat, lng } of points) {
    expect(Math.abs(lat - latitude)).toBeLessThan(latitudeDelta / 2);
    expect(Math.abs(wrapLongitude(lng - longitude))).toBeLessThan(longitudeDelta / 2);
  }
  expect(longitudeDelta).toBeLessThan(distanceM(...points) / 40_000 + 0.002);
});

test('the sketch is true to its scale bar', () => {
  const step = fc.integer({ min: 1, max: 300 });
  fc.assert(
    fc.property(fc.integer({ min: -70, max: 70 }), step, step, (lat, north, east) => {
      const points = [
        { lat, lng: 179.9 },
        { lat: lat + north / 1000, lng: wrapLongitude(179.9 + east / 1000) },
      ];
      const {
        spots: [a, b],
        bar,
      } = sketch(points, 320, 180, 'km');
      const barM = parseInt(bar.text) * (bar.text.endsWith('km') ? 1000 : 1);
      expect(
        ((Math.hypot(a.x - b.x, a.y - b.y) / bar.length) * barM) / distanceM(...points)
      ).toBeCloseTo(1, 1);
      expect([b.x > a.x, b.y < a.y]).toEqual([true, true]);
    }),
    { seed: 4 }
  );
});
