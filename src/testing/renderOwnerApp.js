import { createOwnerServer } from './ownerServer';
import renderApp from './renderApp';
import { TEST_USER } from './testRuntime';

/** The whole app on My Listings, with `listings` on its `backend`. */
export default async function renderOwnerApp({ listings, routes, user = TEST_USER, ...options } = {}) {
  const backend = createOwnerServer(listings);
  const app = await renderApp({
    user,
    routes: { ...backend.routes, ...routes },
    prepare: (runtime) => runtime.stores.session.setState({ mode: 'owner' }),
    ...options,
  });
  backend.connect(app);
  return { ...app, backend };
}
