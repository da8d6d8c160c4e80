import { isValidElement } from 'react'
import { View } from 'react-native'

import { useStyles } from '../../styles'
import Icon from '../display/Icon'
import Text from '../display/Text'

import RowContainer from './RowContainer'

/** One attribute of a record. `value` takes wrapping text or an element. */
export default function DetailRow({ icon, label, value, spokenValue, onPress }) {
  const styles = useStyles(createStyles)
  return (
    <RowContainer label={spokenValue && `${label}, ${spokenValue}`} onPress={onPress}>
      {icon && <Icon name={icon} color="primary" />}
      <View style={styles.column}>
        <Text variant="bodySmall" color="onSurfaceVariant">
          {label}
        </Text>
        {isValidElement(value) ? value : <Text selectable={!onPress}>{value}</Text>}
      </View>
      {onPress && <Icon name="chevron-right" />}
    </RowContainer>
  )
}

function createStyles() {
  return { column: { flex: 1 } }
}
