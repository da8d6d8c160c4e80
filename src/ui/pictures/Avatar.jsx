import { View } from 'react-native'

import { SIZES, useStyles, useTheme } from '../../styles'
import Icon from '../display/Icon'
import Text from '../display/Text'
import { getToneColors } from '../display/tones'

/** A decorative tile that holds a short `label`, an `icon` or `children`. */
export default function Avatar({ label, icon, tone = 'neutral', size = SIZES.avatar, children }) {
  const styles = useStyles(createStyles)
  const { colors } = useTheme()
  const { backgroundColor, contentColor } = getToneColors(tone)
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: size * 0.28,
    backgroundColor: colors[backgroundColor],
  }
  const labelStyle = { fontSize: Math.round(size * 0.36), lineHeight: size / 2 }
  return (
    <View aria-hidden style={[styles.tile, tileStyle]}>
      {icon && <Icon name={icon} size={Math.round(size * 0.55)} color={contentColor} />}
      {Boolean(label) && (
        <Text variant="bodyStrong" color={contentColor} allowFontScaling={false} style={labelStyle}>
          {label}
        </Text>
      )}
      {children}
    </View>
  )
}

function createStyles() {
  return { tile: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' } }
}
