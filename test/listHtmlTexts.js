import unescape from 'lodash/unescape'

/** The text of each `tagName` element of a report, with one space in place of nested tags. */
export function listHtmlTexts(html, tagName) {
  const pattern = new RegExp(`<${tagName}\\b[^>]*>(.*?)</${tagName}>`, 'gs')
  return [...html.matchAll(pattern)].map(([, content]) =>
    unescape(content.replace(/(<[^>]+>)+/g, ' ').trim()),
  )
}
