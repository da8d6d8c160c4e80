import { useTranslation } from 'react-i18next'

import { MAX_TEXT_LENGTH } from '../../../domain/schemas'

import FormField from './FormField'

export default function NotesField({ placeholder }) {
  const { t } = useTranslation()
  return (
    <FormField
      name="notes"
      label={t('notes')}
      placeholder={placeholder}
      maxLength={MAX_TEXT_LENGTH.notes}
      multiline
    />
  )
}
