import { screen } from '@testing-library/react-native';

import advanceTime from '../../testing/advanceTime';
import { buildListing } from '../../testing/listingFixtures';
import { renderMapApp, settleMap } from '../../testing/mapApp';
import { recordMarkerRender } from '../../testing/mapFakes';

const COLUMN_COUNT = 4;
const ROW_DEGREES = 0.005;

// A grid of 51 rows, wide enough apart that nothing clusters. Listing N asks (N + 1) thousand.
const LISTINGS = Array.from({ length: 204 }, (_, index) =>
  buildListing({
    id: `listing-${index}`,
    rent: (index + 1) * 1000,
    lat: 12.8 + Math.floor(index / COLUMN_COUNT) * ROW_DEGREES,
    lng: 77.624 + (index % COLUMN_COUNT) * 0.01,
  }),
);

/** The area that holds 50 rows from `firstRow`. */
function buildRowsBbox(firstRow) {
  return [12.8 + (firstRow - 0.5) * ROW_DEGREES, 77.6225, 12.8 + (firstRow + 49.5) * ROW_DEGREES, 77.656];
}

async function renderTwoHundredPins() {
  const app = await renderMapApp({ listings: LISTINGS, bbox: buildRowsBbox(0) });
  expect(screen.getAllByLabelText(/^₹/)).toHaveLength(200);
  recordMarkerRender.mockClear();
  return app;
}

test('panning renders only the pins that came into view', async () => {
  await renderTwoHundredPins();

  await settleMap(buildRowsBbox(1));

  expect(screen.getAllByLabelText(/^₹/)).toHaveLength(200);
  expect(recordMarkerRender.mock.calls).toEqual(Array(COLUMN_COUNT).fill([expect.stringMatching(/^₹2L/)]));
});

test('selecting a pin renders one marker', async () => {
  const app = await renderTwoHundredPins();
  await app.press(/^₹90k/);
  await advanceTime();
  recordMarkerRender.mockClear();

  await app.press(/^₹91k/);
  await advanceTime();

  expect(recordMarkerRender.mock.calls).toEqual([[expect.stringMatching(/^Selected: ₹91k/)]]);
});

test('typing in search renders no pin', async () => {
  const app = await renderTwoHundredPins();

  await app.press('Search places');
  for (const text of ['h', 'hs', 'hsr']) await app.type('Search for a place', text);

  expect(await screen.findByRole('button', { name: 'HSR Layout, Bengaluru' })).toBeVisible();
  expect(recordMarkerRender).not.toHaveBeenCalled();
});
