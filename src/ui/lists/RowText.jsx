import { View } from 'react-native'

import { useStyles } from '../../styles'
import Text from '../display/Text'

/** A wrapping title and description that fill the free width of a row. */
export default function RowText({ title, description, color, children }) {
  const styles = useStyles(createStyles)
  return (
    <View style={styles.column}>
      <Text variant="bodyStrong" color={color}>
        {title}
      </Text>
      {Boolean(description) && (
        <Text variant="bodySmall" color="onSurfaceVariant">
          {description}
        </Text>
      )}
      {children}
    </View>
  )
}

function createStyles() {
  return { column: { flex: 1 } }
}
