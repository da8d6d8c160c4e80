import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { Header, HeaderStats } from '../../../ui'
import { useStatBuilders } from '../../hooks/useStatBuilders'

/** Without an `overview` it shows only the title and Settings. */
export default function LogHeader({ overview }) {
  const { t } = useTranslation('log')
  const navigation = useNavigation()
  const { buildCountStat, buildDurationStat } = useStatBuilders()
  const settingsAction = {
    icon: 'cog-outline',
    label: t('settings:title'),
    onPress: () => navigation.navigate('Settings'),
  }

  if (!overview) return <Header title={t('common:appName')} actions={[settingsAction]} />

  const { todayTotals, yearTotals } = overview
  return (
    <Header
      title={t('common:appName')}
      actions={[
        { icon: 'chart-bar', label: t('insights'), onPress: () => navigation.navigate('Insights') },
        settingsAction,
      ]}
    >
      <HeaderStats
        stats={[
          buildCountStat(
            todayTotals.flightCount,
            t('stats.flightsToday', { count: todayTotals.flightCount }),
          ),
          buildDurationStat(todayTotals.totalDurationSec, t('stats.airTime')),
          buildCountStat(yearTotals.flightCount, t('stats.thisYear')),
        ]}
      />
    </Header>
  )
}
