import { SPACING, useStyles } from '../../styles'
import { Text } from '../../ui'

/** Secondary text between full-width rows, such as the sentence of an empty section. */
export default function SectionNote({ children }) {
  const styles = useStyles(createStyles)
  return (
    <Text variant="bodySmall" color="onSurfaceVariant" style={styles.note}>
      {children}
    </Text>
  )
}

function createStyles() {
  return { note: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm } }
}
