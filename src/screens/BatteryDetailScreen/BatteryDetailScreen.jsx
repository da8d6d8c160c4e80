import { useGetBatteryQuery } from '../../store/fleet'
import RecordScreen from '../components/RecordScreen'
import { useSkipWhenUnfocused } from '../hooks/useSkipWhenUnfocused'

import BatteryDetail from './components/BatteryDetail'

export default function BatteryDetailScreen({ route }) {
  const query = useGetBatteryQuery(route.params.id, useSkipWhenUnfocused())
  return (
    <RecordScreen query={query}>{(battery) => <BatteryDetail battery={battery} />}</RecordScreen>
  )
}
