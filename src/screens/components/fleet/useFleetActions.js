import { useTranslation } from 'react-i18next'

import { useFormatters } from '../../../i18n'
import {
  useDeleteFleetRecordsMutation,
  useLazyPreviewFleetDeletionQuery,
  useSetFleetArchivedMutation,
} from '../../../store/fleet'
import { useConfirm, useToast } from '../../../ui'
import { useWrite } from '../../hooks/useWrite'
import { listNames } from '../listNames'

import { FLEET_KINDS } from './fleetKinds'

const getId = (record) => record.id

/** Archives and deletes aircraft or batteries, with the confirmations and toasts. */
export function useFleetActions(kind) {
  const { t } = useTranslation(kind)
  const { formatDate } = useFormatters()
  const confirm = useConfirm()
  const showToast = useToast()
  const runWrite = useWrite()
  const [setFleetArchived] = useSetFleetArchivedMutation()
  const [deleteFleetRecords] = useDeleteFleetRecordsMutation()
  const [previewDeletion] = useLazyPreviewFleetDeletionQuery()

  function getTextValues(records) {
    return { count: records.length, names: listNames(t, records.map(FLEET_KINDS[kind].getName)) }
  }

  /** Resolves whether the records changed. */
  async function setArchived(records, archived) {
    const result = await runWrite(setFleetArchived, { kind, ids: records.map(getId), archived })
    if (result)
      showToast({ message: t(archived ? 'archived' : 'unarchived', getTextValues(records)) })
    return Boolean(result)
  }

  async function offerArchive(records) {
    const canArchive = records.some((record) => !record.archived)
    const textValues = getTextValues(records)
    if (!canArchive) {
      showToast({ message: t('hasFlights.staysArchived', textValues) })
      return false
    }
    const isConfirmed = await confirm({
      title: t('fleet:archiveInstead'),
      message: t('hasFlights.message', textValues),
      confirmLabel: t('fleet:archive'),
    })
    return isConfirmed && setArchived(records, true)
  }

  function describeDependents(key, dependents) {
    if (dependents.length === 0) return null
    // Only a repair can lack a title.
    const titles = dependents.map(({ title, date }) => title || formatDate(date))
    return t(key, { count: dependents.length, names: listNames(t, titles) })
  }

  /** Resolves `deleted`, `archived` if the user chose that instead, or null if nothing changed. */
  async function deleteRecords(records) {
    const preview = await runWrite(previewDeletion, { kind, ids: records.map(getId) })
    if (!preview) return null
    const { deletableIds, tasks, repairs } = preview.data
    const deletable = records.filter((record) => deletableIds.includes(record.id))
    const retained = records.filter((record) => !deletableIds.includes(record.id))
    if (deletable.length === 0) return (await offerArchive(retained)) ? 'archived' : null

    const paragraphs = [
      t('deleteDialog.message', getTextValues(deletable)),
      describeDependents('fleet:alsoDeletesTasks', tasks),
      describeDependents('fleet:alsoDeletesRepairs', repairs),
      retained.length > 0 && t('hasFlights.retained', getTextValues(retained)),
    ]
    const isConfirmed = await confirm({
      title: t('deleteDialog.title', getTextValues(deletable)),
      message: paragraphs.filter(Boolean).join('\n\n'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    })
    if (!isConfirmed || !(await runWrite(deleteFleetRecords, { kind, ids: deletableIds })))
      return null
    showToast({ message: t('deleted', getTextValues(deletable)) })
    return 'deleted'
  }

  return { setArchived, deleteRecords }
}
