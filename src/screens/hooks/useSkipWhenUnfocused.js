import { useIsFocused } from '@react-navigation/native'

/**
 * Options for a query hook. A screen that is out of focus unsubscribes, keeps showing its last
 * result, and refetches when it regains focus if a write has invalidated that result.
 */
export function useSkipWhenUnfocused() {
  return { skip: !useIsFocused() }
}
