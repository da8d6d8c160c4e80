import { useTranslation } from 'react-i18next'

import { EmptyState } from '../../../ui'

import { useRequirePremium } from './PremiumGateProvider'

/**
 * The body of a Premium screen while `selectIsPremium` is false. `feature` is a key of
 * `premium:features`. `picture` and `icon` are those of `EmptyState`.
 */
export default function LockedFeature({ feature, picture, icon = 'lock-outline' }) {
  const { t } = useTranslation('premium')
  const requirePremium = useRequirePremium()

  return (
    <EmptyState
      picture={picture}
      icon={icon}
      title={t(`features.${feature}.title`)}
      message={t(`features.${feature}.message`)}
      action={{ label: t('buy'), onPress: () => requirePremium(feature) }}
    />
  )
}
