import { View } from 'react-native'

import { SPACING, useSizeClass, useStyles } from '../../styles'
import CountPill from '../display/CountPill'
import Icon from '../display/Icon'
import Text from '../display/Text'

import RowContainer from './RowContainer'
import RowText from './RowText'

/** `value` and `badge` are text. `trailing` is a decorative element that replaces the chevron. */
export default function SettingRow({
  icon,
  title,
  description,
  value,
  badge,
  trailing,
  onPress,
  ...rowProps
}) {
  const styles = useStyles(createStyles)
  const { isCompactWidth: isStacked, isLargeText } = useSizeClass()
  const statusText = [value, badge].filter(Boolean).join(', ')
  const status = statusText !== '' && (
    <View style={isStacked ? styles.stackedStatus : styles.inlineStatus}>
      {Boolean(value) && (
        <Text variant="bodySmall" color="onSurfaceVariant">
          {value}
        </Text>
      )}
      {Boolean(badge) && <CountPill tone="warning" label={badge} />}
    </View>
  )

  return (
    <RowContainer
      label={onPress ? title : undefined}
      aria-valuetext={statusText || undefined}
      accessibilityHint={description}
      onPress={onPress}
      {...rowProps}
    >
      {icon && !isLargeText && <Icon name={icon} color="primary" />}
      <RowText title={title} description={description}>
        {isStacked && status}
      </RowText>
      {!isStacked && status}
      {trailing ?? (onPress && <Icon name="chevron-right" style={styles.chevron} />)}
    </RowContainer>
  )
}

function createStyles() {
  return {
    inlineStatus: { alignItems: 'flex-end', gap: SPACING.xs, maxWidth: '40%' },
    stackedStatus: { alignItems: 'flex-start', gap: SPACING.xs, marginTop: 2 },
    chevron: { marginLeft: -SPACING.sm, marginRight: -SPACING.xs },
  }
}
