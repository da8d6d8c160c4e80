import { useState } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context'
import { Provider as StoreProvider } from 'react-redux'

import AppRoot from './navigation/AppRoot'
import { ServicesContext } from './ServicesContext'
import { createStore } from './store'

/** @param {{ services: import('./ServicesContext').Services }} props */
export default function App({ services }) {
  const [store] = useState(() => createStore(services))

  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider preload={false}>
              <AppRoot i18n={store.i18n} />
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoreProvider>
    </ServicesContext>
  )
}
