import { useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'

import { EmptyState } from '../../../ui'

/** An `EmptyState` that announces its title, since it appears without a change of screen. */
export default function RestoreResult({ title, ...emptyStateProps }) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title)
  }, [title])

  return <EmptyState title={title} {...emptyStateProps} />
}
