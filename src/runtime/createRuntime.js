import { randomUUID } from 'expo-crypto';

import { openHistoryStore } from '../stores/historyStore';
import { openMapStore } from '../stores/mapStore';
import { openSessionStore } from '../stores/sessionStore';
import { createNetworkMonitor } from './network';
import { openQueryClient } from './queryCache';
import { openSession } from './session';

/** Builds the services and stores from an entry point's adapters, once, so that they also work outside React. */
export default async function createRuntime({ apiUrl, adapters }) {
  const network = createNetworkMonitor({ apiUrl, connectivity: adapters.connectivity });
  const [queryClient, session, history, map] = await Promise.all([
    openQueryClient(network),
    openSessionStore(),
    openHistoryStore(),
    openMapStore(),
  ]);
  const stores = { session, history, map, network: network.store };

  const installationId = session.getState().installationId ?? randomUUID();
  session.setState({ installationId });

  const environment = { apiUrl, adapters, network, queryClient, installationId };
  return { ...environment, stores, session: await openSession(environment, stores) };
}
