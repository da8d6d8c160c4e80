import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react'

import { toQueryFn } from './useCase'

// One tag covers all records. Only the focused screen subscribes, so a write refetches little, and
// no screen can keep a stale total because of a forgotten tag.
const RECORDS_TAG = 'Records'

export const api = createApi({
  baseQuery: fakeBaseQuery(),
  tagTypes: [RECORDS_TAG],
  endpoints: () => ({}),
})

/** The action that every write of records ends with. */
export function invalidateRecords() {
  return api.util.invalidateTags([RECORDS_TAG])
}

export const isRecordsInvalidation = api.util.invalidateTags.match

export function defineQuery(build, execute) {
  return build.query({ queryFn: toQueryFn(execute), providesTags: [RECORDS_TAG] })
}

/** A query that is neither cached nor refetched, such as that for a form's initial values. */
export function defineSnapshotQuery(build, execute) {
  return build.query({ queryFn: toQueryFn(execute), keepUnusedDataFor: 0 })
}

export function defineMutation(build, execute) {
  return build.mutation({
    queryFn: toQueryFn(async (context, argument) => {
      const result = await execute(context, argument)
      context.dispatch(invalidateRecords())
      return result
    }),
  })
}
