import { buildCompareParams, pickHomeGroup } from './comparison';

test.each([
  [{}, { type: 'flat', bedrooms: 2 }],
  [
    { types: ['villa'], bedrooms: [4] },
    { type: 'villa', bedrooms: 4 },
  ],
  [{ isRoomKitchen: true }, { type: 'flat', bedrooms: 1, isRoomKitchen: true }],
  [
    { types: ['pg'], sharingCounts: [3] },
    { type: 'pg', sharingCount: 3 },
  ],
  [{ occupantGender: 'women' }, { type: 'pg', sharingCount: 2 }],
])('the filters %j compare %j', (filters, expected) => {
  expect(buildCompareParams(pickHomeGroup(filters))).toEqual(expected);
});
