import { useEffect } from 'react'
import { Dimensions } from 'react-native'
import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs'

import AircraftListScreen from '../screens/AircraftListScreen'
import BatteryListScreen from '../screens/BatteryListScreen'
import { useDraftRecovery } from '../screens/components/forms/formDraft'
import HistoryScreen from '../screens/HistoryScreen'
import LogScreen from '../screens/LogScreen'
import MaintenanceScreen from '../screens/MaintenanceScreen'
import { useServices } from '../ServicesContext'

import SplitView from './SplitView'
import TabsLayout from './TabsLayout'

const Tabs = createMaterialTopTabNavigator()
const SCREEN_OPTIONS = {
  lazy: true,
  swipeEnabled: false,
  animationEnabled: false,
  title: 'Wingtally',
}

const renderLayout = (props) => <TabsLayout {...props} />
const renderScreenLayout = ({ route, children }) => (
  <SplitView tabName={route.name}>{children}</SplitView>
)
// TabsLayout draws the tab bar, so that it can become a rail beside the pager.
const renderNoTabBar = () => null

export default function MainTabs({ navigation }) {
  const { reminders } = useServices()
  useDraftRecovery()

  useEffect(
    () => reminders.subscribeToPress(() => navigation.popTo('Main', { screen: 'Maintenance' })),
    [reminders, navigation],
  )

  return (
    <Tabs.Navigator
      initialLayout={{ width: Dimensions.get('window').width }}
      layout={renderLayout}
      screenLayout={renderScreenLayout}
      screenOptions={SCREEN_OPTIONS}
      tabBar={renderNoTabBar}
    >
      <Tabs.Screen name="Log" component={LogScreen} />
      <Tabs.Screen name="History" component={HistoryScreen} />
      <Tabs.Screen name="Aircraft" component={AircraftListScreen} />
      <Tabs.Screen name="Batteries" component={BatteryListScreen} />
      <Tabs.Screen name="Maintenance" component={MaintenanceScreen} />
    </Tabs.Navigator>
  )
}
