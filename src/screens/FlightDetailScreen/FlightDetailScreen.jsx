import { useGetFlightQuery } from '../../store/flights'
import RecordScreen from '../components/RecordScreen'
import { useSkipWhenUnfocused } from '../hooks/useSkipWhenUnfocused'

import FlightDetail from './components/FlightDetail'

export default function FlightDetailScreen({ route }) {
  const query = useGetFlightQuery(route.params.id, useSkipWhenUnfocused())
  return <RecordScreen query={query}>{(flight) => <FlightDetail flight={flight} />}</RecordScreen>
}
