import { ScrollView, View } from 'react-native'

import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { SIZES, SPACING, useSizeClass, useStyles } from '../../styles'
import Button from '../controls/Button'
import { FAB_CLEARANCE } from '../controls/Fab'
import Text from '../display/Text'
import AirfieldPicture from '../pictures/AirfieldPicture'

/**
 * Shows the `picture` element, or else `icon` in a drawing. `action` and each of
 * `secondaryActions` hold `Button` props. Large text takes the space of the picture.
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
  const { isLargeText } = useSizeClass()
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + FAB_CLEARANCE }]}
    >
      {!isLargeText && (picture ?? <AirfieldPicture icon={icon} tone={tone} />)}
      <View style={styles.column}>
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
        <View style={styles.actions}>
          {action && <Button variant="accent" style={styles.action} {...action} />}
          {secondaryActions.map((secondaryAction) => (
            <Button
              key={secondaryAction.label}
              variant="text"
              style={styles.secondaryAction}
              {...secondaryAction}
            />
          ))}
        </View>
      </View>
    </ScrollView>
  )
}

function createStyles({ sizeClass: { isCompactWidth, isShort, isLargeText } }) {
  const spacing = isCompactWidth || isShort ? SPACING.lg : SPACING.xl
  return {
    content: {
      flexGrow: 1,
      flexDirection: isShort ? 'row' : 'column',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing,
      paddingHorizontal: spacing + SPACING.sm,
      paddingTop: spacing,
    },
    column: {
      flexShrink: isShort ? 1 : 0,
      gap: SPACING.sm,
      width: '100%',
      maxWidth: isLargeText ? SIZES.readableWidth : SIZES.dialogWidth,
    },
    actions: { flexDirection: 'row', flexWrap: 'wrap', marginTop: spacing - SPACING.sm },
    action: { width: '100%', marginBottom: SPACING.xs },
    secondaryAction: { flexGrow: 1, minHeight: SIZES.touchTarget },
    text: { textAlign: 'center' },
  }
}
