import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { Header, HeaderStats } from '../../../ui'
import { useBackAction } from '../../hooks/useBackAction'
import { useStatBuilders } from '../../hooks/useStatBuilders'

/** Without `totals` it shows only the title. */
export default function InsightsHeader({ totals, period }) {
  const { t } = useTranslation('insights')
  const navigation = useNavigation()
  const backAction = useBackAction()
  const { buildCountStat, buildDurationStat } = useStatBuilders()

  if (!totals) return <Header title={t('title')} leading={backAction} />

  const { flightCount, totalDurationSec, dayCount } = totals
  const reportAction = {
    icon: 'file-pdf-box',
    label: t('report:title'),
    onPress: () => navigation.navigate('Report', { period }),
  }
  return (
    <Header title={t('title')} leading={backAction} actions={[reportAction]}>
      <HeaderStats
        stats={[
          buildCountStat(flightCount, t('stats.flights', { count: flightCount })),
          buildDurationStat(totalDurationSec, t('stats.airTime')),
          buildCountStat(dayCount, t('stats.flyingDays', { count: dayCount })),
        ]}
      />
    </Header>
  )
}
