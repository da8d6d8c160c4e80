import { strToU8 } from 'fflate'

import { parseFlightFiles } from '../src/formats/import'

export function buildTextFile(name, lines) {
  return { name, bytes: strToU8(lines.join('\n')) }
}

/** Parses `lines` as one file, with `fileOptions` as the pilot's corrections. */
export function parseLines(lines, fileOptions) {
  return parseFlightFiles([buildTextFile('flights.csv', lines)], { files: [fileOptions] })
}
