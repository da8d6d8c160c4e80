import { buildFlight } from '../../../../test/builders'
import { getButton, getOption } from '../../../../test/queries'
import { renderApp } from '../../../../test/renderApp'

it.each([
  ['picker', 'Next flight: Extra 330'],
  ['form field', 'Log flight'],
])('retries the failed query of the aircraft %s', async (_, buttonName) => {
  const { user, services } = await renderApp({ flights: [buildFlight()] })
  services.database.failWrites(/FROM aircraft ORDER BY/)
  await user.press(getButton(buttonName))
  services.database.allowWrites()

  await user.press(getButton('Retry'))

  expect(getOption('Extra 330')).toBeOnTheScreen()
})
