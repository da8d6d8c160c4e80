import { api } from '../api'
import { toQueryFn } from '../useCase'

const PAGE_SIZE = 50
const MAX_CACHED_PAGE_COUNT = 12

/** `pageParam` is `{}` for the first page, and `{ after }` or `{ before }` for the others. */
async function getFlightPage({ repository }, { queryArg: request, pageParam }) {
  const flights = await repository.flights.listPage({ ...request, ...pageParam, limit: PAGE_SIZE })
  const isFull = flights.length === PAGE_SIZE
  return pageParam.before
    ? { request, flights, hasPrevious: isFull, hasNext: true }
    : { request, flights, hasPrevious: Boolean(pageParam.after), hasNext: isFull }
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
      getNextPageParam: (page) => (page.hasNext ? { after: page.flights.at(-1) } : null),
      getPreviousPageParam: (page, _pages, pageParam) =>
        page.hasPrevious ? { before: page.flights[0] ?? pageParam.after } : null,
    },
  })
}

/**
 * Evicts a page from a full cache, before one is fetched at the opposite edge. RTK Query's
 * `maxPages` does both in one update, and FlashList keeps its position only if the item count
 * changes.
 *
 * @param {'first' | 'last'} edge
 */
export function evictFlightPage(request, edge) {
  return api.util.updateQueryData('listFlightPages', request, ({ pages, pageParams }) => {
    if (pages.length < MAX_CACHED_PAGE_COUNT) return
    const pageIndex = edge === 'first' ? 0 : pages.length - 1
    pages.splice(pageIndex, 1)
    pageParams.splice(pageIndex, 1)
  })
}
