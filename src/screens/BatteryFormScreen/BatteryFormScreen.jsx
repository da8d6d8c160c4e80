import { useTranslation } from 'react-i18next'

import { useGetBatteryQuery, useSaveBatteryMutation } from '../../store/fleet'
import { useToast } from '../../ui'
import BatteryForm from '../components/fleet/BatteryForm'
import { useRecordId } from '../components/forms/useRecordId'
import RecordScreen from '../components/RecordScreen'
import { useWrite } from '../hooks/useWrite'

/** Edits the battery with the param `id`, or adds one. */
export default function BatteryFormScreen({ route }) {
  const { t } = useTranslation('batteries')
  const showToast = useToast()
  const runWrite = useWrite()
  const [saveBattery] = useSaveBatteryMutation()
  const isNew = !route.params?.id
  const id = useRecordId(route.params?.id)
  const query = useGetBatteryQuery(id, { skip: isNew })

  async function submitBattery(values) {
    const result = await runWrite(saveBattery, { ...values, id })
    if (result) showToast({ message: t('saved') })
    return result
  }

  if (isNew) return <BatteryForm title={t('form.newTitle')} onSubmit={submitBattery} />
  return (
    <RecordScreen query={query}>
      {(battery) => (
        <BatteryForm title={t('form.editTitle')} battery={battery} onSubmit={submitBattery} />
      )}
    </RecordScreen>
  )
}
