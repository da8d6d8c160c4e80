import { ScrollView, View } from 'react-native'

import { Portal } from 'react-native-paper'

import { SPACING, useStyles } from '../../styles'
import Button from '../controls/Button'
import Text from '../display/Text'

import DialogFrame from './DialogFrame'

/** Each of `actions` holds `Button` props. Without `onClose` the dialog cannot be dismissed. */
export default function Dialog({ isOpen, title, message, actions = [], onClose, children }) {
  const styles = useStyles(createStyles)
  if (!isOpen) return null
  return (
    <Portal>
      <DialogFrame label={title} onClose={onClose}>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <Text variant="title" role="heading" numberOfLines={3}>
            {title}
          </Text>
          {Boolean(message) && <Text color="onSurfaceVariant">{message}</Text>}
          {children}
        </ScrollView>
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map((action) => (
              <Button key={action.label} variant="text" style={styles.action} {...action} />
            ))}
          </View>
        )}
      </DialogFrame>
    </Portal>
  )
}

function createStyles() {
  return {
    content: { gap: SPACING.md, padding: SPACING.xl },
    actions: {
      flexDirection: 'row',
      flexWrap: 'wrap-reverse',
      gap: SPACING.sm,
      paddingHorizontal: SPACING.lg,
      // Not padding, which Yoga mirrors in a `wrap-reverse` container.
      marginBottom: SPACING.lg,
    },
    action: { flexGrow: 1, minWidth: '40%' },
  }
}
