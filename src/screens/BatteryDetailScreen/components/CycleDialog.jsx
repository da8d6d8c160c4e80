import { useTranslation } from 'react-i18next'

import { createCycleFormSchema } from '../../../domain/formSchemas'
import { useSaveBatteryMutation } from '../../../store/fleet'
import { useToast } from '../../../ui'
import FormDialog from '../../components/forms/FormDialog'
import { useWrite } from '../../hooks/useWrite'

export default function CycleDialog({ battery, onClose }) {
  const { t } = useTranslation('batteries')
  const showToast = useToast()
  const runWrite = useWrite()
  const [saveBattery] = useSaveBatteryMutation()

  async function submitCycles({ cycleOffset }) {
    const result = await runWrite(saveBattery, { id: battery.id, cycleOffset })
    if (result) showToast({ message: t('adjustCycles.saved') })
    return result
  }

  return (
    <FormDialog
      title={t('adjustCycles.title')}
      schema={createCycleFormSchema(battery.flightCount)}
      field={{
        name: 'cycleOffset',
        label: t('form.cycles'),
        hint: t('form.cyclesHint'),
        inputMode: 'numeric',
        selectTextOnFocus: true,
      }}
      defaultValue={String(battery.cycleCount)}
      onSubmit={submitCycles}
      onClose={onClose}
    />
  )
}
