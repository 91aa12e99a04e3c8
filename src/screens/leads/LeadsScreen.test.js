import { act, screen } from '@testing-library/react-native';

import advanceTime from '../../testing/advanceTime';
import { CONVERSATION_ID, CONVERSATION_PATH, createFakeThread } from '../../testing/conversationFixtures';
import { ErrorResponse } from '../../testing/fakeServer';
import { buildListing } from '../../testing/listingFixtures';
import renderApp from '../../testing/renderApp';
import { TEST_USER } from '../../testing/testRuntime';

const STATUS_ROUTE = `PATCH ${CONVERSATION_PATH}`;
const VILLA = buildListing({ id: 'listing-2', type: 'villa' });

function buildLead(overrides) {
  return {
    conversationId: CONVERSATION_ID,
    listing: buildListing(),
    renterName: 'Flat Renter',
    firstMessage: 'Is it available?',
    status: 'new',
    createdAt: '2020-02-05T09:00:00Z',
    ...overrides,
  };
}

async function renderLeads(routes) {
  const thread = createFakeThread({ renterId: 'renter-1', ownerId: TEST_USER.id, leadStatus: 'new' });
  const listLeads = () => [
    buildLead({ status: thread.fields.leadStatus }),
    buildLead({ conversationId: 'conversation-2', listing: VILLA, renterName: 'Villa Renter' }),
  ];
  const app = await renderApp({
    user: TEST_USER,
    prepare: (runtime) => runtime.stores.session.setState({ mode: 'owner' }),
    routes: {
      ...thread.routes,
      'GET /leads': ({ params: { listingId } }) => ({
        leads: listLeads().filter(({ listing }) => !listingId || listing.id === listingId),
      }),
      'GET /leads/listings': {
        listings: listLeads().map(({ listing }) => ({ listing, leadCount: 1, newLeadCount: 1 })),
      },
      ...routes,
    },
  });
  await app.press('Leads', 'tab');
  await advanceTime(100);
  return app;
}

async function closeLead(app) {
  await app.press('Status of Flat Renter: New');
  await app.press('Closed', 'radio');
}

test("a lead shows the renter's name, first message and date, and opens its thread", async () => {
  const app = await renderLeads();

  await app.press('Flat Renter, 2 BHK flat in HSR Layout, Is it available?, 5 Feb 2020');

  expect(await screen.findByText('Message 1')).toBeVisible();
});

test.each([
  ['online', true],
  ['offline', false],
])('choosing a listing while %s shows only its leads', async (_, isOnline) => {
  const app = await renderLeads();
  await act(async () => app.setOnline(isOnline));

  await app.press(/^2 BHK villa/, 'radio');

  expect(await screen.findByText('Villa Renter')).toBeVisible();
  expect(screen.queryByText('Flat Renter')).toBeNull();
});

test('a status set offline shows as waiting, and is sent on reconnection', async () => {
  const app = await renderLeads();
  await act(async () => app.setOnline(false));
  await closeLead(app);
  expect(screen.getByText('Waiting for network')).toBeVisible();

  await act(async () => app.setOnline(true));
  await advanceTime(100);

  expect(app.server.listRequests(STATUS_ROUTE)[0].body).toEqual({ leadStatus: 'closed' });
  expect(screen.getByRole('button', { name: 'Status of Flat Renter: Closed' })).toBeVisible();
});

test('a refused status is undone, with the reason', async () => {
  const app = await renderLeads({ [STATUS_ROUTE]: new ErrorResponse(404) });

  await closeLead(app);

  expect(await screen.findByText("Couldn't change the lead's status. Refused with 404")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Status of Flat Renter: New' })).toBeVisible();
});

test('a failed request does not look like an absence of leads', async () => {
  await renderLeads({ 'GET /leads': new ErrorResponse(500) });

  expect(await screen.findByText("Couldn't load your leads")).toBeVisible();
});

test('an owner with leads is offered notifications', async () => {
  await renderLeads();

  expect(await screen.findByText('Get notified of new leads')).toBeVisible();
});
