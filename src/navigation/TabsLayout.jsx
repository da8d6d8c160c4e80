import { View } from 'react-native'

import { useSizeClass, useStyles } from '../styles'

import InsetsOverride from './InsetsOverride'
import TabBar from './TabBar'

/** The element tree is the same for the bottom bar and the rail, so rotation keeps all state. */
export default function TabsLayout({ state, navigation, children }) {
  const styles = useStyles(createStyles)
  const { isSplitView } = useSizeClass()

  return (
    <View style={styles.layout}>
      <View style={styles.content}>
        <InsetsOverride coveredEdge={isSplitView ? 'left' : 'bottom'}>{children}</InsetsOverride>
      </View>
      <TabBar state={state} navigation={navigation} />
    </View>
  )
}

function createStyles({ sizeClass }) {
  return {
    layout: { flex: 1, flexDirection: sizeClass.isSplitView ? 'row-reverse' : 'column' },
    content: { flex: 1 },
  }
}
