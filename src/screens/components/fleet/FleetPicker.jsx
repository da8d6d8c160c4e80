import sortBy from 'lodash/sortBy'
import { useTranslation } from 'react-i18next'

import { useListFleetQuery } from '../../../store/fleet'
import { Dialog, PickerDialog } from '../../../ui'
import { getNaturalSortKey, joinDetails } from '../../../utils/text'

import { FLEET_KINDS } from './fleetKinds'

const AVATAR_SIZE = 40

function OpenFleetPicker({
  kind,
  isOffered = (record) => !record.archived,
  leadingOptions = [],
  ...dialogProps
}) {
  const { t } = useTranslation(kind)
  const { data: records, isLoading, isError, refetch } = useListFleetQuery(kind)
  const { getName, describe, renderAvatar } = FLEET_KINDS[kind]

  if (isError) {
    return (
      <Dialog
        isOpen
        title={t('choose')}
        message={t('ui:errorMessage')}
        onClose={dialogProps.onClose}
        actions={[
          { label: t('ui:cancel'), onPress: dialogProps.onClose },
          { label: t('ui:retry'), variant: 'primary', onPress: refetch },
        ]}
      />
    )
  }

  const options = sortBy(records?.filter(isOffered), [
    'archived',
    (record) => getNaturalSortKey(getName(record)),
  ]).map((record) => ({
    value: record.id,
    label: getName(record),
    description: joinDetails(describe(t, record), record.archived && t('archivedLabel')),
    leading: renderAvatar(record, AVATAR_SIZE),
  }))

  return (
    <PickerDialog
      isOpen={!isLoading}
      title={t('choose')}
      options={[...leadingOptions, ...options]}
      {...dialogProps}
    />
  )
}

/**
 * A `PickerDialog` of aircraft or batteries, which loads them when it opens. It offers the active
 * ones unless `isOffered(record)` is given. `leadingOptions` precede them.
 */
export default function FleetPicker({ isOpen, ...pickerProps }) {
  return isOpen ? <OpenFleetPicker {...pickerProps} /> : null
}
