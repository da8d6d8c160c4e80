import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { getPostponedDue } from '../../../domain/maintenance'
import { postponeFormSchema } from '../../../domain/maintenanceFormSchemas'
import { TASK_TRIGGERS } from '../../../domain/schemas'
import { useRescheduleTasksMutation } from '../../../store/maintenance'
import { selectToday } from '../../../store/session'
import { Dialog, useToast } from '../../../ui'
import { useWrite } from '../../hooks/useWrite'
import FormField from '../forms/FormField'
import { useSchemaForm } from '../forms/useSchemaForm'

const FIELD_NAMES = { date: 'dayCount', flights: 'flightCount' }
const DEFAULT_VALUES = { dayCount: '7', flightCount: '5' }

/** Open while it is mounted. It has one field for each trigger among `tasks`. */
export default function PostponeDialog({ tasks, onPostponed, onClose }) {
  const { t } = useTranslation('maintenance')
  const today = useSelector(selectToday)
  const showToast = useToast()
  const runWrite = useWrite()
  const [rescheduleTasks] = useRescheduleTasksMutation()
  const form = useSchemaForm(postponeFormSchema, DEFAULT_VALUES)
  const triggers = TASK_TRIGGERS.filter((trigger) => tasks.some((task) => task.trigger === trigger))

  const submitForm = form.handleSubmit(async (delay) => {
    const changes = tasks.map((task) => ({
      id: task.id,
      ...getPostponedDue(task, { today, flightCount: task.flightCount }, delay),
    }))
    if (!(await runWrite(rescheduleTasks, changes))) return
    showToast({ message: t('postpone.saved', { count: tasks.length }) })
    onClose()
    onPostponed?.()
  })

  return (
    <Dialog
      isOpen
      title={t('postpone.title', { count: tasks.length })}
      message={tasks.some((task) => task.remainingCount < 0) && t('postpone.overdueNote')}
      onClose={onClose}
      actions={[
        { label: t('ui:cancel'), onPress: onClose },
        { label: t('common:save'), variant: 'primary', onPress: () => submitForm() },
      ]}
    >
      {triggers.map((trigger) => (
        <FormField
          key={trigger}
          control={form.control}
          name={FIELD_NAMES[trigger]}
          label={t(`postpone.${trigger}`)}
          inputMode="numeric"
          selectTextOnFocus
        />
      ))}
    </Dialog>
  )
}
