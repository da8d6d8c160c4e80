import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectIsPremium } from '../../../store/premium'
import { Banner } from '../../../ui'
import FormField from '../../components/forms/FormField'
import DueDateField from '../../components/maintenance/DueDateField'
import RemainingFlightsField from '../../components/maintenance/RemainingFlightsField'
import { useRequirePremium } from '../../components/premium/PremiumGateProvider'

/** The due value of a recurring task's next occurrence, or a notice that there will be none. */
export default function NextDueField({ task }) {
  const { t } = useTranslation('maintenance')
  const isPremium = useSelector(selectIsPremium)
  const requirePremium = useRequirePremium()

  if (!isPremium) {
    return (
      <Banner
        tone="warning"
        icon="repeat-off"
        message={t('complete.noRepeat')}
        action={{ label: t('premium:unlock'), onPress: () => requirePremium('reminders') }}
      />
    )
  }
  if (task.trigger === 'date') {
    return <FormField name="dueDate" component={DueDateField} label={t('complete.nextDueDate')} />
  }
  return (
    <FormField
      name="remainingFlightCount"
      component={RemainingFlightsField}
      label={t('complete.nextDueIn')}
      aircraftId={task.aircraftId}
    />
  )
}
