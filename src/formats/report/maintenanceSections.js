import { sumCostCents } from '../../domain/cost'
import { getTaskGroup } from '../../domain/maintenance'

import {
  createAircraftColumn,
  renderNameCell,
  renderNote,
  renderSection,
  renderTable,
} from './elements'

export function renderRepairSection(report, { t, formatters: { formatCost, formatDate } }) {
  const { repairs, currencyCode } = report
  const title = t('report:sections.repairs')
  if (repairs.length === 0) return renderSection(title, renderNote(t('report:notes.noRepairs')))

  const hasCosts = repairs.some((repair) => repair.costCents !== null)
  return renderSection(
    title,
    renderTable(repairs, [
      {
        title: t('report:columns.date'),
        kind: 'date',
        renderCell: ({ date }) => formatDate(date, 'numeric'),
        total: hasCosts && t('report:total'),
      },
      createAircraftColumn(report, t),
      {
        title: t('report:columns.work'),
        renderCell: (repair) => renderNameCell(repair.title, repair.notes),
      },
      hasCosts && {
        title: t('report:columns.cost'),
        kind: 'figure',
        renderCell: ({ costCents }) => costCents !== null && formatCost(costCents, currencyCode),
        total: formatCost(sumCostCents(repairs), currencyCode),
      },
    ]),
  )
}

export function renderTaskSection(report, { t, formatters: { formatDate } }) {
  const { tasks, today } = report
  if (tasks.length === 0) return null

  return renderSection(
    t('report:sections.tasks'),
    renderTable(tasks, [
      createAircraftColumn(report, t),
      { title: t('report:columns.task'), renderCell: (task) => renderNameCell(task.title) },
      {
        title: t('report:columns.due'),
        kind: 'date',
        renderCell: (task) =>
          task.trigger === 'date'
            ? formatDate(task.dueDate, 'numeric')
            : t('report:dueAtFlight', { flightNumber: task.dueFlightCount }),
      },
      {
        title: t('report:columns.status'),
        kind: 'figure',
        renderCell: (task) =>
          t(`report:taskGroups.${getTaskGroup(task, { today, flightCount: task.flightCount })}`),
      },
    ]),
  )
}
