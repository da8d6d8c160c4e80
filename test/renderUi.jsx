import { render, userEvent } from '@testing-library/react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'

import { createI18n, I18nProvider } from '../src/i18n'
import { ServicesContext } from '../src/ServicesContext'
import { ThemeProvider } from '../src/styles'
import { UiProvider } from '../src/ui'

const DEVICE_LOCALE = { countryCode: 'GB', uses24HourClock: true }
const i18n = createI18n('en')

/** Renders components of the UI kit in a spec, without the store and navigation. */
export async function renderUi(element, services = {}) {
  function Providers({ children }) {
    return (
      <GestureHandlerRootView>
        <ServicesContext value={services}>
          <I18nProvider i18n={i18n} deviceLocale={DEVICE_LOCALE}>
            <ThemeProvider colorScheme="light">
              <UiProvider>{children}</UiProvider>
            </ThemeProvider>
          </I18nProvider>
        </ServicesContext>
      </GestureHandlerRootView>
    )
  }

  await render(element, { wrapper: Providers })
  return { user: userEvent.setup() }
}
