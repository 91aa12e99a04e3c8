import { describeFilters, suggestSearchName } from './filterText';

test.each([
  [{}, []],
  [{ minRent: 18000, maxRent: 35000 }, ['₹18k–35k']],
  [{ minRent: 0, maxRent: 125000 }, ['Up to ₹1.2L']],
  [{ minRent: 50000 }, ['₹50k+']],
  [{ types: ['flat', 'pg'], bedrooms: [2, 4], isRoomKitchen: true }, ['Flat, PG', '1 RK, 2, 4+ BHK']],
  [
    { occupantGender: 'women', sharingCounts: [2], mealsIncluded: true },
    ['For women', 'Twin sharing', 'Meals included'],
  ],
  [{ furnishings: ['semi'], parking: 'none', facing: 'NE' }, ['Semi-furnished', 'No parking', 'North-east facing']],
  [{ bachelorsAllowed: true, petsAllowed: false, types: [] }, ['Bachelors allowed']],
  [{ availableBy: '2001-02-05' }, ['By 5 Feb 2001']],
  [{ minBathroomCount: 2, minAreaSquareFeet: 1200 }, ['2+ bathrooms', '1,200+ sq ft']],
])('describes %j', (filters, expected) => {
  expect(describeFilters(filters)).toEqual(expected);
});

test.each([
  ['HSR Layout', '2 BHK in HSR Layout · Up to ₹30k'],
  ['Electronic City Phase 1', '2 BHK in Electronic City Phase 1'],
  ['Indian Institute of Information Technology', 'Indian Institute of Information Technolo'],
])('a suggested name for %s has at most 40 characters', (areaName, expected) => {
  expect(suggestSearchName({ bedrooms: [2], maxRent: 30000 }, areaName)).toBe(expected);
});
