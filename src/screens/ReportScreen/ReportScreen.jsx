import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { ALL_TIME, DEFAULT_PERIOD } from '../../domain/insights'
import { useListFlownYearsQuery } from '../../store/insights'
import { selectIsPremium } from '../../store/premium'
import { useGetReportQuery } from '../../store/report'
import { Header, Screen } from '../../ui'
import LockedFeature from '../components/premium/LockedFeature'
import QueryResult, { combineQueries } from '../components/QueryResult'
import { useBackAction } from '../hooks/useBackAction'
import { useSkipWhenUnfocused } from '../hooks/useSkipWhenUnfocused'

import ReportBody from './components/ReportBody'

/** Until a period is chosen, the report on one aircraft covers its whole history. */
function completeScope({ aircraftId = null, period }) {
  return { aircraftId, period: period ?? (aircraftId ? ALL_TIME : DEFAULT_PERIOD) }
}

/** Takes the optional params `aircraftId` and `period`. */
export default function ReportScreen({ navigation, route }) {
  const { t } = useTranslation('report')
  const backAction = useBackAction()
  const isPremium = useSelector(selectIsPremium)
  const scope = completeScope(route.params ?? {})
  const queryOptions = { skip: useSkipWhenUnfocused().skip || !isPremium }
  const reportQuery = useGetReportQuery(scope, queryOptions)
  const yearsQuery = useListFlownYearsQuery(undefined, queryOptions)

  return (
    <Screen>
      <Header title={t('title')} leading={backAction} />
      {isPremium ? (
        <QueryResult query={combineQueries(reportQuery, yearsQuery)}>
          {([report, years]) => (
            <ReportBody
              report={report}
              years={years}
              scope={scope}
              isStale={reportQuery.isFetching}
              onScopeChange={navigation.setParams}
            />
          )}
        </QueryResult>
      ) : (
        <LockedFeature feature="report" icon="file-pdf-box" />
      )}
    </Screen>
  )
}
