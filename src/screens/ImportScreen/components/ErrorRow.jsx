import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { QUESTION_CAUSES } from '../../../formats/import'
import { Dialog, SettingRow, Text } from '../../../ui'
import { truncateExcerpt } from '../truncateExcerpt'
import { useImportMessages } from '../useImportMessages'

const COLUMN_CAUSES = ['missingDateColumn', 'missingDurationColumn']

/** An `ImportError`. It is pressable if the pilot can correct it here or read more of it. */
export default function ErrorRow({ error, onEditColumns, onOpenQuestion }) {
  const { t } = useTranslation('import')
  const { describeCause, describeLocation } = useImportMessages()
  const [isTextOpen, setIsTextOpen] = useState(false)
  const closeText = () => setIsTextOpen(false)
  const isQuestion = QUESTION_CAUSES.includes(error.cause)
  const title = isQuestion ? error.file : describeLocation(error)
  const excerpt = !isQuestion && error.value && t('excerpt', { text: truncateExcerpt(error.value) })

  function getPressHandler() {
    if (isQuestion) return onOpenQuestion
    if (COLUMN_CAUSES.includes(error.cause)) return onEditColumns
    return error.cause === 'textTooLong' ? () => setIsTextOpen(true) : undefined
  }

  return (
    <>
      <SettingRow
        title={title}
        description={[excerpt, describeCause(error)].filter(Boolean).join('\n')}
        onPress={getPressHandler()}
      />
      <Dialog
        isOpen={isTextOpen}
        title={title}
        actions={[{ label: t('common:close'), onPress: closeText }]}
        onClose={closeText}
      >
        <Text selectable>{error.value}</Text>
      </Dialog>
    </>
  )
}
