import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { STORED_QUERY } from '../runtime/queryCache';
import { useAccount } from './useRuntime';

function buildOptions(account, key, { enabled = true, ...options } = {}) {
  return {
    ...STORED_QUERY,
    queryKey: account.buildQueryKey(...key),
    enabled: enabled && account.userId !== null,
    ...options,
  };
}

/** A query of the signed-in user's data, kept on the device for offline use. */
export function useAccountQuery(key, fetchData, options) {
  const account = useAccount();
  return useQuery({ ...buildOptions(account, key, options), queryFn: () => fetchData(account.services) });
}

/** useAccountQuery for a list with `nextCursor` pages. `items` joins the `itemsField` of every loaded page. */
export function useAccountPages(key, itemsField, fetchPage, options) {
  const account = useAccount();
  const query = useInfiniteQuery({
    ...buildOptions(account, key, options),
    queryFn: ({ pageParam }) => fetchPage(account.services, pageParam ?? undefined),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
  });
  const items = useMemo(() => query.data?.pages.flatMap((page) => page[itemsField]) ?? [], [query.data, itemsField]);
  return { query, items };
}
