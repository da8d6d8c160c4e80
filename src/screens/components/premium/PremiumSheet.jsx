import { useTranslation } from 'react-i18next'

import { FREE_ACTIVE_LIMIT } from '../../../domain/fleet'
import { Sheet, Text } from '../../../ui'

import PremiumBenefits from './PremiumBenefits'
import PurchaseActions from './PurchaseActions'

export default function PremiumSheet({ isOpen, feature, onClose }) {
  const { t } = useTranslation('premium')

  return (
    <Sheet isOpen={isOpen} title={t(`features.${feature}.title`)} onClose={onClose}>
      <Text color="onSurfaceVariant">
        {t(`features.${feature}.message`, { limit: FREE_ACTIVE_LIMIT[feature] })}
      </Text>
      <PremiumBenefits />
      <PurchaseActions onDismiss={onClose} />
    </Sheet>
  )
}
