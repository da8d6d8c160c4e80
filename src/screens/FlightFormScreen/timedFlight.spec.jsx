import { screen } from '@testing-library/react-native'

import { DEFAULT_AIRCRAFT } from '../../../test/builders'
import { getButton } from '../../../test/queries'
import { renderApp, restartApp, suspendApp } from '../../../test/renderApp'
import { MINUTE_MS } from '../../domain/time'

import { getTimerReferences } from './flightFormValues'

async function openTimedForm() {
  const app = await renderApp({ aircraft: [DEFAULT_AIRCRAFT], isPremium: true })
  await app.user.press(getButton('Start timer'))
  await suspendApp(MINUTE_MS)
  await app.user.press(getButton('Stop'))
  return app
}

describe('a form that the timer filled', () => {
  it('returns to a resumed timer instead of saving its earlier value', async () => {
    const { user } = await openTimedForm()
    await user.press(getButton('Use timer'))
    await user.press(getButton('Resume'))
    await user.press(getButton('Minimize timer'))

    await user.press(getButton('Save flight'))

    expect(getButton('Stop')).toBeOnTheScreen()
  })

  it('keeps a corrected duration if the app is killed while the camera is open', async () => {
    const { user, services } = await openTimedForm()
    await user.paste(screen.getByLabelText('Duration (mm:ss)'), '612')
    services.photoPicker.pickPhotos = () => new Promise(() => {})
    await user.press(getButton('Add photo'))
    await user.press(getButton('Take a photo'))

    await restartApp(services)

    expect(screen.getByLabelText('Duration (mm:ss)')).toHaveDisplayValue('06:12')
  })

  it('takes the second battery of a timer whose first battery was deleted', () => {
    const references = getTimerReferences({ batteryId: null, secondBatteryId: 'battery-2' })

    expect(references).toEqual({ batteryId: 'battery-2', secondBatteryId: null })
  })
})
