import { flightsApi } from '../src/store/flights'
import { maintenanceApi } from '../src/store/maintenance'
import { selectToday } from '../src/store/session'
import { timerApi } from '../src/store/timer'

/** Subscribes to the queries of the Log tab and the tab bar, and resolves their results. */
export function subscribeToLogTab(store) {
  const today = selectToday(store.getState())
  const actions = [
    flightsApi.endpoints.getLogOverview.initiate(today),
    flightsApi.endpoints.getNextFlight.initiate(null),
    timerApi.endpoints.getTimer.initiate(),
    maintenanceApi.endpoints.countDueTasks.initiate(today),
  ]
  return Promise.all(actions.map((action) => store.dispatch(action).unwrap()))
}
