import * as v from 'valibot'

import { AppError } from '../../domain/AppError'
import { timestampSchema } from '../../domain/validation'

import { MANIFEST_FILE_NAME } from './archive'
import { createNotBackupError } from './errors'
import { parseJson, parseValue } from './json'

const SCHEMA_VERSION = 1

const manifestSchema = v.object({
  schemaVersion: v.literal(SCHEMA_VERSION),
  createdAt: timestampSchema,
  sha256: v.pipe(v.string(), v.toLowerCase()),
})

export function formatManifest({ createdAt, sha256 }) {
  return `${JSON.stringify({ schemaVersion: SCHEMA_VERSION, createdAt, sha256 }, null, 2)}\n`
}

/** @returns {{ schemaVersion: number, createdAt: string, sha256: string }} */
export function parseManifest(bytes) {
  const manifest = parseJson(bytes, MANIFEST_FILE_NAME)
  const { schemaVersion, sha256 } = manifest ?? {}
  if (schemaVersion === undefined && sha256 === undefined) {
    throw createNotBackupError(`${MANIFEST_FILE_NAME} has neither schemaVersion nor sha256`)
  }
  // Checked first, because a newer version can change every other field.
  if (Number.isInteger(schemaVersion) && schemaVersion > SCHEMA_VERSION) {
    const message = `schemaVersion ${schemaVersion} exceeds supported version ${SCHEMA_VERSION}`
    throw new AppError('newerBackup', message)
  }
  return parseValue(manifestSchema, manifest, MANIFEST_FILE_NAME)
}
