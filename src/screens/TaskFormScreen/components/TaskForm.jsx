import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { canKeepDueFlightCount, createTaskFormSchema } from '../../../domain/maintenanceFormSchemas'
import { MAX_TEXT_LENGTH, TASK_TRIGGERS } from '../../../domain/schemas'
import { useSaveTaskMutation } from '../../../store/maintenance'
import { useToast } from '../../../ui'
import AircraftField from '../../components/fleet/AircraftField'
import ChoiceField from '../../components/forms/ChoiceField'
import FormField from '../../components/forms/FormField'
import FormScreen from '../../components/forms/FormScreen'
import { useRecordId } from '../../components/forms/useRecordId'
import { useSchemaForm } from '../../components/forms/useSchemaForm'
import DueDateField from '../../components/maintenance/DueDateField'
import RemainingFlightsField from '../../components/maintenance/RemainingFlightsField'
import { useWrite } from '../../hooks/useWrite'
import { toFormValues } from '../taskFormValues'

import RecurrenceFields from './RecurrenceFields'

export default function TaskForm({ task }) {
  const { t } = useTranslation('maintenance')
  const showToast = useToast()
  const runWrite = useWrite()
  const [saveTask] = useSaveTaskMutation()
  const id = useRecordId(task.id)
  const form = useSchemaForm(createTaskFormSchema(task), toFormValues(task))
  const [aircraftId, trigger] = useWatch({ control: form.control, name: ['aircraftId', 'trigger'] })

  async function submitTask(values) {
    const result = await runWrite(saveTask, { ...values, id })
    if (result) showToast({ message: t('task.saved') })
    return result
  }

  return (
    <FormScreen
      title={t(task.id ? 'task.editTitle' : 'task.newTitle')}
      form={form}
      submitLabel={t('task.save')}
      onSubmit={submitTask}
    >
      <FormField name="aircraftId" component={AircraftField} retainedId={task.aircraftId} />
      <FormField
        name="title"
        label={t('task.title')}
        placeholder={t('task.titlePlaceholder')}
        maxLength={MAX_TEXT_LENGTH.title}
        autoFocus={!task.id}
      />
      <FormField
        name="trigger"
        component={ChoiceField}
        label={t('task.trigger')}
        options={TASK_TRIGGERS.map((value) => ({ value, label: t(`task.triggers.${value}`) }))}
      />
      {trigger === 'date' && (
        <FormField name="dueDate" component={DueDateField} label={t('task.dueDate')} />
      )}
      {trigger === 'flights' && (
        <FormField
          name="remainingFlightCount"
          component={RemainingFlightsField}
          label={t('task.dueIn')}
          aircraftId={aircraftId}
          keptDueFlightCount={canKeepDueFlightCount(task, aircraftId) ? task.dueFlightCount : null}
        />
      )}
      <RecurrenceFields />
    </FormScreen>
  )
}
