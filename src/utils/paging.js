/** Loads an infinite query's next page, unless it has none or a request is in flight. */
export function loadNextPage(query) {
  if (query.hasNextPage && !query.isFetching) query.fetchNextPage();
}
