import { toQueryFn } from '../useCase'

const PAGE_SIZE = 50
const MAX_CACHED_PAGE_COUNT = 12

/** `pageParam` is `{}` for the first page, and `{ after }` or `{ before }` for the others. */
async function getFlightPage({ repository }, { queryArg, pageParam }) {
  const flights = await repository.flights.listPage({ ...queryArg, ...pageParam, limit: PAGE_SIZE })
  const isFull = flights.length === PAGE_SIZE
  return pageParam.before
    ? { flights, hasPrevious: isFull, hasNext: true }
    : { flights, hasPrevious: Boolean(pageParam.after), hasNext: isFull }
}

/**
 * An infinite query over `{ filter, sortOrder }`. It has no tag, because invalidation would refetch
 * the pages of hidden lists too. The visible list refetches when `selectWriteCount` changes.
 */
export function defineFlightPages(build) {
  return build.infiniteQuery({
    queryFn: toQueryFn(getFlightPage),
    keepUnusedDataFor: 0,
    infiniteQueryOptions: {
      initialPageParam: {},
      maxPages: MAX_CACHED_PAGE_COUNT,
      getNextPageParam: (page) => (page.hasNext ? { after: page.flights.at(-1) } : null),
      getPreviousPageParam: (page, _pages, pageParam) =>
        page.hasPrevious ? { before: page.flights[0] ?? pageParam.after } : null,
    },
  })
}
