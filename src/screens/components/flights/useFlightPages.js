import { useEffect, useMemo, useRef } from 'react'
import { useIsFocused } from '@react-navigation/native'
import { useSelector } from 'react-redux'

import { useListFlightPagesInfiniteQuery } from '../../../store/flights'
import { selectWriteCount } from '../../../store/session'

/**
 * Pages through the flights that match `filter`. `listProps` are props of `FlightList`.
 *
 * A hidden list keeps its pages, and with them its scroll offset. It refetches them when it
 * regains focus after a write.
 */
export function useFlightPages(filter, sortOrder = 'newest') {
  const query = useListFlightPagesInfiniteQuery({ filter, sortOrder })
  const { data, isFetching, hasNextPage, hasPreviousPage, refetch } = query
  const isFocused = useIsFocused()
  const writeCount = useSelector((state) => (isFocused ? selectWriteCount(state) : null))
  const fetchedWriteCountRef = useRef(writeCount)

  useEffect(() => {
    // RTK Query ignores a refetch while another request is pending.
    if (writeCount === null || writeCount === fetchedWriteCountRef.current || isFetching) return
    fetchedWriteCountRef.current = writeCount
    refetch()
  }, [writeCount, isFetching, refetch])

  const listRef = useRef(null)
  const resultKey = JSON.stringify([filter, sortOrder])
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false })
  }, [resultKey])

  const flights = useMemo(() => data?.pages.flatMap((page) => page.flights) ?? [], [data])

  return {
    query,
    listProps: {
      ref: listRef,
      flights,
      hasNextPage,
      keepsVisibleRows: data?.pages.length > 1,
      onEndReached: () => hasNextPage && query.fetchNextPage(),
      onStartReached: () => hasPreviousPage && query.fetchPreviousPage(),
    },
  }
}
