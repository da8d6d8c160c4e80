import { useTranslation } from 'react-i18next'

import { Header } from '../../ui'

/**
 * The header of a list with multi-selection. While `selection` is active it shows the count and
 * `selectionActions`. Otherwise `canSelect` adds a way to select without a long press.
 */
export default function ListHeader({
  title,
  actions,
  canSelect,
  selection,
  selectedCount,
  selectionActions,
  ...headerProps
}) {
  const { t } = useTranslation()

  if (!selection.isActive) {
    const selectAction = {
      icon: 'checkbox-multiple-marked-outline',
      label: t('select'),
      onPress: selection.start,
    }
    return (
      <Header
        title={title}
        actions={canSelect ? [...actions, selectAction] : actions}
        {...headerProps}
      />
    )
  }

  return (
    <Header
      title={t('selectedCount', { count: selectedCount })}
      leading={{ icon: 'close', label: t('cancelSelection'), onPress: selection.clear }}
      actions={[
        { icon: 'select-all', label: t('selectAll'), onPress: selection.selectAll },
        ...selectionActions.map((action) => ({ ...action, disabled: selectedCount === 0 })),
      ]}
      {...headerProps}
    />
  )
}
