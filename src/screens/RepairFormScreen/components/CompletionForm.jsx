import { useTranslation } from 'react-i18next'

import { getNextDue, getRecurrenceInterval } from '../../../domain/maintenance'
import { createCompletionFormSchema } from '../../../domain/maintenanceFormSchemas'
import { getToday } from '../../../domain/time'
import { useFormatters } from '../../../i18n'
import { useCompleteTaskMutation } from '../../../store/maintenance'
import { useToast } from '../../../ui'
import FormScreen from '../../components/forms/FormScreen'
import NotesField from '../../components/forms/NotesField'
import { useRecordId } from '../../components/forms/useRecordId'
import { useSchemaForm } from '../../components/forms/useSchemaForm'
import { useWrite } from '../../hooks/useWrite'

import DateAndCostFields from './DateAndCostFields'
import NextDueField from './NextDueField'
import TaskSummary from './TaskSummary'

export default function CompletionForm({ task }) {
  const { t } = useTranslation('maintenance')
  const { formatDate } = useFormatters()
  const showToast = useToast()
  const runWrite = useWrite()
  const [completeTask] = useCompleteTaskMutation()
  const repairId = useRecordId()
  const nextDue = getRecurrenceInterval(task) && getNextDue(task, task.flightCount)
  const form = useSchemaForm(createCompletionFormSchema(task), {
    date: getToday(),
    costCents: '',
    notes: '',
    dueDate: nextDue?.dueDate ?? null,
    remainingFlightCount: String(task.recurEveryFlights ?? ''),
  })

  function getSavedMessage({ nextTask }) {
    if (!nextTask) return t('complete.saved')
    return nextTask.trigger === 'date'
      ? t('complete.savedWithDate', { date: formatDate(nextTask.dueDate) })
      : t('complete.savedWithCount', { count: nextTask.dueFlightCount })
  }

  async function submitCompletion(values) {
    const repair = { ...values.repair, id: repairId }
    const result = await runWrite(completeTask, { ...values, taskId: task.id, repair })
    if (result) showToast({ message: getSavedMessage(result.data) })
    return result
  }

  return (
    <FormScreen
      title={t('complete.action')}
      form={form}
      submitLabel={t('complete.action')}
      onSubmit={submitCompletion}
    >
      <TaskSummary task={task} />
      <DateAndCostFields />
      {nextDue && <NextDueField task={task} />}
      <NotesField placeholder={t('repair.notesPlaceholder')} />
    </FormScreen>
  )
}
