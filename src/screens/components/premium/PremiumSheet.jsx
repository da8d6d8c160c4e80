import { useTranslation } from 'react-i18next'

import { FREE_ACTIVE_LIMIT } from '../../../domain/fleet'
import { useSizeClass } from '../../../styles'
import { Sheet, Text } from '../../../ui'

import PremiumBenefits from './PremiumBenefits'
import PurchaseActions from './PurchaseActions'

export default function PremiumSheet({ isOpen, feature, onClose }) {
  const { t } = useTranslation('premium')
  const { isCompactHeight } = useSizeClass()

  // Where height is scarce, the benefits would push the buttons off the screen.
  return (
    <Sheet isOpen={isOpen} title={t(`features.${feature}.title`)} onClose={onClose}>
      <Text color="onSurfaceVariant">
        {t(`features.${feature}.message`, { limit: FREE_ACTIVE_LIMIT[feature] })}
      </Text>
      {!isCompactHeight && <PremiumBenefits />}
      <PurchaseActions onDismiss={onClose} />
      {isCompactHeight && <PremiumBenefits />}
    </Sheet>
  )
}
