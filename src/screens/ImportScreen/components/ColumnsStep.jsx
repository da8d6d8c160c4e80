import { useState } from 'react'
import isEqual from 'lodash/isEqual'
import { useTranslation } from 'react-i18next'

import { assignField, IMPORT_FIELDS } from '../../../formats/import'
import {
  Button,
  Footer,
  Header,
  OptionSheet,
  ScrollBody,
  SettingRow,
  useBackHandler,
  useConfirm,
} from '../../../ui'
import { joinDetails } from '../../../utils/text'
import SectionNote from '../../components/SectionNote'
import { truncateExcerpt } from '../truncateExcerpt'

/** Edits the field of each column of `file`, a `FileSummary`. */
export default function ColumnsStep({ file, onSubmit, onClose }) {
  const { t } = useTranslation('import')
  const confirm = useConfirm()
  const [columns, setColumns] = useState(file.columns)
  const [picker, setPicker] = useState({ isOpen: false, index: 0 })
  const getFieldLabel = (field) => t(field ? `fields.${field}` : 'columns.ignored')
  const getTitle = (index) =>
    truncateExcerpt(columns[index].header) || t('columns.untitled', { number: index + 1 })

  async function requestClose() {
    const isConfirmed =
      isEqual(columns, file.columns) ||
      (await confirm({
        title: t('common:discardChanges.title'),
        confirmLabel: t('common:discard'),
        cancelLabel: t('common:discardChanges.cancel'),
        isDestructive: true,
      }))
    if (isConfirmed) onClose()
  }
  useBackHandler(true, requestClose)

  return (
    <>
      <Header
        title={t('options.fields')}
        leading={{ icon: 'close', label: t('common:close'), onPress: requestClose }}
      />
      <ScrollBody isPadded={false}>
        <SectionNote>{`${file.name}\n${t('columns.hint')}`}</SectionNote>
        {columns.map(({ field, sampleValues }, index) => (
          <SettingRow
            key={index}
            icon={field ? 'check-circle' : 'circle-outline'}
            title={getTitle(index)}
            description={truncateExcerpt(joinDetails(...sampleValues))}
            value={getFieldLabel(field)}
            onPress={() => setPicker({ isOpen: true, index })}
          />
        ))}
      </ScrollBody>
      <Footer>
        <Button
          variant="accent"
          label={t('columns.confirm')}
          onPress={() => onSubmit(columns.map(({ field }) => field))}
        />
      </Footer>
      <OptionSheet
        isOpen={picker.isOpen}
        title={getTitle(picker.index)}
        options={[null, ...IMPORT_FIELDS].map((value) => ({ value, label: getFieldLabel(value) }))}
        value={columns[picker.index].field}
        onSelect={(field) => setColumns(assignField(columns, picker.index, field))}
        onClose={() => setPicker((previous) => ({ ...previous, isOpen: false }))}
      />
    </>
  )
}
