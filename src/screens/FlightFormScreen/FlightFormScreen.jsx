import { useGetFlightDefaultsQuery, useGetFlightQuery } from '../../store/flights'
import RecordScreen from '../components/RecordScreen'

import FlightForm from './components/FlightForm'

/**
 * Edits the flight with the param `id`, or adds one. A new flight takes the optional params
 * `aircraftId`, `batteryId`, `secondBatteryId` and `stoppedTimer`.
 */
export default function FlightFormScreen({ route }) {
  const { id, aircraftId = null, batteryId, secondBatteryId, stoppedTimer } = route.params ?? {}
  const flightQuery = useGetFlightQuery(id, { skip: !id })
  const defaultsQuery = useGetFlightDefaultsQuery(aircraftId, { skip: Boolean(id) })

  return (
    <RecordScreen query={id ? flightQuery : defaultsQuery}>
      {(flight) => (
        <FlightForm
          flight={{ batteryId, secondBatteryId, ...flight }}
          stoppedTimer={stoppedTimer}
        />
      )}
    </RecordScreen>
  )
}
