import memoize from 'lodash/memoize'

import { formatDuration } from '../../domain/duration'
import { getAverageDurationSec, joinBatteryLabels } from '../../domain/flights'
import { getLocalDate, getLocalTime } from '../../domain/time'
import { joinDetails } from '../../utils/text'

import {
  createAircraftColumn,
  renderDetail,
  renderNote,
  renderSection,
  renderTable,
} from './elements'

// About 30 pages. Android's converter has a timeout of 30 seconds.
export const MAX_LISTED_FLIGHT_COUNT = 1000

/** False if the flight table gives monthly totals instead. */
export function listsEachFlight(report) {
  return report.insights.totals.flightCount <= MAX_LISTED_FLIGHT_COUNT
}

function renderFlightTable(report, { t, formatters }) {
  const formatDate = memoize((date) => formatters.formatDate(date, 'numeric'))
  return renderTable(report.flights, [
    {
      title: t('report:columns.date'),
      kind: 'date',
      renderCell: ({ startedAt }) =>
        `${formatDate(getLocalDate(startedAt))} ${formatters.formatTime(getLocalTime(startedAt))}`,
      total: t('report:total'),
    },
    createAircraftColumn(report, t),
    { title: t('report:columns.battery'), renderCell: joinBatteryLabels },
    {
      title: t('report:columns.details'),
      kind: 'wide',
      renderCell: ({ site, conditions, notes }) => [
        joinDetails(site, conditions),
        renderDetail(notes),
      ],
    },
    {
      title: t('report:columns.duration'),
      kind: 'figure',
      renderCell: (flight) => formatDuration(flight.durationSec),
      total: formatDuration(report.insights.totals.totalDurationSec),
    },
  ])
}

function renderMonthTable({ insights: { months, totals } }, { t, formatters }) {
  const createFigureColumn = (titleKey, formatTotals) => ({
    title: t(`report:columns.${titleKey}`),
    kind: 'figure',
    renderCell: formatTotals,
    total: formatTotals(totals),
  })
  return renderTable(months.toReversed(), [
    {
      title: t('report:columns.month'),
      renderCell: (month) => formatters.formatMonth(month.id),
      total: t('report:total'),
    },
    createFigureColumn('flights', (bucket) => formatters.formatNumber(bucket.flightCount)),
    createFigureColumn('average', (bucket) => formatDuration(getAverageDurationSec(bucket))),
    createFigureColumn('duration', (bucket) => formatDuration(bucket.totalDurationSec)),
  ])
}

export function renderFlightSection(report, localization) {
  const { t } = localization
  const title = t('report:sections.flights')
  if (report.insights.totals.flightCount === 0) {
    return renderSection(title, renderNote(t('report:notes.noFlights')))
  }
  if (listsEachFlight(report)) return renderSection(title, renderFlightTable(report, localization))
  return renderSection(
    title,
    renderNote(t('report:notes.monthlyTotals', { limit: MAX_LISTED_FLIGHT_COUNT })),
    renderMonthTable(report, localization),
  )
}
