/** The icon and label of the action that reverses `isArchived`. */
export function getArchiveAction(t, isArchived) {
  return isArchived
    ? { icon: 'archive-arrow-up-outline', label: t('fleet:unarchive') }
    : { icon: 'archive-arrow-down-outline', label: t('fleet:archive') }
}
