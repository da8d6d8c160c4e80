import { api, defineQuery } from '../api'

import { getReport } from './reportUseCases'

export const { useGetReportQuery } = api.injectEndpoints({
  endpoints: (build) => ({ getReport: defineQuery(build, getReport) }),
})

export { createReportFile } from './reportUseCases'
