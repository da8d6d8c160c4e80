import { formatDuration } from '../../domain/duration'
import { hasStartingTotals } from '../../domain/fleet'
import { getAverageDurationSec } from '../../domain/flights'
import { joinDetails } from '../../utils/text'

import { renderDetail, renderNameCell, renderNote, renderSection, renderTable } from './elements'

const NO_VALUE = '–'

export function renderAircraftSection({ aircraft, isSingleAircraft }, { t, formatters }) {
  const createTotalsColumn = (titleKey, getTotals) => ({
    title: t(`report:columns.${titleKey}`),
    kind: 'figure',
    renderCell(record) {
      const { flightCount: count, totalDurationSec } = getTotals(record)
      if (count === 0 && totalDurationSec === 0) return NO_VALUE
      return [t('insights:flightCount', { count }), renderDetail(formatDuration(totalDurationSec))]
    },
  })

  return renderSection(
    t('report:sections.aircraft', { count: aircraft.length }),
    renderTable(aircraft, [
      {
        title: t('report:columns.aircraft'),
        renderCell: ({ name, type, archived, notes }) =>
          renderNameCell(
            name,
            joinDetails(t(`aircraft:types.${type}`), archived && t('aircraft:archivedLabel')),
            isSingleAircraft && notes,
          ),
      },
      {
        title: t('report:columns.lastFlown'),
        kind: 'date',
        renderCell: ({ lastFlownDate }) =>
          lastFlownDate ? formatters.formatDate(lastFlownDate, 'numeric') : NO_VALUE,
      },
      createTotalsColumn('inReport', (record) => record.reportTotals),
      aircraft.some(hasStartingTotals) &&
        createTotalsColumn('beforeLogbook', (record) => ({
          flightCount: record.startingFlightCount,
          totalDurationSec: record.startingDurationSec,
        })),
      createTotalsColumn('lifetime', (record) => record),
    ]),
    aircraft.some(hasStartingTotals) && renderNote(t('report:notes.startingTotals')),
  )
}

export function renderBatterySection({ batteries }, { t, formatters }) {
  if (batteries.length === 0) return null
  const { formatDate, formatNumber } = formatters

  return renderSection(
    t('report:sections.batteries'),
    renderTable(batteries, [
      {
        title: t('report:columns.battery'),
        renderCell: ({ label, archived }) =>
          renderNameCell(label, archived && t('batteries:archivedLabel')),
      },
      {
        title: t('report:columns.type'),
        renderCell: ({ cells, chemistry, capacityMah }) =>
          joinDetails(
            `${cells}S ${t(`batteries:chemistries.${chemistry}`)}`,
            t('batteries:capacity', { capacityMah }),
          ),
      },
      {
        title: t('report:columns.purchased'),
        kind: 'date',
        renderCell: ({ purchaseDate }) =>
          purchaseDate ? formatDate(purchaseDate, 'numeric') : NO_VALUE,
      },
      {
        title: t('report:columns.flights'),
        kind: 'figure',
        renderCell: ({ reportTotals }) => formatNumber(reportTotals.flightCount),
      },
      {
        title: t('report:columns.average'),
        kind: 'figure',
        renderCell: ({ reportTotals }) =>
          reportTotals.flightCount > 0
            ? formatDuration(getAverageDurationSec(reportTotals))
            : NO_VALUE,
      },
      {
        title: t('report:columns.cycles'),
        kind: 'figure',
        renderCell: ({ cycleCount }) => formatNumber(cycleCount),
      },
    ]),
    renderNote(t('report:notes.cycles')),
  )
}
