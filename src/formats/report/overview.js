import { formatDuration } from '../../domain/duration'
import { hasStartingTotals } from '../../domain/fleet'
import { getAverageDurationSec } from '../../domain/flights'
import { joinDetails } from '../../utils/text'

import { renderNote } from './elements'
import { renderHtml } from './html'

export function getTitle({ isSingleAircraft, aircraft }, { t }) {
  return isSingleAircraft ? aircraft[0].name : t('report:document.title')
}

function describePeriod({ filter, timeline: { buckets } }, { t, formatters: { formatMonth } }) {
  if (!filter.fromDate) return t('report:document.allTime')
  return `${formatMonth(buckets[0].id)} – ${formatMonth(buckets.at(-1).id)}`
}

export function renderHeader(report, localization) {
  const { t, formatters } = localization
  const subject = report.isSingleAircraft
    ? t(`aircraft:types.${report.aircraft[0].type}`)
    : t('report:allAircraft')

  return renderHtml`<header>
    <div class="top">
      <span class="brand">${t('common:appName')}</span>
      <span>${t('report:document.createdOn', { date: formatters.formatDate(report.today) })}</span>
    </div>
    <h1>${getTitle(report, localization)}</h1>
    <p>${joinDetails(subject, describePeriod(report.insights, localization))}</p>
  </header>`
}

export function renderTotals({ insights, aircraft }, { t, formatters: { formatNumber } }) {
  const { totals, longestFlight } = insights
  const { flightCount, totalDurationSec, dayCount } = totals
  const figures = [
    [formatNumber(flightCount), t('insights:stats.flights', { count: flightCount })],
    [formatDuration(totalDurationSec), t('insights:stats.airTime')],
    [formatNumber(dayCount), t('insights:stats.flyingDays', { count: dayCount })],
    [formatDuration(getAverageDurationSec(totals)), t('report:totals.average')],
    [formatDuration(longestFlight?.durationSec ?? 0), t('report:totals.longest')],
  ].map(([value, label]) => renderHtml`<div><strong>${value}</strong>${label}</div>`)

  return renderHtml`<div class="totals">${figures}</div>
    ${aircraft.some(hasStartingTotals) && renderNote(t('report:totals.loggedOnly'))}`
}

export function renderCharts({ charts }) {
  if (charts.length === 0) return null
  const renderChart = ({ title, imageUri }) =>
    renderHtml`<figure><h3>${title}</h3><img alt="${title}" src="${imageUri}"></figure>`
  return renderHtml`<div class="charts">${charts.map(renderChart)}</div>`
}
