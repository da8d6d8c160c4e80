import { useTranslation } from 'react-i18next'

import { Dialog } from '../../../ui'

import FormField from './FormField'
import { useSchemaForm } from './useSchemaForm'

/**
 * A dialog that edits one value, open while it is mounted. `field` holds `FormField` props, and a
 * truthy result of `onSubmit` closes the dialog.
 */
export default function FormDialog({ title, schema, field, defaultValue, onSubmit, onClose }) {
  const { t } = useTranslation()
  const form = useSchemaForm(schema, { [field.name]: defaultValue })
  const submitForm = form.handleSubmit(async (values) => {
    if (await onSubmit(values)) onClose()
  })

  return (
    <Dialog
      isOpen
      title={title}
      onClose={onClose}
      actions={[
        { label: t('ui:cancel'), onPress: onClose },
        { label: t('save'), variant: 'primary', onPress: () => submitForm() },
      ]}
    >
      <FormField control={form.control} autoFocus onSubmitEditing={() => submitForm()} {...field} />
    </Dialog>
  )
}
