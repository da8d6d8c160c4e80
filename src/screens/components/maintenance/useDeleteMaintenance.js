import { useTranslation } from 'react-i18next'

import { useDeleteMaintenanceRecordsMutation } from '../../../store/maintenance'
import { useConfirm, useToast } from '../../../ui'
import { useWrite } from '../../hooks/useWrite'
import { listNames } from '../listNames'

import { getRepairTitle } from './describeMaintenance'

const getId = (record) => record.id

function getTextKey(tasks, repairs) {
  if (repairs.length === 0) return 'tasks'
  return tasks.length === 0 ? 'repairs' : 'mixed'
}

/** Returns `confirmAndDelete({ tasks, repairs })`, which resolves whether they were deleted. */
export function useDeleteMaintenance() {
  const { t } = useTranslation('maintenance')
  const confirm = useConfirm()
  const showToast = useToast()
  const runWrite = useWrite()
  const [deleteRecords] = useDeleteMaintenanceRecordsMutation()

  return async function confirmAndDelete({ tasks = [], repairs = [] }) {
    const textKey = getTextKey(tasks, repairs)
    const titles = [
      ...tasks.map((task) => task.title),
      ...repairs.map((repair) => getRepairTitle(t, repair)),
    ]
    const isConfirmed = await confirm({
      title: t(`delete.title.${textKey}`, { count: titles.length }),
      message: t('delete.message', { names: listNames(t, titles) }),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    })
    if (!isConfirmed) return false

    const result = await runWrite(deleteRecords, {
      taskIds: tasks.map(getId),
      repairIds: repairs.map(getId),
    })
    if (result) showToast({ message: t(`delete.done.${textKey}`, { count: titles.length }) })
    return Boolean(result)
  }
}
