import { useTranslation } from 'react-i18next'

import { SPACING, useStyles } from '../../../styles'
import { Banner } from '../../../ui'

import { useFleetActions } from './useFleetActions'

export default function ArchivedBanner({ kind, record }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation(kind)
  const { setArchived } = useFleetActions(kind)

  return (
    <Banner
      icon="archive-outline"
      message={t('archivedBanner')}
      action={{ label: t('fleet:unarchive'), onPress: () => setArchived([record], false) }}
      style={styles.banner}
    />
  )
}

function createStyles() {
  return { banner: { margin: SPACING.lg } }
}
