import { DEFAULT_AIRCRAFT } from '../../../test/builders'
import { installFakeClock } from '../../../test/clock'
import { createDevice } from '../../../test/createDevice'
import { startStore } from '../../../test/startStore'

import { timerApi } from '.'

const { changeTimer, getTimer } = timerApi.endpoints

describe('changeTimer', () => {
  it('updates the cached timer before it resolves', async () => {
    installFakeClock()
    const { services } = await createDevice({ aircraft: [DEFAULT_AIRCRAFT] })
    const { store } = await startStore(services)
    await store.dispatch(getTimer.initiate())
    const references = { aircraftId: DEFAULT_AIRCRAFT.id }

    await store.dispatch(changeTimer.initiate({ transition: 'start', references }))

    expect(getTimer.select()(store.getState()).data).toMatchObject({
      running: true,
      aircraftName: 'Extra 330',
    })
  })
})
