import { useContext } from 'react'

import { useTranslation } from 'react-i18next'

import { ConfirmRequestContext } from './ConfirmProvider'
import Dialog from './Dialog'

export default function ConfirmDialog() {
  const { t } = useTranslation('ui')
  const request = useContext(ConfirmRequestContext)
  if (!request) return null

  const { title, message, confirmLabel, cancelLabel, isDestructive, resolveRequest } = request
  return (
    <Dialog
      isOpen
      title={title}
      message={message}
      onClose={() => resolveRequest(false)}
      actions={[
        { label: cancelLabel ?? t('cancel'), onPress: () => resolveRequest(false) },
        {
          variant: isDestructive ? 'danger' : 'primary',
          label: confirmLabel ?? t('ok'),
          onPress: () => resolveRequest(true),
        },
      ]}
    />
  )
}
