import { useState } from 'react'
import isEmpty from 'lodash/isEmpty'
import { useTranslation } from 'react-i18next'

import { useBoundUseCase } from '../../store'
import { exportCsv } from '../../store/export'
import { useGetFlightTotalsQuery } from '../../store/flights'
import {
  Button,
  Card,
  EmptyState,
  Field,
  Header,
  HeaderStats,
  Screen,
  ScrollBody,
  SegmentedControl,
  Text,
} from '../../ui'
import FileExportFooter from '../components/FileExportFooter'
import QueryResult from '../components/QueryResult'
import { useBackAction } from '../hooks/useBackAction'
import { useSkipWhenUnfocused } from '../hooks/useSkipWhenUnfocused'
import { useStatBuilders } from '../hooks/useStatBuilders'

function getInitialScope(filter) {
  if (isEmpty(filter)) return 'all'
  return filter.ids || filter.excludedIds ? 'selected' : 'filtered'
}

/** History passes the params `filter` and `sortOrder`. Without them, all flights are exported. */
export default function CsvExportScreen({ navigation, route }) {
  const { t } = useTranslation('export')
  const backAction = useBackAction()
  const { buildCountStat, buildDurationStat } = useStatBuilders()
  const runExportCsv = useBoundUseCase(exportCsv)
  const { filter: historyFilter, sortOrder } = route.params ?? {}
  const initialScope = getInitialScope(historyFilter)
  const [scope, setScope] = useState(initialScope)
  const [separator, setSeparator] = useState(',')
  const filter = scope === 'all' ? {} : historyFilter
  const totalsQuery = useGetFlightTotalsQuery(filter, useSkipWhenUnfocused())
  const { flightCount, totalDurationSec } = totalsQuery.data ?? {}
  const isLogbookEmpty = initialScope === 'all' && flightCount === 0

  function renderEmptyState() {
    return (
      <EmptyState
        icon="file-delimited-outline"
        title={t('csv.empty.title')}
        message={t('csv.empty.message')}
        action={{ label: t('rows.import.title'), onPress: () => navigation.replace('Import') }}
      />
    )
  }

  function renderOptions() {
    return (
      <>
        <ScrollBody>
          {initialScope !== 'all' && (
            <Field label={t('csv.scope')}>
              <SegmentedControl
                label={t('csv.scope')}
                options={[initialScope, 'all'].map((value) => ({
                  value,
                  label: t(`csv.scopes.${value}`),
                }))}
                value={scope}
                onChange={setScope}
              />
            </Field>
          )}
          <Field label={t('csv.separator')} hint={t('csv.separatorHint')}>
            <SegmentedControl
              label={t('csv.separator')}
              options={[
                { value: ',', label: t('csv.commas') },
                { value: ';', label: t('csv.semicolons') },
              ]}
              value={separator}
              onChange={setSeparator}
            />
          </Field>
          <Card title={t('csv.contents.title')}>
            <Text variant="bodySmall" color="onSurfaceVariant">
              {t('csv.contents.message')}
            </Text>
          </Card>
          {historyFilter && (
            <Button
              variant="text"
              icon="dots-horizontal-circle-outline"
              label={t('settings:export.title')}
              onPress={() => navigation.navigate('Export')}
            />
          )}
        </ScrollBody>
        <FileExportFooter
          createFile={(onProgress) => runExportCsv({ filter, sortOrder, separator, onProgress })}
          progressTitle={t('csv.progress')}
          disabled={flightCount === 0}
        />
      </>
    )
  }

  return (
    <Screen>
      <Header title={t('rows.csv.title')} leading={backAction}>
        {totalsQuery.data && !isLogbookEmpty && (
          <HeaderStats
            stats={[
              buildCountStat(flightCount, t('flights:stats.flights', { count: flightCount })),
              buildDurationStat(totalDurationSec, t('flights:stats.totalTime')),
            ]}
          />
        )}
      </Header>
      <QueryResult query={totalsQuery}>
        {isLogbookEmpty ? renderEmptyState : renderOptions}
      </QueryResult>
    </Screen>
  )
}
