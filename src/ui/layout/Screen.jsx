import { View } from 'react-native'

import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useStyles } from '../../styles'

export default function Screen({ color = 'background', children }) {
  const styles = useStyles(createStyles)
  const insets = useSafeAreaInsets()
  return (
    <View
      style={[styles.fill, styles[color], { paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      {/* Absolutely positioned children ignore padding, so they need an inset parent. */}
      <View style={styles.fill}>{children}</View>
    </View>
  )
}

function createStyles({ colors }) {
  return {
    fill: { flex: 1 },
    background: { backgroundColor: colors.background },
    header: { backgroundColor: colors.header },
  }
}
