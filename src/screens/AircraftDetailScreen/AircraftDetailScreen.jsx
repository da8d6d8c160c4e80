import { useGetAircraftQuery } from '../../store/fleet'
import RecordScreen from '../components/RecordScreen'
import { useSkipWhenUnfocused } from '../hooks/useSkipWhenUnfocused'

import AircraftDetail from './components/AircraftDetail'

export default function AircraftDetailScreen({ route }) {
  const query = useGetAircraftQuery(route.params.id, useSkipWhenUnfocused())
  return (
    <RecordScreen query={query}>
      {(aircraft) => <AircraftDetail aircraft={aircraft} />}
    </RecordScreen>
  )
}
