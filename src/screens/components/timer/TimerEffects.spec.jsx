import { screen } from '@testing-library/react-native'

import { buildAircraft } from '../../../../test/builders'
import { getButton } from '../../../../test/queries'
import { advanceTime, renderApp, suspendApp } from '../../../../test/renderApp'
import * as TextModule from '../../../ui/display/Text'

async function startTimer({ targetDurationSec = null, services } = {}) {
  const app = await renderApp({ aircraft: [buildAircraft({ targetDurationSec })], services })
  await app.user.press(getButton('Start timer'))
  return app
}

/** The filled fraction of the target ring, or undefined without a ring. */
function getRingFraction() {
  const [arc] = screen.container.queryAll(
    (node) => node.type === 'RNSVGCircle' && Boolean(node.props.strokeDasharray),
  )
  return arc && 1 - (arc.props.strokeDashoffset ?? 0) / arc.props.strokeDasharray[0]
}

describe('the target time', () => {
  it('fills the ring in proportion to the elapsed time', async () => {
    await startTimer({ targetDurationSec: 360 })

    await suspendApp(90_000)

    expect(getRingFraction()).toBeCloseTo(0.25)
    expect(screen.getByText('0:04:30 left of 0:06:00')).toBeOnTheScreen()
  })

  it('keeps counting past the target with a full ring', async () => {
    await startTimer({ targetDurationSec: 360 })

    await suspendApp(400_000)

    expect(getRingFraction()).toBe(1)
    expect(screen.getByText('0:00:40 over 0:06:00')).toBeOnTheScreen()
  })

  it('can be set while the timer runs', async () => {
    const { user } = await startTimer()
    expect(getRingFraction()).toBeUndefined()

    await user.press(getButton('Target time'))
    await user.paste(screen.getByLabelText('Target time (mm:ss)'), '500')
    await user.press(getButton('Save'))

    expect(screen.getByText(/left of 0:05:00$/)).toBeOnTheScreen()
  })

  it('vibrates one minute before the target and at it, also when minimized', async () => {
    const { user, services } = await startTimer({ targetDurationSec: 360 })

    await suspendApp(298_000)
    expect(services.vibration.pulseCounts).toEqual([])
    await advanceTime(3000)
    expect(services.vibration.pulseCounts).toEqual([1])
    await user.press(getButton('Minimize timer'))
    await suspendApp(56_000)
    await advanceTime(6000)

    expect(services.vibration.pulseCounts).toEqual([1, 3])
  })

  it('does not vibrate while paused', async () => {
    const { user, services } = await startTimer({ targetDurationSec: 62 })

    await user.press(getButton('Pause'))
    await advanceTime(5000)

    expect(services.vibration.pulseCounts).toEqual([])
  })
})

describe('the display', () => {
  it('stays awake only while the timer screen is open', async () => {
    const { user, services } = await startTimer()
    expect(services.keepAwake.isActive).toBe(true)

    await user.press(getButton('Minimize timer'))

    expect(services.keepAwake.isActive).toBe(false)
  })

  it('renders only the readout on a tick, and runs no query', async () => {
    const renderText = jest.spyOn(TextModule, 'default')
    const { services } = await startTimer()
    const statementCount = services.database.executedStatements.length
    renderText.mockClear()

    await advanceTime(1000)

    const renderedTexts = new Set(renderText.mock.calls.map(([props]) => props.children))
    renderText.mockRestore()
    expect(renderedTexts).toEqual(new Set(['Flying', '0:00:01']))
    expect(services.database.executedStatements).toHaveLength(statementCount)
  })
})

describe('the notification', () => {
  it('shows a chronometer that omits the paused time', async () => {
    const { user, services } = await startTimer()
    await suspendApp(60_000)

    await user.press(getButton('Pause'))
    await suspendApp(600_000)
    await user.press(getButton('Resume'))

    const { text, chronometerStartMs } = services.timerNotification.displayed
    expect(text).toMatchObject({ title: 'Flying', body: 'Extra 330' })
    expect(Math.floor((Date.now() - chronometerStartMs) / 1000)).toBe(60)
  })

  it('shows a fixed time while paused', async () => {
    const { user, services } = await startTimer()
    await suspendApp(60_000)

    await user.press(getButton('Pause'))

    expect(services.timerNotification.displayed).toMatchObject({
      text: { title: 'Paused · 0:01:00' },
      chronometerStartMs: null,
    })
  })

  it('is removed when the timer stops', async () => {
    const { user, services } = await startTimer()

    await user.press(getButton('Stop'))

    expect(services.timerNotification.displayed).toBeNull()
  })

  it('is not needed to time a flight', async () => {
    const rejectCall = () => Promise.reject(new Error('Notification permission is denied'))
    const timerNotification = { requestPermission: rejectCall, show: rejectCall, hide: rejectCall }
    const { user } = await startTimer({ services: { timerNotification } })

    await suspendApp(90_000)
    await user.press(getButton('Stop'))

    expect(screen.getByLabelText('Duration (mm:ss)')).toHaveDisplayValue('01:30')
  })
})
