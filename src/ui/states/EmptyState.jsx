import { ScrollView, View } from 'react-native'

import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { SPACING, useStyles } from '../../styles'
import Button from '../controls/Button'
import { FAB_CLEARANCE } from '../controls/Fab'
import Text from '../display/Text'
import AirfieldPicture from '../pictures/AirfieldPicture'

/**
 * Shows the `picture` element, or else `icon` in a drawing. `action` and each of
 * `secondaryActions` hold `Button` props.
 */
export default function EmptyState({
  picture,
  icon = 'airplane',
  tone,
  title,
  message,
  action,
  secondaryActions = [],
}) {
  const styles = useStyles(createStyles)
  const insets = useSafeAreaInsets()
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + FAB_CLEARANCE }]}
    >
      {picture ?? <AirfieldPicture icon={icon} tone={tone} />}
      <View style={styles.group}>
        {Boolean(title) && (
          <Text variant="headline" role="heading" style={styles.text}>
            {title}
          </Text>
        )}
        {Boolean(message) && (
          <Text color="onSurfaceVariant" style={styles.text}>
            {message}
          </Text>
        )}
      </View>
      <View style={styles.group}>
        {action && <Button variant="accent" {...action} />}
        {secondaryActions.map((secondaryAction) => (
          <Button key={secondaryAction.label} variant="text" {...secondaryAction} />
        ))}
      </View>
    </ScrollView>
  )
}

function createStyles({ sizeClass: { isNarrow, isShort } }) {
  const spacing = isNarrow || isShort ? SPACING.lg : SPACING.xl
  return {
    content: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing,
      paddingHorizontal: spacing + SPACING.sm,
      paddingTop: spacing,
    },
    group: { gap: SPACING.sm, width: '100%', maxWidth: 400 },
    text: { textAlign: 'center' },
  }
}
