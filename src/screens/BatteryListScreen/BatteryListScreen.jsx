import FleetListScreen from '../components/fleet/FleetListScreen'

import BatteryRow from './components/BatteryRow'

const SORT_ORDERS = ['name', 'cycleCount', 'lastFlown', 'capacity']

export default function BatteryListScreen() {
  return <FleetListScreen kind="batteries" sortOrders={SORT_ORDERS} rowComponent={BatteryRow} />
}
