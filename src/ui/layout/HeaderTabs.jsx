import { View } from 'react-native'

import { MAX_FIXED_FONT_SCALE, SIZES, SPACING, useStyles } from '../../styles'
import Touchable from '../controls/Touchable'
import Text from '../display/Text'

export default function HeaderTabs({ tabs, selectedKey, onSelect }) {
  const styles = useStyles(createStyles)
  return (
    <View role="tablist" style={styles.row}>
      {tabs.map(({ key, label }) => {
        const isSelected = key === selectedKey
        return (
          <Touchable
            key={key}
            role="tab"
            label={label}
            aria-selected={isSelected}
            contentColor="onHeader"
            onPress={() => onSelect(key)}
            style={styles.tab}
          >
            <Text
              variant="label"
              color={isSelected ? 'onHeader' : 'onHeaderVariant'}
              maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
              style={styles.label}
            >
              {label}
            </Text>
            {isSelected && <View style={styles.indicator} />}
          </Touchable>
        )
      })}
    </View>
  )
}

function createStyles({ colors }) {
  return {
    row: { flexDirection: 'row' },
    tab: { flex: 1, justifyContent: 'center', minHeight: SIZES.touchTarget, padding: SPACING.sm },
    label: { textAlign: 'center' },
    indicator: {
      position: 'absolute',
      left: 0,
      right: 0,
      bottom: 0,
      height: 3,
      backgroundColor: colors.accent,
    },
  }
}
