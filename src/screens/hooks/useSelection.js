import { useCallback, useMemo, useState } from 'react'
import { useIsFocused } from '@react-navigation/native'
import xor from 'lodash/xor'

import { useBackHandler } from '../../ui'

const INACTIVE = { isActive: false, isInverted: false, ids: [] }

/**
 * Multi-selection in a list. After `selectAll`, `isInverted` is true and `ids` holds the exceptions,
 * so the selection also covers rows that are not loaded. Android's back button clears it.
 */
export function useSelection() {
  const [state, setState] = useState(INACTIVE)
  const isFocused = useIsFocused()
  const clear = useCallback(() => setState(INACTIVE), [])
  useBackHandler(state.isActive && isFocused, clear)

  const toggle = useCallback(
    (id) => setState((current) => ({ ...current, isActive: true, ids: xor(current.ids, [id]) })),
    [],
  )

  return useMemo(
    () => ({
      ...state,
      clear,
      toggle,
      start: () => setState({ ...INACTIVE, isActive: true }),
      selectAll: () => setState({ isActive: true, isInverted: true, ids: [] }),
      isSelected: (id) => state.ids.includes(id) !== state.isInverted,
    }),
    [state, clear, toggle],
  )
}
