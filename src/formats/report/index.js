import { renderAircraftSection, renderBatterySection } from './fleetSections'
import { renderFlightSection } from './flightSection'
import { renderHtml } from './html'
import { renderRepairSection, renderTaskSection } from './maintenanceSections'
import { getTitle, renderCharts, renderHeader, renderTotals } from './overview'
import { renderStyleSheet } from './styleSheet'

/**
 * @typedef {object} Report
 * @property {string} today
 * @property {string} currencyCode
 * @property {boolean} isSingleAircraft
 * @property {object} insights The aggregates of the flights in the report.
 * @property {object[]} aircraft With lifetime totals, and `reportTotals` for the report's flights.
 * @property {object[]} batteries With the same totals, and `cycleCount`.
 * @property {object[]} tasks The tasks that are open today.
 * @property {object[]} repairs
 *
 * @typedef {{ title: string, imageUri: string }} ChartImage
 */

const RECORD_RENDERERS = [
  renderBatterySection,
  renderRepairSection,
  renderTaskSection,
  renderFlightSection,
]

/**
 * @param {Report & { flights: object[], charts: ChartImage[] }} report
 * @param {{ language: string, t: Function, formatters: object }} localization
 * @param {number | null} cssMarginPt Null if the converter sets the page margin.
 */
export function buildReportHtml(report, localization, cssMarginPt) {
  const { language, t } = localization
  // The lifetime totals of a single aircraft belong on the first page.
  const summaryRenderers = report.isSingleAircraft
    ? [renderAircraftSection, renderCharts]
    : [renderCharts, renderAircraftSection]
  const renderers = [renderHeader, renderTotals, ...summaryRenderers, ...RECORD_RENDERERS]

  return renderHtml`<!DOCTYPE html>
<html lang="${language}">
  <head>
    <meta charset="utf-8">
    <title>${getTitle(report, localization)}</title>
    ${renderStyleSheet(cssMarginPt)}
  </head>
  <body>
    ${renderers.map((renderPart) => renderPart(report, localization))}
    <footer>${t('settings:disclaimer.text')}</footer>
  </body>
</html>`.text
}

export { listsEachFlight, MAX_LISTED_FLIGHT_COUNT } from './flightSection'
export { getPageFormat } from './pageFormat'
