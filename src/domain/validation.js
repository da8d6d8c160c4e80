import * as v from 'valibot'

import { isCalendarDate, isTimestamp } from './time'

/** Packs a key of the `errors` namespace and its values into a valibot message string. */
export function encodeIssue(key, values) {
  return JSON.stringify({ key, values })
}

/** @returns {{ key: string, values?: object }} */
export function decodeIssue(message) {
  return JSON.parse(message)
}

export function createTextSchema(maxLength) {
  return v.pipe(v.string(), v.trim(), v.maxLength(maxLength, encodeIssue('tooLong', { maxLength })))
}

export function createRequiredTextSchema(maxLength) {
  return v.pipe(createTextSchema(maxLength), v.nonEmpty(encodeIssue('required')))
}

export function createIntegerSchema(min, max, message = encodeIssue('outOfRange', { min, max })) {
  return v.pipe(
    v.number(message),
    v.integer(message),
    v.minValue(min, message),
    v.maxValue(max, message),
  )
}

/** Validates a text input: `parse` converts the text to the value that `schema` checks. */
export function createInputSchema(parse, schema) {
  return v.pipe(v.string(), v.trim(), v.transform(parse), schema)
}

/** Converts typed digits to a number: null when empty, NaN for any other text. */
export function parseIntegerEntry(text) {
  if (text === '') return null
  return /^\d+$/.test(text) ? Number(text) : NaN
}

export const idSchema = v.pipe(v.string(encodeIssue('choiceRequired')), v.uuid())

export const calendarDateSchema = v.pipe(
  v.string(encodeIssue('dateRequired')),
  v.check(isCalendarDate, encodeIssue('dateRequired')),
)

/** Also accepts the ISO 8601 forms with fractional seconds or `Z`, and normalizes them. */
export const timestampSchema = v.pipe(
  v.string(),
  v.transform((text) => text.replace(/\.\d+/, '').replace('Z', '+00:00')),
  v.check(isTimestamp, encodeIssue('dateRequired')),
)
