/** The infiniteQueryOptions of a list that the server pages with cursor and nextCursor. */
export const CURSOR_PAGING = {
  initialPageParam: null,
  getNextPageParam: (lastPage: { nextCursor: string | null }) =>
    lastPage.nextCursor,
};
