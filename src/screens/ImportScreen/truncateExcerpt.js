import truncate from 'lodash/truncate'

const MAX_EXCERPT_LENGTH = 80

/** One short line of a file's text. A cell can have 100,000 characters. */
export function truncateExcerpt(text) {
  const line = text.slice(0, 4 * MAX_EXCERPT_LENGTH).replace(/\s+/g, ' ')
  return truncate(line, { length: MAX_EXCERPT_LENGTH, omission: '…' })
}
