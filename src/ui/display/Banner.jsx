import { View } from 'react-native'

import { RADIUS, SPACING, useStyles, useTheme } from '../../styles'
import Button from '../controls/Button'

import Icon from './Icon'
import Text from './Text'

const TONES = {
  info: { color: 'primary', icon: 'information-outline' },
  warning: { color: 'warning', icon: 'alert-outline' },
  error: { color: 'error', icon: 'alert-circle-outline' },
}

/** `action` holds `Button` props. */
export default function Banner({ tone = 'info', icon = TONES[tone].icon, message, action, style }) {
  const styles = useStyles(createStyles)
  const { colors } = useTheme()
  const { color } = TONES[tone]
  return (
    <View style={[styles.banner, { backgroundColor: colors[`${color}Container`] }, style]}>
      <View style={styles.content}>
        <Icon name={icon} size={20} color={color} />
        <Text variant="bodySmall" aria-live="polite" style={styles.message}>
          {message}
        </Text>
      </View>
      {action && <Button variant="text" size="small" style={styles.action} {...action} />}
    </View>
  )
}

function createStyles() {
  return {
    banner: { borderRadius: RADIUS.control },
    content: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.md },
    message: { flex: 1 },
    action: { alignSelf: 'flex-end', marginTop: -SPACING.md },
  }
}
