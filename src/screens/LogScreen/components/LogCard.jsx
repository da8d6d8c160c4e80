import { SPACING, useStyles } from '../../../styles'
import { Card } from '../../../ui'

/** The card above the recent flights. */
export default function LogCard(cardProps) {
  const styles = useStyles(createStyles)
  return <Card style={styles.card} {...cardProps} />
}

function createStyles() {
  return { card: { margin: SPACING.lg, marginBottom: 0, gap: SPACING.sm } }
}
