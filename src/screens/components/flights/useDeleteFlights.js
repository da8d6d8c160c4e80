import { useTranslation } from 'react-i18next'

import { useDeleteFlightsMutation } from '../../../store/flights'
import { useConfirm, useToast } from '../../../ui'
import { useWrite } from '../../hooks/useWrite'

/**
 * Returns `confirmAndDelete({ filter, count, summary })`, which resolves whether the flights were
 * deleted. `summary` names them in the confirmation.
 */
export function useDeleteFlights() {
  const { t } = useTranslation('flights')
  const confirm = useConfirm()
  const showToast = useToast()
  const runWrite = useWrite()
  const [deleteFlights] = useDeleteFlightsMutation()

  return async function confirmAndDelete({ filter, count, summary }) {
    const isConfirmed = await confirm({
      title: t('deleteDialog.title', { count }),
      message: [summary, t('deleteDialog.message', { count })].filter(Boolean).join('\n\n'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    })
    const isDeleted = isConfirmed && Boolean(await runWrite(deleteFlights, filter))
    if (isDeleted) showToast({ message: t('deleted', { count }) })
    return isDeleted
  }
}
