import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectIsPremium } from '../../../store/premium'
import { SwitchRow } from '../../../ui'
import { useRequirePremium } from '../../components/premium/PremiumGateProvider'

/** A `SwitchRow` that needs Premium to switch on, and then calls `onSwitchOn`. */
export default function PremiumSwitchRow({
  icon,
  title,
  description,
  value,
  onChange,
  onSwitchOn,
}) {
  const { t } = useTranslation('maintenance')
  const isPremium = useSelector(selectIsPremium)
  const requirePremium = useRequirePremium()

  async function switchOn() {
    if (!(await requirePremium('reminders'))) return
    onChange(true)
    onSwitchOn?.()
  }

  return (
    <SwitchRow
      icon={icon}
      title={title}
      description={description}
      badge={!isPremium && t('task.premium')}
      value={value}
      onChange={(isOn) => (isOn ? switchOn() : onChange(false))}
    />
  )
}
