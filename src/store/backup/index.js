import { api, defineQuery } from '../api'

function countRecords({ repository }) {
  return repository.logbook.countRecords()
}

export const { useCountRecordsQuery } = api.injectEndpoints({
  endpoints: (build) => ({ countRecords: defineQuery(build, countRecords) }),
})

export { createBackup } from './createBackup'
export { closeBackup, openBackup } from './openBackup'
export { restoreBackup } from './restoreBackup'
