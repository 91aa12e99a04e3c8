import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { persistQueryClientRestore, persistQueryClientSubscribe } from '@tanstack/react-query-persist-client';

import { subscribeToAppState } from '../utils/appState';

// Android's AsyncStorage holds about 2 MB in an entry, and an Indic character takes 3 bytes.
const MAX_STORED_CHARACTERS = 600000;
const MAX_STORED_PAGES = 3;
const MAX_RETRY_COUNT = 1;

/** Spread into a query's options to keep its data on the device for offline use. */
export const STORED_QUERY = { meta: { isStored: true }, gcTime: Infinity };

function trimPages(data) {
  if (!data?.pages) return data;
  return { pages: data.pages.slice(0, MAX_STORED_PAGES), pageParams: data.pageParams.slice(0, MAX_STORED_PAGES) };
}

/** Keeps the most recently updated queries that fit. A failed refresh does not discard the data before it. */
function serializeCache(cache) {
  const newestFirst = [...cache.clientState.queries].sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
  const queries = [];
  let characterCount = 0;
  for (const query of newestFirst) {
    const state = {
      ...query.state,
      data: trimPages(query.state.data),
      status: 'success',
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    };
    const queryLength = JSON.stringify(state).length;
    if (characterCount + queryLength > MAX_STORED_CHARACTERS) continue;
    characterCount += queryLength;
    queries.push({ ...query, state });
  }
  return JSON.stringify({ ...cache, clientState: { queries, mutations: [] } });
}

/** Creates the query client, and resolves once its stored queries have loaded. */
export async function openQueryClient(network) {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { retry: (failureCount, error) => !error.isRefusal && failureCount < MAX_RETRY_COUNT },
      // Writes that can wait go through the write queue. A mutation fails at once when offline.
      mutations: { networkMode: 'always' },
    },
  });

  onlineManager.setEventListener((setOnline) => {
    setOnline(network.isOnline());
    return network.store.subscribe(({ isOnline }) => setOnline(isOnline));
  });
  focusManager.setEventListener((setFocused) => subscribeToAppState((appState) => setFocused(appState === 'active')));

  const persistOptions = {
    queryClient,
    persister: createAsyncStoragePersister({ storage: AsyncStorage, key: 'queries', serialize: serializeCache }),
    maxAge: Infinity,
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
    dehydrateOptions: { shouldDehydrateQuery: (query) => query.meta?.isStored && query.state.data !== undefined },
  };
  // An unreadable cache is discarded, and the app starts without it.
  await persistQueryClientRestore(persistOptions).catch((error) => console.warn('Restoring queries failed', error));
  persistQueryClientSubscribe(persistOptions);
  return queryClient;
}
