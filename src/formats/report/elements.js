import { renderHtml } from './html'

/**
 * @typedef {object} Column
 * @property {string} title
 * @property {(row: object) => unknown} renderCell
 * @property {'text' | 'wide' | 'date' | 'figure'} [kind] Selects width, wrapping and alignment.
 * @property {string} [total] The column's cell in a closing row.
 */

// A table of up to this many rows stays on one page.
const SHORT_TABLE_ROW_COUNT = 8

export function renderSection(title, ...content) {
  return renderHtml`<section><h2>${title}</h2>${content}</section>`
}

export function renderNote(text) {
  return renderHtml`<p class="note">${text}</p>`
}

/** Secondary text on a line of its own. */
export function renderDetail(text) {
  return Boolean(text) && renderHtml`<div class="detail">${text}</div>`
}

export function renderNameCell(name, ...details) {
  return renderHtml`<strong>${name}</strong>${details.map(renderDetail)}`
}

/** A report on one aircraft omits the column. */
export function createAircraftColumn({ isSingleAircraft }, t) {
  return (
    !isSingleAircraft && {
      title: t('report:columns.aircraft'),
      renderCell: (row) => row.aircraftName,
    }
  )
}

/** @param {(Column | false)[]} optionalColumns */
export function renderTable(rows, optionalColumns) {
  const columns = optionalColumns.filter(Boolean)
  const renderCells = (tagName, getContent) =>
    columns.map(
      (column) =>
        renderHtml`<${tagName} class="${column.kind ?? 'text'}">${getContent(column)}</${tagName}>`,
    )
  const renderRow = (row) =>
    renderHtml`<tr>${renderCells('td', (column) => column.renderCell(row))}</tr>`
  // A tfoot would repeat on every page, where it would read as the total of that page.
  const totalRow =
    columns.some((column) => column.total) &&
    renderHtml`<tr class="total">${renderCells('td', (column) => column.total)}</tr>`

  return renderHtml`<table class="${rows.length <= SHORT_TABLE_ROW_COUNT && 'short'}">
    <thead><tr>${renderCells('th', (column) => column.title)}</tr></thead>
    <tbody>${rows.map(renderRow)}${totalRow}</tbody>
  </table>`
}
