import { useGetRepairQuery } from '../../store/maintenance'
import RecordScreen from '../components/RecordScreen'
import { useSkipWhenUnfocused } from '../hooks/useSkipWhenUnfocused'

import RepairDetail from './components/RepairDetail'

export default function RepairDetailScreen({ route }) {
  const query = useGetRepairQuery(route.params.id, useSkipWhenUnfocused())
  return <RecordScreen query={query}>{(repair) => <RepairDetail repair={repair} />}</RecordScreen>
}
