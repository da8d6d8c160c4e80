import { useGetAircraftQuery } from '../../store/fleet'
import RecordScreen from '../components/RecordScreen'

import AircraftForm from './components/AircraftForm'

/** Edits the aircraft with the param `id`, or adds one. */
export default function AircraftFormScreen({ route }) {
  const id = route.params?.id
  const query = useGetAircraftQuery(id, { skip: !id })

  if (!id) return <AircraftForm />
  return (
    <RecordScreen query={query}>{(aircraft) => <AircraftForm aircraft={aircraft} />}</RecordScreen>
  )
}
