import { NavigationContext } from '@react-navigation/native'
import { act, renderHook } from '@testing-library/react-native'
import { Provider } from 'react-redux'

import { buildFlights } from '../../../../test/builders'
import { installFakeClock } from '../../../../test/clock'
import { createDevice } from '../../../../test/createDevice'
import { startStore } from '../../../../test/startStore'
import { flightsApi } from '../../../store/flights'

import { useFlightPages } from './useFlightPages'

const FLIGHTS = buildFlights(820)
const FOCUSED_NAVIGATION = { isFocused: () => true, addListener: () => () => {} }

const getIds = (flights) => flights.map((flight) => flight.id)
const flushQueries = () => act(() => jest.advanceTimersByTimeAsync(0))

async function renderPages() {
  installFakeClock()
  const { services } = await createDevice({ flights: FLIGHTS })
  const { store } = await startStore(services)

  function Providers({ children }) {
    return (
      <Provider store={store}>
        <NavigationContext value={FOCUSED_NAVIGATION}>{children}</NavigationContext>
      </Provider>
    )
  }

  const renderedCounts = []
  function useListProps() {
    const { listProps } = useFlightPages({})
    renderedCounts.push(listProps.flights.length)
    return listProps
  }

  const { result } = await renderHook(useListProps, { wrapper: Providers })
  await flushQueries()

  async function reachEdge(handlerName, pageCount) {
    for (let index = 0; index < pageCount; index += 1) {
      await act(async () => result.current[handlerName]())
      await flushQueries()
    }
  }

  async function runMutation(endpointName, argument) {
    await act(() => store.dispatch(flightsApi.endpoints[endpointName].initiate(argument)).unwrap())
    await flushQueries()
  }

  return { result, renderedCounts, reachEdge, runMutation }
}

describe('useFlightPages', () => {
  it('loads one page at a time', async () => {
    const { result, reachEdge } = await renderPages()
    expect(getIds(result.current.flights)).toEqual(getIds(FLIGHTS.slice(0, 50)))

    await reachEdge('onEndReached', 1)

    expect(getIds(result.current.flights)).toEqual(getIds(FLIGHTS.slice(0, 100)))
  })

  it('holds only the last 12 pages at the end of the list', async () => {
    const { result, reachEdge } = await renderPages()

    await reachEdge('onEndReached', 20)

    expect(getIds(result.current.flights)).toEqual(getIds(FLIGHTS.slice(250)))
    expect(result.current).toMatchObject({ hasPreviousPage: true, hasNextPage: false })
  })

  it('pages back to the first flight without a gap', async () => {
    const { result, reachEdge } = await renderPages()
    await reachEdge('onEndReached', 20)

    await reachEdge('onStartReached', 20)

    expect(getIds(result.current.flights)).toEqual(getIds(FLIGHTS.slice(0, 550)))
    expect(result.current).toMatchObject({ hasPreviousPage: false, hasNextPage: true })
  })

  it('keeps the loaded range after an edit deep in the list', async () => {
    const { result, reachEdge, runMutation } = await renderPages()
    await reachEdge('onEndReached', 20)

    await runMutation('saveFlight', { id: FLIGHTS.at(-1).id, site: 'Quarry' })

    expect(getIds(result.current.flights)).toEqual(getIds(FLIGHTS.slice(250)))
    expect(result.current.flights.at(-1).site).toBe('Quarry')
  })

  it('loads the remaining flights when every cached flight is deleted', async () => {
    const { result, reachEdge, runMutation } = await renderPages()
    const remainingIds = getIds(FLIGHTS.slice(0, 3))
    await reachEdge('onEndReached', 20)

    await runMutation('deleteFlights', { excludedIds: remainingIds })

    expect(getIds(result.current.flights)).toEqual(remainingIds)
  })

  it('renders an eviction before the next page, so that each changes the item count', async () => {
    const { renderedCounts, reachEdge } = await renderPages()
    await reachEdge('onEndReached', 11)
    const startIndex = renderedCounts.length

    await reachEdge('onEndReached', 1)

    expect([...new Set(renderedCounts.slice(startIndex))]).toEqual([550, 600])
  })
})
