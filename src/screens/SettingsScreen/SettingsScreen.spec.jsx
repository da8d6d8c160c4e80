import { act, screen } from '@testing-library/react-native'

import { version } from '../../../package.json'
import { getButton, getOption, getToast, queryButton } from '../../../test/queries'
import { advanceTime, renderApp, restartApp, suspendApp } from '../../../test/renderApp'
import { PALETTES } from '../../styles'

const UNAVAILABLE_TEXT = 'Store unavailable, try later'
const PENDING_TEXT = /^Your purchase is waiting for approval/
const REFUND_TEXT = /The store no longer lists your Premium purchase/

async function renderSettings({ scenario, ...options } = {}) {
  const app = await renderApp(options)
  const { billing } = app.services
  if (scenario) billing.setScenario(scenario)
  await app.user.press(getButton('Settings'))
  return { ...app, billing }
}

const getHeading = (name) => screen.getByRole('heading', { name })

async function choosePreference(user, title, optionLabel) {
  await user.press(getButton(title))
  await user.press(getOption(optionLabel))
}

it('shows the disclaimer and the version', async () => {
  await renderSettings()

  expect(screen.getByText(/hobby record tool only/)).toBeOnTheScreen()
  expect(screen.getByText(version)).toBeOnTheScreen()
})

describe('preferences', () => {
  it('applies a theme at once, also to system dialogs', async () => {
    const { user, services } = await renderSettings()

    await choosePreference(user, 'Theme', 'Dark')

    expect(screen.getByText('Version')).toHaveStyle({ color: PALETTES.dark.onSurface })
    expect(services.appearance.theme).toBe('dark')
  })

  it('applies a language at once', async () => {
    const { user } = await renderSettings()

    await choosePreference(user, 'Language', 'Deutsch')

    expect(getHeading('Einstellungen')).toBeOnTheScreen()
  })

  it('keeps the theme and the language after a restart', async () => {
    const { user, services } = await renderSettings()
    await choosePreference(user, 'Theme', 'Dark')
    await choosePreference(user, 'Language', 'Français')

    await restartApp(services)
    await user.press(getButton('Réglages'))

    expect(screen.getByText('Thème')).toHaveStyle({ color: PALETTES.dark.onSurface })
  })

  it('follows a change of the device language', async () => {
    const { services } = await renderSettings()

    services.locale.setDeviceLocale({ languageCodes: ['fr'] })
    await suspendApp()

    expect(getHeading('Réglages')).toBeOnTheScreen()
  })

  it('keeps the previous value if the write fails', async () => {
    const { user, services } = await renderSettings()
    services.preferences.setItem = () => Promise.reject(new Error('ENOSPC'))

    await choosePreference(user, 'Language', 'Deutsch')

    expect(getToast()).toHaveTextContent(/could not be saved/)
    expect(getHeading('Settings')).toBeOnTheScreen()
  })
})

describe('buying Premium', () => {
  it('unlocks it at the store’s price', async () => {
    const { user } = await renderSettings()
    expect(getButton('Buy Premium')).toHaveTextContent(/€9\.99/)

    await user.press(getButton('Buy Premium'))

    expect(getButton('Premium is unlocked')).toBeOnTheScreen()
    expect(queryButton('Buy Premium')).not.toBeOnTheScreen()
  })

  it.each([
    ['unavailable', UNAVAILABLE_TEXT],
    ['cancelled', /^Purchase canceled/],
    ['pending', PENDING_TEXT],
  ])('stays free and explains the status %s', async (scenario, expectedText) => {
    const { user } = await renderSettings({ scenario })

    await user.press(getButton('Buy Premium'))

    expect(screen.getByText(expectedText)).toBeOnTheScreen()
    expect(getButton('Free version')).toBeOnTheScreen()
  })

  it('sends one request for a double tap', async () => {
    const { user, billing } = await renderSettings({ scenario: 'slow' })
    jest.spyOn(billing, 'buy')

    await user.press(getButton('Buy Premium'))
    await user.press(getButton('Buy Premium'))

    expect(billing.buy).toHaveBeenCalledTimes(1)
  })

  it('shows a spinner until the timeout of 15 s', async () => {
    const { user } = await renderSettings({ scenario: 'slow' })

    await user.press(getButton('Buy Premium'))
    await advanceTime(14_000)
    expect(getButton('Buy Premium')).toBeBusy()

    await advanceTime(1000)
    expect(getButton('Buy Premium')).not.toBeBusy()
    expect(screen.getByText(UNAVAILABLE_TEXT)).toBeOnTheScreen()
  })

  it.each([
    ['available', 'Premium is unlocked'],
    ['cancelled', /^Purchase canceled/],
    ['pending', PENDING_TEXT],
  ])(
    'replaces the timeout notice with a late reply in scenario %s',
    async (scenario, expectedText) => {
      const { user, billing } = await renderSettings({ scenario: 'slow' })
      await user.press(getButton('Buy Premium'))
      await advanceTime(15_000)

      billing.setScenario(scenario)
      await advanceTime(5000)

      expect(screen.getByText(expectedText)).toBeOnTheScreen()
      expect(screen.queryByText(UNAVAILABLE_TEXT)).not.toBeOnTheScreen()
    },
  )

  it('unlocks and says so when a pending purchase is approved', async () => {
    const { user, billing } = await renderSettings({ scenario: 'pending' })
    await user.press(getButton('Buy Premium'))

    await act(async () => billing.approvePurchase())

    expect(getToast()).toHaveTextContent(/Premium unlocked/)
    expect(getButton('Premium is unlocked')).toBeOnTheScreen()
    expect(screen.queryByText(PENDING_TEXT)).not.toBeOnTheScreen()
  })

  it('keeps the pending notice when entitlement checks omit pending purchases, as on iOS', async () => {
    const { user, billing } = await renderSettings()
    billing.buy = async () => ({ status: 'pending' })
    await user.press(getButton('Buy Premium'))

    await suspendApp()

    expect(screen.getByText(PENDING_TEXT)).toBeOnTheScreen()
  })
})

describe('restoring a purchase', () => {
  it.each([
    ['owned', 'Premium restored', 'Premium is unlocked'],
    ['available', /no Premium purchase to restore/, 'Free version'],
    ['unavailable', UNAVAILABLE_TEXT, 'Free version'],
  ])('reports the outcome in scenario %s', async (scenario, expectedText, expectedStatus) => {
    const { user } = await renderSettings({ scenario })

    await user.press(getButton('Restore purchase'))

    expect(screen.getByText(expectedText)).toBeOnTheScreen()
    expect(getButton(expectedStatus)).toBeOnTheScreen()
  })

  it('removes a failure notice once a silent check finds the purchase', async () => {
    const { user, billing } = await renderSettings({ scenario: 'unavailable' })
    await user.press(getButton('Restore purchase'))

    billing.setScenario('owned')
    await suspendApp()

    expect(getButton('Premium is unlocked')).toBeOnTheScreen()
    expect(screen.queryByText(UNAVAILABLE_TEXT)).not.toBeOnTheScreen()
  })
})

describe('a refund', () => {
  it('ends Premium while the app is open', async () => {
    const { billing } = await renderSettings({ isPremium: true })

    await act(async () => billing.refundPurchase())

    expect(getToast()).toHaveTextContent(REFUND_TEXT)
    expect(getButton('Free version')).toBeOnTheScreen()
  })

  it('ends Premium at the next launch if the app was closed', async () => {
    const { user, services, billing } = await renderSettings({ isPremium: true })

    billing.setScenario('refunded')
    await restartApp(services)
    await user.press(getButton('Settings'))

    expect(getToast()).toHaveTextContent(REFUND_TEXT)
    expect(getButton('Free version')).toBeOnTheScreen()
  })
})
