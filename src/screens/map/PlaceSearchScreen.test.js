import { fireEvent, screen } from '@testing-library/react-native';

import advanceTime from '../../testing/advanceTime';
import { ErrorResponse } from '../../testing/fakeServer';
import { HSR_LAYOUT, renderMapApp } from '../../testing/mapApp';

const WHITEFIELD = { ...HSR_LAYOUT, id: 'whitefield', name: 'Whitefield', lat: 12.9698, lng: 77.75 };

async function searchFor(text, routes) {
  const app = await renderMapApp({ routes });
  await app.press('Search places');
  await app.type('Search for a place', text);
  await advanceTime();
  return app;
}

test("search prefers places near the map's centre", async () => {
  const app = await searchFor(' hsr ');

  const [request] = app.server.listRequests('GET /places');
  expect(request.params).toEqual({ query: 'hsr', lat: expect.closeTo(12.9125), lng: expect.closeTo(77.639) });
});

test.each([
  ['a miss', { places: [] }],
  ['a failed lookup', new ErrorResponse(500)],
])('%s shows "Couldn\'t find that place"', async (_, response) => {
  await searchFor('zzz', { 'GET /places': response });

  expect(await screen.findByText("Couldn't find that place")).toBeVisible();
});

test('the Search key waits for the matches of the latest text', async () => {
  const app = await searchFor('hsr', {
    'GET /places': ({ params }) => ({ places: [params.query === 'hsr' ? HSR_LAYOUT : WHITEFIELD] }),
  });

  fireEvent.changeText(screen.getByLabelText('Search for a place'), 'whitefield');
  fireEvent(screen.getByLabelText('Search for a place'), 'submitEditing');

  expect(await screen.findByRole('button', { name: 'Search places, showing Whitefield, Bengaluru' })).toBeVisible();
  expect(app.runtime.stores.history.getState().recentPlaces).toEqual([WHITEFIELD]);
});

test('a chosen place is offered as a recent one', async () => {
  const app = await searchFor('hsr');
  await app.press('HSR Layout, Bengaluru');

  await app.press(/^Search places/);

  expect(screen.getByText('Recent')).toBeVisible();
  expect(screen.getByRole('button', { name: 'HSR Layout, Bengaluru' })).toBeVisible();
});
