import { array, assert, double, integer, property, record } from 'fast-check';

import clusterListings from './clusterListings';

const generateListings = array(
  record({
    lat: integer({ min: 128800, max: 129400 }).map((value) => value / 10000),
    lng: integer({ min: 776200, max: 776600 }).map((value) => value / 10000),
    rent: integer({ min: 500, max: 1000000 }),
  }),
  { maxLength: 200, size: 'max' },
);

function checkClusters(verify) {
  const generateZoom = double({ min: 10, max: 18, noNaN: true });
  assert(
    property(generateListings, generateZoom, (listings, zoom) => verify(clusterListings(listings, zoom), listings)),
    { seed: 1 },
  );
}

test('no two markers overlap', () => {
  const isApart = (first, second) =>
    2 * Math.abs(first.x - second.x) >= first.width + second.width ||
    2 * Math.abs(first.y - second.y) >= first.height + second.height;

  checkClusters((groups) => {
    expect(groups.every((first) => groups.every((second) => first === second || isApart(first, second)))).toBe(true);
  });
});

test('every listing is in exactly one marker', () => {
  checkClusters((groups, listings) => {
    const groupedListings = groups.flatMap((group) => group.listings);

    expect(groupedListings).toHaveLength(listings.length);
    expect(new Set(groupedListings).size).toBe(listings.length);
  });
});
