import { View } from 'react-native'

import { SPACING, useStyles } from '../../styles'
import Icon from '../display/Icon'
import Text from '../display/Text'

import { useInvalidFieldRef } from './useScrollToError'

/** `error` replaces `hint`. `detail` is text opposite the label. `footer` follows the error. */
export default function Field({ label, detail, error, hint, footer, style, children }) {
  const styles = useStyles(createStyles)
  const fieldRef = useInvalidFieldRef(error)
  const labelColor = error ? 'error' : 'onSurfaceVariant'
  return (
    <View ref={fieldRef} collapsable={false} style={[styles.field, style]}>
      {Boolean(label) && (
        <View style={styles.row}>
          <Text variant="label" color={labelColor} style={styles.text}>
            {label}
          </Text>
          {Boolean(detail) && (
            <Text variant="bodySmall" color={labelColor}>
              {detail}
            </Text>
          )}
        </View>
      )}
      {children}
      {Boolean(error) && (
        <View style={styles.row}>
          <Icon name="alert-circle" size={16} color="error" style={styles.errorIcon} />
          <Text variant="bodySmall" color="error" aria-live="polite" style={styles.text}>
            {error}
          </Text>
        </View>
      )}
      {!error && Boolean(hint) && (
        <Text variant="bodySmall" color="onSurfaceVariant">
          {hint}
        </Text>
      )}
      {footer}
    </View>
  )
}

function createStyles() {
  return {
    field: { gap: SPACING.xs },
    row: { flexDirection: 'row', gap: SPACING.xs },
    text: { flex: 1 },
    errorIcon: { marginTop: 2 },
  }
}
