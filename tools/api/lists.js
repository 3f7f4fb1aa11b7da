const flattenPages = data => data.pages.flatMap(page => page.items);

/** Options of an infinite query on the paged list at `path`. Its data is one flat list. */
export const getListQueryOptions = (api, path, query) => ({
  queryFn: async ({pageParam}) =>
    (await api.GET(path, {params: {query: {...query, cursor: pageParam}}}))
      .data,
  initialPageParam: null,
  getNextPageParam: page => page.nextCursor,
  select: flattenPages,
});

/** After a failure, only ListFooter's Retry requests the page again. */
export const loadNextPage = query => {
  if (
    query.hasNextPage &&
    !query.isFetchingNextPage &&
    !query.isFetchNextPageError
  ) {
    query.fetchNextPage();
  }
};
