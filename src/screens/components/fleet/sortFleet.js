import orderBy from 'lodash/orderBy'

import { getNaturalSortKey } from '../../../utils/text'

const DESCENDING_SORT_KEYS = {
  name: () => 0,
  lastFlown: (record) => record.lastFlownAtMs,
  flightCount: (record) => record.flightCount,
  totalTime: (record) => record.totalDurationSec,
  cycleCount: (record) => record.cycleCount,
  capacity: (record) => record.capacityMah,
}

/** Highest or latest first. Ties, and the order `name`, follow the names in natural order. */
export function sortFleet(records, sortOrder, getName) {
  const getNameSortKey = (record) => getNaturalSortKey(getName(record))
  return orderBy(records, [DESCENDING_SORT_KEYS[sortOrder], getNameSortKey], ['desc', 'asc'])
}
