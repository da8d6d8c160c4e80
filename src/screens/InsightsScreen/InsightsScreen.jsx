import { useState } from 'react'
import { useSelector } from 'react-redux'

import { DEFAULT_PERIOD } from '../../domain/insights'
import { useGetInsightsQuery, useListFlownYearsQuery } from '../../store/insights'
import { selectIsPremium } from '../../store/premium'
import { Screen } from '../../ui'
import LockedFeature from '../components/premium/LockedFeature'
import QueryResult, { combineQueries } from '../components/QueryResult'
import { useSkipWhenUnfocused } from '../hooks/useSkipWhenUnfocused'

import ChartPicture from './components/ChartPicture'
import InsightsBody from './components/InsightsBody'
import InsightsHeader from './components/InsightsHeader'

export default function InsightsScreen() {
  const isPremium = useSelector(selectIsPremium)
  const [period, setPeriod] = useState(DEFAULT_PERIOD)
  const queryOptions = { skip: useSkipWhenUnfocused().skip || !isPremium }
  const insightsQuery = useGetInsightsQuery({ period }, queryOptions)
  const yearsQuery = useListFlownYearsQuery(undefined, queryOptions)
  const hasTotals = isPremium && !insightsQuery.isError && yearsQuery.data?.length > 0

  return (
    <Screen>
      <InsightsHeader period={period} totals={hasTotals ? insightsQuery.data?.totals : undefined} />
      {isPremium ? (
        <QueryResult query={combineQueries(insightsQuery, yearsQuery)}>
          {([insights, years]) => (
            <InsightsBody
              insights={insights}
              years={years}
              period={period}
              onPeriodChange={setPeriod}
            />
          )}
        </QueryResult>
      ) : (
        <LockedFeature feature="insights" picture={<ChartPicture />} />
      )}
    </Screen>
  )
}
