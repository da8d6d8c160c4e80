import { renderHtml } from './html'

// The converters cannot load the app's fonts, so the stacks name system fonts.
const BASE_RULES = renderHtml`
  :root {
    --navy: #10395E; --accent: #FF8A3D; --text: #131C26; --secondary: #4A5868;
    --rule: #DCE3EB; --tint: #F3F6FA;
  }
  * { box-sizing: border-box; margin: 0; }
  html { -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body {
    font: 9pt/1.35 Roboto, -apple-system, "Helvetica Neue", Arial, sans-serif;
    font-variant-numeric: tabular-nums; color: var(--text); overflow-wrap: anywhere;
  }
  h1, h2, h3, .brand { font-family: "Roboto Slab", Rockwell, "Noto Serif", Georgia, serif; }

  header {
    padding: 16pt 18pt; border-radius: 8pt 8pt 0 0; border-bottom: 3pt solid var(--accent);
    background: var(--navy); color: #BBD3EA;
  }
  header .top { display: flex; justify-content: space-between; align-items: baseline; }
  .brand { font-size: 11pt; font-weight: 700; color: #FFFFFF; }
  h1 { margin-top: 14pt; font-size: 26pt; line-height: 1.2; color: #FFFFFF; }
  header p { margin-top: 3pt; font-size: 11pt; }

  .totals {
    display: flex; justify-content: space-between; padding: 12pt 18pt;
    border-radius: 0 0 8pt 8pt; background: var(--tint); color: var(--secondary);
  }
  .totals strong { display: block; font-size: 17pt; color: var(--navy); white-space: nowrap; }

  .charts {
    display: grid; grid-template-columns: 1fr 1fr; gap: 10pt; margin-top: 16pt;
  }
  figure { min-width: 0; padding: 10pt 12pt; border: 0.75pt solid var(--rule); border-radius: 8pt; }
  figure:nth-child(3):nth-last-child(odd) { grid-column: 2; grid-row: 1 / span 2; }
h3 { margin-bottom: 6pt; font-size: 10pt; color: var(--navy); }
  img { display: block; width: 100%; max-height: 190pt; object-fit: contain; }
figure:nth-child(-n + 2) img { max-height: 95pt; }

  section { margin-top: 20pt; }
  h2 { margin-bottom: 5pt; font-size: 14pt; color: var(--navy); }
  h2, h2 + .note:not(:last-child) { break-after: avoid; }
  .note { margin: 5pt 0; color: var(--secondary); }
  table + .note { break-before: avoid; }
  .detail { font-size: 8pt; color: var(--secondary); white-space: pre-line; }

  table { width: 100%; border-spacing: 0; }
  table.short { break-inside: avoid; }
  thead { display: table-header-group; break-inside: avoid; break-after: avoid; }
  figure, tr { break-inside: avoid; }
  th, td { padding: 3.5pt 6pt; text-align: left; vertical-align: baseline; }
  th {
    border-bottom: 1pt solid var(--navy); background: var(--tint); vertical-align: bottom;
    font-size: 8pt; color: var(--navy); overflow-wrap: normal;
  }
  td { border-bottom: 0.5pt solid var(--rule); }
  .text { min-width: 88pt; }
  .wide { width: 50%; }
  .date, .figure { width: 1%; white-space: nowrap; }
  .figure { min-width: 56pt; padding-left: 12pt; text-align: right; }
  tbody tr:nth-child(2), tbody tr:last-child { break-before: avoid; }
  .total td { border-top: 0.5pt solid var(--navy); border-bottom: 0; font-weight: 700; }

  footer {
    margin-top: 20pt; padding: 9pt 12pt; border-radius: 8pt; background: var(--tint);
    font-size: 8pt; color: var(--secondary); break-inside: avoid; break-before: avoid;
  }`

export function renderStyleSheet(cssMarginPt) {
  const pageRule =
    cssMarginPt !== null &&
    renderHtml`@page {
      margin: ${cssMarginPt}pt;
      @bottom-right {
        content: counter(page) " / " counter(pages);
        font: 8pt Roboto, Arial, sans-serif; color: var(--secondary);
      }
    }`
  return renderHtml`<style>${BASE_RULES}${pageRule}</style>`
}
