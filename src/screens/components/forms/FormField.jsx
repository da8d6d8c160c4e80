import { memo } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { decodeIssue } from '../../../domain/validation'
import { TextField } from '../../../ui'

/** Connects a component that takes `value`, `onChange` and `error` to the form's field `name`. */
function FormField({ name, control, component: Component = TextField, ...fieldProps }) {
  const { t } = useTranslation('errors')
  const { field, fieldState } = useController({ name, control })
  const issue = fieldState.error && decodeIssue(fieldState.error.message)

  return (
    <Component
      value={field.value}
      onChange={field.onChange}
      error={issue && t(issue.key, issue.values)}
      {...fieldProps}
    />
  )
}

// Saving renders the whole form several times.
export default memo(FormField)
