import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { useDetailPane } from './usePanes'

/** The `leading` prop of a `Header`. A screen in the detail pane has no back button. */
export function useBackAction() {
  const navigation = useNavigation()
  const { t } = useTranslation()
  const { isInPane } = useDetailPane()
  if (isInPane) return undefined
  return { icon: 'arrow-left', label: t('back'), onPress: () => navigation.goBack() }
}
