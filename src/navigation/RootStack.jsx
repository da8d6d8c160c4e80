import { useMemo } from 'react'
import { NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'

import PremiumGateProvider from '../screens/components/premium/PremiumGateProvider'
import TimerEffects from '../screens/components/timer/TimerEffects'
import { getNavigationTheme, useTheme } from '../styles'

import MainTabs from './MainTabs'
import { STACK_SCREEN_OPTIONS, STACK_SCREENS } from './routes'

const Stack = createNativeStackNavigator()

export default function RootStack() {
  const theme = useTheme()
  const navigationTheme = useMemo(() => getNavigationTheme(theme), [theme])

  return (
    <PremiumGateProvider>
      <NavigationContainer theme={navigationTheme}>
        <Stack.Navigator screenOptions={{ headerShown: false, title: 'Wingtally' }}>
          <Stack.Screen name="Main" component={MainTabs} />
          {Object.entries(STACK_SCREENS).map(([name, component]) => (
            <Stack.Screen
              key={name}
              name={name}
              component={component}
              options={theme.isReducedMotion ? { animation: 'fade' } : STACK_SCREEN_OPTIONS[name]}
            />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
      <TimerEffects />
    </PremiumGateProvider>
  )
}
