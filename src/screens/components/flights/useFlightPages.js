import { useEffect, useMemo, useRef } from 'react'
import { useIsFocused } from '@react-navigation/native'
import { useDispatch, useSelector } from 'react-redux'

import { evictFlightPage, useListFlightPagesInfiniteQuery } from '../../../store/flights'
import { selectWriteCount } from '../../../store/session'

function useRefetchAfterWrite({ isFetching, refetch }) {
  const isFocused = useIsFocused()
  const writeCount = useSelector((state) => (isFocused ? selectWriteCount(state) : null))
  const fetchedWriteCountRef = useRef(writeCount)

  useEffect(() => {
    // RTK Query ignores a refetch while another request is pending.
    if (writeCount === null || writeCount === fetchedWriteCountRef.current || isFetching) return
    fetchedWriteCountRef.current = writeCount
    refetch()
  }, [writeCount, isFetching, refetch])
}

/**
 * Pages through the flights that match `filter`. `listProps` are props of `FlightList`.
 * `loadedRequest` is the `{ filter, sortOrder }` of those flights, which stay until the first page
 * of a changed request arrives.
 *
 * A hidden list keeps its pages, and with them its scroll offset. It refetches them when it
 * regains focus after a write.
 */
export function useFlightPages(filter, sortOrder = 'newest') {
  const dispatch = useDispatch()
  const request = { filter, sortOrder }
  const query = useListFlightPagesInfiniteQuery(request)
  // During a fetch, `data` is the last rendered result and still holds an evicted page.
  const data = query.currentData ?? query.data
  const { hasNextPage, hasPreviousPage, fetchNextPage, fetchPreviousPage } = query
  const flights = useMemo(() => data?.pages.flatMap((page) => page.flights) ?? [], [data])
  const loadedRequest = data?.pages[0].request ?? request
  useRefetchAfterWrite(query)

  // A bulk delete or a restore can remove every cached flight while earlier pages still have some.
  const isPastLastFlight = flights.length === 0 && hasPreviousPage
  useEffect(() => {
    if (isPastLastFlight) fetchPreviousPage()
  }, [isPastLastFlight, fetchPreviousPage])

  function loadNextPage() {
    if (!hasNextPage) return
    dispatch(evictFlightPage(request, 'first'))
    fetchNextPage()
  }

  function loadPreviousPage() {
    if (!hasPreviousPage) return
    dispatch(evictFlightPage(request, 'last'))
    fetchPreviousPage()
  }

  return {
    query,
    loadedRequest,
    listProps: {
      resultKey: JSON.stringify(loadedRequest),
      flights,
      hasNextPage,
      hasPreviousPage,
      keepsVisibleRows: data?.pages.length > 1,
      onEndReached: loadNextPage,
      onStartReached: loadPreviousPage,
    },
  }
}
