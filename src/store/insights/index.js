import { api, defineQuery } from '../api'

import { getInsights } from './insightsUseCases'

export const { useGetInsightsQuery, useListFlownYearsQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getInsights: defineQuery(build, getInsights),
    listFlownYears: defineQuery(build, ({ repository }) => repository.insights.listFlownYears()),
  }),
})

export { getInsights }
