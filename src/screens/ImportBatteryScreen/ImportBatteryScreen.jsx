import { CommonActions } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import BatteryForm from '../components/fleet/BatteryForm'

/** Drafts the battery for an imported label. It writes nothing: the import saves the draft. */
export default function ImportBatteryScreen({ navigation, route }) {
  const { t } = useTranslation('batteries')
  const { battery, labelKey, importRouteKey } = route.params

  function submitDraft(values) {
    const action = CommonActions.setParams({ batteryDraft: { labelKey, values } })
    navigation.dispatch({ ...action, source: importRouteKey })
    return true
  }

  return <BatteryForm title={t('form.newTitle')} battery={battery} onSubmit={submitDraft} />
}
