import { useState } from 'react'
import { FlashList } from '@shopify/flash-list'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { SPACING } from '../../styles'
import { FAB_CLEARANCE } from '../../ui'

// FlashList's default on phones. Stating it makes the preview render the same number of rows.
const DRAW_DISTANCE = 250

const getItemId = (item) => item.id

/**
 * A `FlashList` of items that have an `id`. `keepsVisibleRows` holds the rows on screen in position
 * when items are added or removed above them. It would hide a new first row, so it is opt-in.
 */
export default function RecordList({ hasFab = false, keepsVisibleRows = false, ...listProps }) {
  const insets = useSafeAreaInsets()
  // iOS keeps a stale anchor when the option is turned off and on again, so it stays on.
  const [isAnchored, setIsAnchored] = useState(keepsVisibleRows)
  if (keepsVisibleRows && !isAnchored) setIsAnchored(true)

  return (
    <FlashList
      keyExtractor={getItemId}
      drawDistance={DRAW_DISTANCE}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: !isAnchored, autoscrollToTopThreshold: 0 }}
      contentContainerStyle={{
        paddingBottom: insets.bottom + (hasFab ? FAB_CLEARANCE : SPACING.lg),
      }}
      {...listProps}
    />
  )
}
