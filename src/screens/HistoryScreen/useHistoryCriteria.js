import { useState } from 'react'
import pickBy from 'lodash/pickBy'
import { useSelector } from 'react-redux'

import { DATE_RANGE_PRESETS } from '../../domain/dateRanges'
import { selectToday } from '../../store/session'
import { useDebouncedValue } from '../hooks/useDebouncedValue'

const SEARCH_DEBOUNCE_MS = 200

/** `period` is null, the name of a date range preset, or a custom `{ fromDate, toDate }`. */
const NO_CRITERIA = {
  searchText: '',
  period: null,
  aircraftId: null,
  batteryId: null,
  excludesArchived: false,
}

/** The search text and filter chips, and the `FlightFilter` that they amount to. */
export function useHistoryCriteria() {
  const today = useSelector(selectToday)
  const [criteria, setCriteria] = useState(NO_CRITERIA)
  const { searchText, period, ...recordCriteria } = criteria
  const query = useDebouncedValue(searchText.trim(), SEARCH_DEBOUNCE_MS)
  const dateRange = typeof period === 'string' ? DATE_RANGE_PRESETS[period](today) : period
  const filter = pickBy({ ...recordCriteria, ...dateRange, query })

  return {
    criteria,
    filter,
    changeCriteria: (changes) => setCriteria((current) => ({ ...current, ...changes })),
    resetCriteria: () => setCriteria(NO_CRITERIA),
  }
}
