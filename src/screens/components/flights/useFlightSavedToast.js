import { useTranslation } from 'react-i18next'

import { useToast } from '../../../ui'

/** Returns `showSavedToast(dueTasks, action)`, which names the tasks that the flight made due. */
export function useFlightSavedToast() {
  const { t } = useTranslation('flights')
  const showToast = useToast()

  function getMessage(dueTasks) {
    if (dueTasks.length === 0) return t('saved')
    if (dueTasks.length === 1) return t('savedWithDueTask', { title: dueTasks[0].title })
    return t('savedWithDueTasks', { taskCount: dueTasks.length })
  }

  return (dueTasks, action) => showToast({ message: getMessage(dueTasks), action })
}
