import { isValidElement } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { SIZES, SPACING, useSizeClass, useStyles } from '../../styles'
import Text from '../display/Text'

import RowContainer from './RowContainer'

function renderSlot(content, variant, color, numberOfLines = 1) {
  if (isValidElement(content)) return content
  if (!content && content !== 0) return null
  return (
    <Text variant={variant} color={color} numberOfLines={numberOfLines}>
      {content}
    </Text>
  )
}

/**
 * The dense two-line row. `title`, `subtitle`, `value` and `caption` take text or an element.
 * `trailing` is a 48 dp control. `isSelected` denotes multi-selection, and `isHighlighted` the row
 * that is open in the detail pane. `label` replaces the row's text for screen readers.
 */
export default function ListRow({
  leading,
  title,
  subtitle,
  value,
  caption,
  trailing,
  footer,
  isSelected = false,
  isHighlighted = false,
  onPress,
  onLongPress,
  label,
}) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation('ui')
  const { isLargeText } = useSizeClass()
  const valueElement = renderSlot(value, 'figure', 'onSurface')
  const captionElement = renderSlot(caption, 'bodySmall', 'onSurfaceVariant')
  const longPressProps = onLongPress && {
    onLongPress,
    accessibilityActions: [{ name: 'longpress', label: t('select') }],
    onAccessibilityAction: onLongPress,
  }

  return (
    <View>
      <RowContainer
        label={label}
        aria-selected={isSelected || isHighlighted}
        onPress={onPress}
        style={[
          styles.row,
          (isSelected || isHighlighted) && styles.selected,
          trailing && styles.rowWithTrailing,
        ]}
        {...longPressProps}
      >
        {leading}
        <View style={styles.body}>
          <View style={styles.columns}>
            <View style={styles.textColumn}>
              {renderSlot(title, 'bodyStrong', 'onSurface', isLargeText ? 3 : 2)}
              {renderSlot(subtitle, 'bodySmall', 'onSurfaceVariant', isLargeText ? 3 : 1)}
            </View>
            {(valueElement || captionElement) && (
              <View style={styles.valueColumn}>
                {valueElement}
                {captionElement}
              </View>
            )}
          </View>
          {footer}
        </View>
      </RowContainer>
      {/* A sibling of the row: screen readers cannot focus a control inside another control. */}
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  )
}

function createStyles({ colors, sizeClass: { isLargeText } }) {
  return {
    row: { gap: SPACING.md, minHeight: SIZES.row, paddingVertical: 10 },
    rowWithTrailing: { paddingRight: SPACING.md + SIZES.touchTarget + SPACING.lg },
    selected: { backgroundColor: colors.primaryContainer },
    body: { flex: 1, gap: SPACING.xs },
    columns: isLargeText ? {} : { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
    textColumn: isLargeText ? {} : { flex: 1 },
    valueColumn: isLargeText
      ? { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md }
      : { alignItems: 'flex-end', maxWidth: '55%' },
    trailing: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      right: SPACING.lg,
      justifyContent: 'center',
      pointerEvents: 'box-none',
    },
  }
}
