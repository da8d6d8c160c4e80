import { ErrorState, LoadingState } from '../../ui'

/** Renders the loading or error state of a query hook's result, or else `children(data)`. */
export default function QueryResult({ query, children }) {
  if (query.isError) return <ErrorState onRetry={query.refetch} />
  if (query.data === undefined) return <LoadingState />
  return children(query.data)
}

/** One `query` prop for several results. Its data is an array, once all of them have loaded. */
export function combineQueries(...queries) {
  const results = queries.map((query) => query.data)
  return {
    data: results.includes(undefined) ? undefined : results,
    isError: queries.some((query) => query.isError),
    refetch: () => queries.forEach((query) => query.isError && query.refetch()),
  }
}
