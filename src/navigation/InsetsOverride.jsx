import { useMemo } from 'react'
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context'

/** Zeroes the safe area inset of `coveredEdge`, which a neighbouring bar or pane already covers. */
export default function InsetsOverride({ coveredEdge, children }) {
  const insets = useSafeAreaInsets()
  const remainingInsets = useMemo(
    () => (coveredEdge ? { ...insets, [coveredEdge]: 0 } : insets),
    [insets, coveredEdge],
  )
  return <SafeAreaInsetsContext value={remainingInsets}>{children}</SafeAreaInsetsContext>
}
