import { useMemo, useState } from 'react'
import { View } from 'react-native'
import { useTranslation } from 'react-i18next'

import { DetailPaneContext, ListPaneContext } from '../screens/hooks/usePanes'
import { useSizeClass, useStyles } from '../styles'
import { EmptyState, Header, Screen } from '../ui'

import InsetsOverride from './InsetsOverride'
import { DETAIL_SCREENS } from './routes'
import { TAB_ICONS } from './tabIcons'

const LIST_PANE_WIDTH = 400

/** Shows a tab's list alone, or with the selected record beside it on a wide screen. */
export default function SplitView({ tabName, children }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const { isSplitView } = useSizeClass()
  const [selectedDetail, setDetail] = useState(null)
  // Undefined until the list has loaded, and null if it is empty.
  const [defaultDetail, setDefaultDetail] = useState(undefined)
  const [isListFullWidth, setIsListFullWidth] = useState(false)
  const hasDetailPane = isSplitView && !isListFullWidth
  const detail = selectedDetail ?? defaultDetail

  const listPane = useMemo(
    () => ({ hasDetailPane, detail, setDetail, setDefaultDetail, setIsListFullWidth }),
    [hasDetailPane, detail],
  )
  const detailPane = useMemo(() => ({ close: () => setDetail(null) }), [])
  const DetailScreen = DETAIL_SCREENS[detail?.screenName]

  return (
    <View style={styles.row}>
      <View style={hasDetailPane ? styles.listPane : styles.fill}>
        <InsetsOverride coveredEdge={hasDetailPane && 'right'}>
          <ListPaneContext value={listPane}>{children}</ListPaneContext>
        </InsetsOverride>
      </View>
      {hasDetailPane && (
        <InsetsOverride coveredEdge="left">
          {detail ? (
            <DetailPaneContext value={detailPane}>
              <DetailScreen key={detail.id} route={{ params: { id: detail.id } }} />
            </DetailPaneContext>
          ) : (
            <Screen>
              <Header />
              {detail === null && (
                <EmptyState icon={TAB_ICONS[tabName]} message={t(`detailPlaceholder.${tabName}`)} />
              )}
            </Screen>
          )}
        </InsetsOverride>
      )}
    </View>
  )
}

function createStyles({ colors }) {
  return {
    row: { flex: 1, flexDirection: 'row' },
    fill: { flex: 1 },
    listPane: { width: LIST_PANE_WIDTH, borderRightWidth: 1, borderColor: colors.outlineVariant },
  }
}
