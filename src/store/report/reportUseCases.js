import keyBy from 'lodash/keyBy'
import sortBy from 'lodash/sortBy'

import { ALL_TIME } from '../../domain/insights'
import { buildReportHtml, getPageFormat, listsEachFlight } from '../../formats/report'
import { getNaturalSortKey } from '../../utils/text'
import { createOutputFile } from '../export'
import { getInsights } from '../insights'
import { assertPremium } from '../premium'
import { selectDeviceLocale, selectToday } from '../session'
import { getLocalization, selectCurrencyCode } from '../settings'

const NO_TOTALS = { flightCount: 0, totalDurationSec: 0 }
const PROGRESS_AFTER_CAPTURE = 0.4
const PROGRESS_AFTER_HTML = 0.7

/** Adds `reportTotals` to each record, and orders the records by `nameField`. */
function addReportTotals(records, totals, nameField) {
  const totalsById = keyBy(totals, 'id')
  return sortBy(records, (record) => getNaturalSortKey(record[nameField])).map((record) => ({
    ...record,
    reportTotals: totalsById[record.id] ?? NO_TOTALS,
  }))
}

/**
 * @param {import('../insights/insightsUseCases').InsightsScope} scope
 * @returns {Promise<import('../../formats/report').Report>}
 */
export async function getReport(context, scope) {
  assertPremium(context, 'report')
  const { repository, getState } = context
  const { period, aircraftId } = scope
  const [insights, aircraft, batteries, tasks, repairs] = await Promise.all([
    getInsights(context, scope),
    repository.aircraft.listWithTotals(aircraftId),
    repository.batteries.listWithTotals(),
    repository.tasks.listOpen(),
    repository.repairs.listAll(aircraftId),
  ])

  const { fromDate, toDate } = insights.filter
  const isAllTime = period === ALL_TIME
  const isRecordListed = (record) =>
    record.reportTotals.flightCount > 0 || (!aircraftId && (isAllTime || !record.archived))
  const isTaskListed = (task) =>
    aircraftId ? task.aircraftId === aircraftId : !task.isAircraftArchived
  const aircraftWithTotals = addReportTotals(aircraft, insights.aircraft, 'name')

  return {
    today: selectToday(getState()),
    currencyCode: selectCurrencyCode(getState()),
    isSingleAircraft: Boolean(aircraftId),
    insights,
    aircraft: aircraftId ? aircraftWithTotals : aircraftWithTotals.filter(isRecordListed),
    batteries: addReportTotals(batteries, insights.batteries, 'label').filter(isRecordListed),
    tasks: sortBy(tasks.filter(isTaskListed), [
      (task) => getNaturalSortKey(task.aircraftName),
      'dueDate',
      'dueFlightCount',
    ]),
    repairs: repairs.filter(({ date }) => isAllTime || (date >= fromDate && date <= toDate)),
  }
}

/**
 * @param {object} request
 * @param {import('../insights/insightsUseCases').InsightsScope} request.scope
 * @param {() => Promise<import('../../formats/report').ChartImage[]>} request.captureCharts
 * @param {(fraction: number) => void} [request.onProgress]
 * @returns {Promise<import('../../ServicesContext').OutputFile>}
 */
export async function createReportFile(context, { scope, captureCharts, onProgress }) {
  const { repository, services, getState } = context
  const report = await getReport(context, scope)
  const charts = await captureCharts()
  onProgress?.(PROGRESS_AFTER_CAPTURE)

  const { filter, totals } = report.insights
  const flights = listsEachFlight(report)
    ? await repository.flights.listPage({ filter, limit: totals.flightCount })
    : []
  const page = getPageFormat(selectDeviceLocale(getState()).countryCode)
  const html = buildReportHtml(
    { ...report, flights, charts },
    getLocalization(context),
    services.pdf.needsCssMargin ? page.marginPt : null,
  )
  onProgress?.(PROGRESS_AFTER_HTML)

  const file = { fileName: `wingtally-report-${report.today}.pdf`, mimeType: 'application/pdf' }
  return createOutputFile(services.files, file, (outputPath) =>
    services.pdf.createPdf({ html, page, outputPath }),
  )
}
