import escape from 'lodash/escape'

/** Markup that `renderHtml` has produced, and therefore does not escape again. */
class Markup {
  constructor(text) {
    this.text = text
  }
}

function serializeValue(value) {
  if (value instanceof Markup) return value.text
  if (Array.isArray(value)) return value.map(serializeValue).join('')
  return value === false ? '' : escape(value)
}

/** A template tag that escapes every value. As in JSX, false, null and undefined are omitted. */
export function renderHtml(strings, ...values) {
  return new Markup(strings.map((text, index) => text + serializeValue(values[index])).join(''))
}
