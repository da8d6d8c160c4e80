import { MAX_IMPORT_FILE_BYTES, MAX_IMPORT_ROW_COUNT } from './limits'
import { createTotalLimiter } from './totalLimiter'

function listCauses(...files) {
  const applyTotalLimits = createTotalLimiter()
  return files.map(
    ({ kind = 'sheet', rowCount = 1, byteCount = 1 }) =>
      applyTotalLimits({ kind, flights: Array(rowCount) }, { bytes: { length: byteCount } }).cause,
  )
}

describe('createTotalLimiter', () => {
  it('refuses only the file that exceeds the total row count', () => {
    expect(
      listCauses({ rowCount: MAX_IMPORT_ROW_COUNT - 1 }, { rowCount: 2 }, { rowCount: 1 }),
    ).toEqual([undefined, 'tooManyRows', undefined])
  })

  it('limits the total size of sheets, but not of radio logs', () => {
    expect(
      listCauses({ byteCount: MAX_IMPORT_FILE_BYTES }, { kind: 'radioLog' }, { kind: 'sheet' }),
    ).toEqual([undefined, undefined, 'sheetsTooLarge'])
  })
})
