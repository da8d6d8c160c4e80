import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useSelector } from 'react-redux'

import { useSkipWhenUnfocused } from '../screens/hooks/useSkipWhenUnfocused'
import { useCountDueTasksQuery } from '../store/maintenance'
import { selectToday } from '../store/session'
import { SPACING, useSizeClass, useStyles } from '../styles'

import TabButton from './TabButton'

export default function TabBar({ state, navigation }) {
  const styles = useStyles(createStyles)
  const insets = useSafeAreaInsets()
  const { isSplitView } = useSizeClass()
  const today = useSelector(selectToday)
  const { data: dueTaskCount = 0 } = useCountDueTasksQuery(today, useSkipWhenUnfocused())

  const barStyle = isSplitView
    ? [styles.rail, { paddingLeft: insets.left }]
    : [
        styles.bottomBar,
        { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right },
      ]

  return (
    // The status bar has light content, so the header colour continues above the rail.
    <View style={isSplitView && [styles.statusBarBackground, { paddingTop: insets.top }]}>
      <View role="tablist" style={barStyle}>
        {state.routes.map(({ name }, index) => (
          <TabButton
            key={name}
            name={name}
            isSelected={index === state.index}
            dueCount={name === 'Maintenance' ? dueTaskCount : 0}
            onPress={() => navigation.navigate(name)}
          />
        ))}
      </View>
    </View>
  )
}

function createStyles({ colors }) {
  const bar = { backgroundColor: colors.surface, borderColor: colors.outlineVariant }
  return {
    statusBarBackground: { backgroundColor: colors.header },
    bottomBar: { ...bar, flexDirection: 'row', borderTopWidth: 1 },
    rail: { ...bar, flex: 1, paddingTop: SPACING.sm, gap: SPACING.sm, borderRightWidth: 1 },
  }
}
