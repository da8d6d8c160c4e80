import { useTranslation } from 'react-i18next'

import { formatDurationEntry } from '../../../domain/duration'
import { targetFormSchema } from '../../../domain/formSchemas'
import { useSaveAircraftMutation } from '../../../store/fleet'
import { DurationField } from '../../../ui'
import FormDialog from '../../components/forms/FormDialog'
import { useWrite } from '../../hooks/useWrite'

/** Edits the target time of the timer's aircraft. */
export default function TargetDialog({ timer, onClose }) {
  const { t } = useTranslation('timer')
  const runWrite = useWrite()
  const [saveAircraft] = useSaveAircraftMutation()

  return (
    <FormDialog
      title={timer.aircraftName}
      schema={targetFormSchema}
      field={{
        name: 'targetDurationSec',
        component: DurationField,
        label: t('target.label'),
        hint: t('target.hint'),
      }}
      defaultValue={formatDurationEntry(timer.targetDurationSec)}
      onSubmit={(values) => runWrite(saveAircraft, { ...values, id: timer.aircraftId })}
      onClose={onClose}
    />
  )
}
