import { useRef } from 'react'
import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { useBoundUseCase } from '../../../store'
import { createReportFile } from '../../../store/report'
import { SPACING, useStyles } from '../../../styles'
import { EmptyState, ScrollBody } from '../../../ui'
import PeriodChips from '../../components/charts/PeriodChips'
import FileExportFooter from '../../components/FileExportFooter'

import AircraftScopeRow from './AircraftScopeRow'
import ReportCharts from './ReportCharts'
import ReportContents from './ReportContents'

// Two charts of a phone's width, so that their text prints at the same size from a tablet.
const MAX_CONTENT_WIDTH = 760

/** `isStale` is true while `report`, and with it the charts, still belong to the previous scope. */
export default function ReportBody({ report, years, scope, isStale, onScopeChange }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation('report')
  const navigation = useNavigation()
  const createFile = useBoundUseCase(createReportFile)
  const chartsRef = useRef(null)
  const captureCharts = () => chartsRef.current.captureCharts()
  const hasAircraft = report.aircraft.length > 0

  if (!hasAircraft && years.length === 0) {
    return (
      <EmptyState
        icon="file-pdf-box"
        title={t('empty.title')}
        message={t('empty.message')}
        action={{ label: t('aircraft:add'), onPress: () => navigation.navigate('AircraftForm') }}
      />
    )
  }

  return (
    <>
      <ScrollBody contentStyle={styles.content}>
        <PeriodChips
          years={years}
          value={scope.period}
          onChange={(period) => onScopeChange({ period })}
          style={styles.chips}
        />
        <AircraftScopeRow
          aircraft={report.isSingleAircraft ? report.aircraft[0] : null}
          onChange={(aircraftId) => onScopeChange({ aircraftId })}
        />
        <ReportContents report={report} period={scope.period} />
        <ReportCharts ref={chartsRef} insights={report.insights} />
      </ScrollBody>
      <FileExportFooter
        createFile={(onProgress) => createFile({ scope, captureCharts, onProgress })}
        progressTitle={t('progress')}
        disabled={isStale || !hasAircraft}
      />
    </>
  )
}

function createStyles() {
  return {
    content: { maxWidth: MAX_CONTENT_WIDTH, gap: SPACING.md, paddingTop: SPACING.sm },
    chips: { marginBottom: -SPACING.xs },
  }
}
