import { Children } from 'react'
import { View } from 'react-native'
import chunk from 'lodash/chunk'

import { SPACING, useSizeClass, useStyles } from '../../../styles'

/** Rows of equal-width cards. A wide window doubles `columnCount`. */
export default function CardGrid({ columnCount = 1, children }) {
  const styles = useStyles(createStyles)
  const { isWide } = useSizeClass()
  const rows = chunk(Children.toArray(children), isWide ? columnCount * 2 : columnCount)

  return rows.map((cards) => (
    <View key={cards[0].key} style={styles.row}>
      {cards.map((card) => (
        <View key={card.key} style={styles.cell}>
          {card}
        </View>
      ))}
    </View>
  ))
}

/** Makes a card as tall as the tallest of its row. */
export const GRID_CARD_STYLE = { flexGrow: 1 }

function createStyles() {
  return { row: { flexDirection: 'row', gap: SPACING.md }, cell: { flex: 1 } }
}
