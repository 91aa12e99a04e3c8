import { fireEvent, screen } from '@testing-library/react-native';

import advanceTime from '../../testing/advanceTime';
import { renderMapApp } from '../../testing/mapApp';

async function openFilters(options) {
  const app = await renderMapApp(options);
  await app.press(/^Filters/);
  await advanceTime();
  return app;
}

function stepThumb(label, actionName) {
  fireEvent(screen.getByLabelText(label), 'accessibilityAction', { nativeEvent: { actionName } });
}

test('closing discards the edits', async () => {
  const app = await openFilters();

  await app.press('Villa', 'checkbox');
  await app.press('Close');

  expect(app.getMapState().filters).toEqual({});
});

test('the count follows the edits', async () => {
  const countMatches = ({ params }) => ({
    count: params.filters.includes('villa') ? 3 : 1000,
    hasMore: params.filters === '{}',
  });
  const app = await openFilters({ routes: { 'GET /listings/count': countMatches } });
  expect(screen.getByText('Apply · 1,000+ homes')).toBeVisible();

  await app.press('Villa', 'checkbox');

  expect(await screen.findByText('Apply · 3 homes')).toBeVisible();
});

test('each choice sets its field of SearchFilters', async () => {
  const app = await openFilters();

  for (const name of ['Flat', '1 RK', '4+ BHK', 'Semi', 'Pets allowed']) await app.press(name, 'checkbox');
  for (const name of ['Car', '2+', '1,000+', 'East']) await app.press(name, 'radio');
  await app.press(/^Apply/);

  expect(app.getMapState().filters).toEqual({
    types: ['flat'],
    bedrooms: [4],
    isRoomKitchen: true,
    furnishings: ['semi'],
    petsAllowed: true,
    parking: 'car',
    minBathroomCount: 2,
    minAreaSquareFeet: 1000,
    facing: 'E',
  });
});

test('choosing only PG hides and clears the bedrooms', async () => {
  const app = await openFilters({ filters: { bedrooms: [2] } });

  await app.press('PG', 'checkbox');
  expect(screen.queryByRole('checkbox', { name: '2 BHK' })).toBeNull();
  await app.press(/^Apply/);

  expect(app.getMapState().filters).toEqual({ types: ['pg'] });
});

test('Reset clears every filter', async () => {
  const app = await openFilters({ filters: { maxRent: 9000, types: ['pg'], mealsIncluded: true } });

  await app.press('Reset');
  await app.press(/^Apply/);

  expect(app.getMapState().filters).toEqual({});
});

test("Reset in a chip's sheet clears only that filter", async () => {
  const app = await renderMapApp({ filters: { maxRent: 9000, types: ['pg'] } });

  await app.press('Budget: Up to ₹9k');
  await app.press('Reset');
  await app.press(/^Apply/);

  expect(app.getMapState().filters).toEqual({ types: ['pg'] });
});

test.each([
  ['15k', 'Must not be below the minimum'],
  ['11L', 'Enter at most ₹10,00,000'],
  ['0', 'Enter more than ₹0'],
  ['18-20k', 'Enter one amount, not a range'],
])('a maximum of %s cannot be applied', async (text, expectedError) => {
  const app = await openFilters({ filters: { minRent: 20000 } });

  await app.type('Maximum', text);

  expect(screen.getByText(expectedError)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Check the budget' })).toBeDisabled();
});

test("a screen reader moves a thumb along the server's bucket edges", async () => {
  await openFilters();

  stepThumb('Maximum rent', 'decrement');

  expect(screen.getByLabelText('Maximum')).toHaveDisplayValue('30,000');
});

test('a thumb stops short of the other one', async () => {
  await openFilters({ filters: { minRent: 10000, maxRent: 20000 } });

  stepThumb('Minimum rent', 'increment');

  expect(screen.getByLabelText('Minimum')).toHaveDisplayValue('10,000');
});

test('a thumb at the end of the track sets no limit', async () => {
  await openFilters({ filters: { maxRent: 30000 } });

  stepThumb('Maximum rent', 'increment');

  expect(screen.getByLabelText('Maximum')).toHaveDisplayValue('');
});

test('filters can be applied offline, with no count', async () => {
  const app = await openFilters({ isOnline: false });

  await app.type('Maximum', '25k');
  await app.press('Apply');

  expect(app.getMapState().filters).toEqual({ maxRent: 25000 });
});
