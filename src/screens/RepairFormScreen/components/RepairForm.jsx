import { useTranslation } from 'react-i18next'

import { formatCostEntry } from '../../../domain/cost'
import { repairFormSchema } from '../../../domain/maintenanceFormSchemas'
import { MAX_TEXT_LENGTH } from '../../../domain/schemas'
import { getToday } from '../../../domain/time'
import { useFormatters } from '../../../i18n'
import { useSaveRepairMutation } from '../../../store/maintenance'
import { useToast } from '../../../ui'
import AircraftField from '../../components/fleet/AircraftField'
import FormField from '../../components/forms/FormField'
import FormScreen from '../../components/forms/FormScreen'
import NotesField from '../../components/forms/NotesField'
import { useRecordId } from '../../components/forms/useRecordId'
import { useSchemaForm } from '../../components/forms/useSchemaForm'
import { useWrite } from '../../hooks/useWrite'

import DateAndCostFields from './DateAndCostFields'

export default function RepairForm({ repair }) {
  const { t } = useTranslation('maintenance')
  const { decimalSeparator } = useFormatters()
  const showToast = useToast()
  const runWrite = useWrite()
  const [saveRepair] = useSaveRepairMutation()
  const id = useRecordId(repair.id)
  const form = useSchemaForm(repairFormSchema, {
    aircraftId: repair.aircraftId,
    title: repair.title ?? '',
    date: repair.date ?? getToday(),
    costCents: formatCostEntry(repair.costCents ?? null, decimalSeparator),
    notes: repair.notes ?? '',
  })

  async function submitRepair(values) {
    const result = await runWrite(saveRepair, { ...values, id })
    if (result) showToast({ message: t('repair.saved') })
    return result
  }

  return (
    <FormScreen
      title={t(repair.id ? 'repair.editTitle' : 'repair.newTitle')}
      form={form}
      submitLabel={t('repair.save')}
      onSubmit={submitRepair}
    >
      {/* The repair of a task stays with that task's aircraft. */}
      {!repair.taskId && (
        <FormField name="aircraftId" component={AircraftField} retainedId={repair.aircraftId} />
      )}
      <FormField
        name="title"
        label={t('repair.title')}
        placeholder={t('repair.titlePlaceholder')}
        maxLength={MAX_TEXT_LENGTH.title}
        autoFocus={!repair.id}
      />
      <DateAndCostFields />
      <NotesField placeholder={t('repair.notesPlaceholder')} />
    </FormScreen>
  )
}
