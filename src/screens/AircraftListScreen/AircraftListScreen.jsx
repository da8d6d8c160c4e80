import FleetListScreen from '../components/fleet/FleetListScreen'

import AircraftRow from './components/AircraftRow'

const SORT_ORDERS = ['lastFlown', 'name', 'flightCount', 'totalTime']

export default function AircraftListScreen() {
  return <FleetListScreen kind="aircraft" sortOrders={SORT_ORDERS} rowComponent={AircraftRow} />
}
