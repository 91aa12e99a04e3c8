import { assert, double, property } from 'fast-check';

import { buildBboxAround, measureZoom, normalizeBbox } from './bbox';

const generateDegrees = (min, max) => double({ min, max, noNaN: true });

test('any viewport becomes a bbox that the API accepts', () => {
  const viewports = [
    generateDegrees(-120, 120),
    generateDegrees(-2000, 2000),
    generateDegrees(0, 200),
    generateDegrees(0, 900),
  ];
  assert(
    property(...viewports, (viewportSouth, viewportWest, height, width) => {
      const [south, west, north, east] = normalizeBbox([
        viewportSouth,
        viewportWest,
        viewportSouth + height,
        viewportWest + width,
      ]);

      expect(-90 <= south && south <= north && north <= 90).toBe(true);
      expect(-180 <= west && west <= east && east <= 180).toBe(true);
    }),
    { seed: 1 },
  );
});

test('a pan once around the world returns to the same bbox', () => {
  expect(normalizeBbox([12, 437, 13, 438])).toEqual([12, 77, 13, 78]);
});

test('a camera target measures as the zoom that it was built for', () => {
  expect(measureZoom(buildBboxAround({ lat: 28.6, lng: 77.2 }, 15, 320), 320)).toBeCloseTo(15);
});
