import { useSafeAreaInsets } from 'react-native-safe-area-context'

/** Extends a bar's background over the side insets of `Screen`, and keeps its content inside. */
export function useFullBleedStyle() {
  const { left, right } = useSafeAreaInsets()
  return { marginLeft: -left, marginRight: -right, paddingLeft: left, paddingRight: right }
}
