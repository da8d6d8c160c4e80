import { buildLinkedLogbook } from './backups'
import { renderApp } from './renderApp'
import { startDevice } from './startDevice'
import { subscribeToLogTab } from './subscribeToLogTab'

function listExecutedSql({ services }) {
  return services.database.executedStatements.map(({ sql }) => sql).sort()
}

it('runs the same statements as a launch of the app', async () => {
  const logbook = buildLinkedLogbook()
  const app = await renderApp(logbook)
  const device = await startDevice(logbook)

  await subscribeToLogTab(device.store)

  expect(listExecutedSql(device)).toEqual(listExecutedSql(app))
})
