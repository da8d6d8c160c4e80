import { StatusBar, useColorScheme } from 'react-native'
import { ErrorBoundary } from 'react-error-boundary'
import { useSelector } from 'react-redux'

import { I18nProvider } from '../i18n'
import { CrashScreen, DatabaseErrorScreen } from '../screens/FailureScreens'
import { selectDeviceLocale, selectSessionStatus } from '../store/session'
import { selectTheme } from '../store/settings'
import { ThemeProvider } from '../styles'
import { UiProvider } from '../ui'

import RootStack from './RootStack'
import { useAppLifecycle } from './useAppLifecycle'

/** Holds the providers that depend on the store. The launch screen covers the `starting` status. */
export default function AppRoot({ i18n }) {
  const status = useSelector(selectSessionStatus)
  const deviceLocale = useSelector(selectDeviceLocale)
  const theme = useSelector(selectTheme)
  const systemColorScheme = useColorScheme()
  useAppLifecycle(status)

  return (
    <I18nProvider i18n={i18n} deviceLocale={deviceLocale}>
      <ThemeProvider colorScheme={theme === 'system' ? systemColorScheme : theme}>
        <StatusBar barStyle="light-content" />
        <ErrorBoundary FallbackComponent={CrashScreen}>
          <UiProvider>
            {status === 'ready' && <RootStack />}
            {status === 'failed' && <DatabaseErrorScreen />}
          </UiProvider>
        </ErrorBoundary>
      </ThemeProvider>
    </I18nProvider>
  )
}
