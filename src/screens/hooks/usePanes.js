import { createContext, useCallback, useContext, useLayoutEffect } from 'react'
import { useNavigation } from '@react-navigation/native'

/** Provided by the split view. Both are null in a screen of the root stack. */
export const ListPaneContext = createContext(null)
export const DetailPaneContext = createContext(null)

/**
 * `openDetail(screenName, id)` fills the detail pane if there is one, and pushes a screen
 * otherwise. `openId` is the record in the detail pane.
 */
export function useListPane() {
  const navigation = useNavigation()
  const { hasDetailPane = false, detail, setDetail } = useContext(ListPaneContext) ?? {}

  const openDetail = useCallback(
    (screenName, id) => {
      if (hasDetailPane) setDetail({ screenName, id })
      else navigation.navigate(screenName, { id })
    },
    [hasDetailPane, setDetail, navigation],
  )

  return { openDetail, openId: hasDetailPane ? detail?.id : undefined }
}

/**
 * Fills the detail pane with the list's first record until the user opens one. `id` is undefined
 * for an empty list. `skip` keeps the previous record.
 */
export function useDefaultDetail(screenName, id, { skip }) {
  const { hasDetailPane, setDefaultDetail } = useContext(ListPaneContext)
  useLayoutEffect(() => {
    if (hasDetailPane && !skip) setDefaultDetail(id ? { screenName, id } : null)
  }, [hasDetailPane, skip, screenName, id, setDefaultDetail])
}

/** Removes the detail pane while `isFullWidth`, for a list that has nothing to select. */
export function useFullWidthList(isFullWidth) {
  const { setIsListFullWidth } = useContext(ListPaneContext)
  useLayoutEffect(() => setIsListFullWidth(isFullWidth), [isFullWidth, setIsListFullWidth])
}

/** `close` empties the detail pane, or else leaves the screen. */
export function useDetailPane() {
  const navigation = useNavigation()
  const pane = useContext(DetailPaneContext)
  return { isInPane: pane !== null, close: pane?.close ?? navigation.goBack }
}
