import { TextDecoder } from '@exodus/bytes/encoding.js'
import * as v from 'valibot'

import { createDamageError } from './errors'

export function parseJson(bytes, fileName) {
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes))
  } catch (error) {
    throw createDamageError(`${fileName} is not UTF-8 JSON: ${error.message}`)
  }
}

/** Returns the output of `schema`. `valueName` identifies an invalid value in the error. */
export function parseValue(schema, value, valueName) {
  const { success, output, issues } = v.safeParse(schema, value, { abortEarly: true })
  if (success) return output
  throw createDamageError(
    `${valueName} is invalid: ${v.getDotPath(issues[0]) ?? issues[0].message}`,
  )
}
