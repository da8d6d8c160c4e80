import { buildAircraft, buildBattery, buildFlight, DEFAULT_AIRCRAFT } from '../../../test/builders'
import { buildSheet, startImport } from '../../../test/startImport'
import { getUncheckedReason } from '../../domain/importPlan'
import { formatCsvHeader, formatCsvRows } from '../../formats/csv'

const ROW = '2027-06-05 10:00,Extra 330,372,,'
const OTHER_ROW = '2027-06-05 11:00,Extra 330,300,,'

function exportFlights(...flights) {
  const labels = { aircraftName: DEFAULT_AIRCRAFT.name, aircraftType: 'airplane' }
  return formatCsvHeader() + formatCsvRows(flights.map((flight) => ({ ...flight, ...labels })))
}

describe('duplicates', () => {
  it('saves identical rows of one file as separate flights', async () => {
    const { importTexts, listFlights } = await startImport()

    await importTexts([buildSheet(ROW, ROW, ROW)])

    expect(await listFlights()).toHaveLength(3)
  })

  it('adds only the rows that a file has gained since its last import', async () => {
    const { importTexts, planTexts } = await startImport()
    await importTexts([buildSheet(ROW, ROW)])

    const plan = await planTexts([buildSheet(OTHER_ROW, ROW, ROW, ROW)])

    expect(plan.checkedEntries.map(({ flight }) => flight.line)).toEqual([2, 5])
  })

  it('recognizes a flight that was saved with another aircraft and no battery', async () => {
    const sheet = buildSheet('2027-06-05 10:00,EXT330,372,4S #1,')
    const { importTexts, planTexts } = await startImport({
      aircraft: [DEFAULT_AIRCRAFT],
      batteries: [buildBattery()],
    })
    await importTexts([sheet], {
      aircraftIds: { ext330: DEFAULT_AIRCRAFT.id },
      batteryIds: { '1:4s #1': null },
    })

    expect(await planTexts([sheet])).toMatchObject({ entries: [], newAircraft: [] })
  })

  it('recognizes a flight after the device changed its time zone', async () => {
    const { importTexts, planTexts } = await startImport()
    await importTexts([buildSheet(ROW)])

    setTimeZone('America/Denver')
    const plan = await planTexts([buildSheet(ROW)])
    setTimeZone('Europe/Berlin')

    expect(plan.duplicates).toMatchObject([{ flight: { startedAt: '2027-06-05T10:00:00-06:00' } }])
  })

  it('matches one row to each identical flight that was logged by hand', async () => {
    const { importTexts, listFlights } = await startImport({ flights: [buildFlight()] })

    await importTexts([buildSheet(ROW, ROW)])
    await importTexts([buildSheet(ROW, ROW)])

    expect(await listFlights()).toHaveLength(2)
  })

  it.each([
    ['aircraft', '2027-06-05 10:00,Cub,372,,'],
    ['duration', '2027-06-05 10:00,Extra 330,373,,'],
    ['battery', '2027-06-05 10:00,Extra 330,372,4S #1,'],
    ['notes', '2027-06-05 10:00,Extra 330,372,,Gusty'],
  ])('keeps a row that differs from a logged flight in its %s', async (_field, row) => {
    const { planTexts } = await startImport({
      aircraft: [buildAircraft({ name: 'Cub' })],
      batteries: [buildBattery()],
      flights: [buildFlight()],
    })

    expect((await planTexts([buildSheet(row)])).checkedEntries).toHaveLength(1)
  })

  it('saves the overlap of two files once', async () => {
    const { importTexts, listFlights } = await startImport()

    await importTexts([buildSheet(ROW), buildSheet(ROW, ROW, OTHER_ROW)])

    expect((await listFlights()).map(({ durationSec }) => durationSec)).toEqual([372, 372, 300])
  })

  it('saves the overlap of a sheet and an export once, in whichever order they are picked', async () => {
    const texts = [buildSheet(ROW), exportFlights(buildFlight())]
    const { importTexts, listFlights } = await startImport()

    await importTexts(texts)
    await importTexts([...texts].reverse())

    expect(await listFlights()).toHaveLength(1)
  })
})

describe('flight ids', () => {
  it('gives a new id to a row that repeats the id of an earlier row', async () => {
    const flight = buildFlight()
    const text = exportFlights(flight, { ...flight, durationSec: 60 })
    const { importTexts, listFlights } = await startImport()

    await importTexts([text])
    await importTexts([text])

    expect((await listFlights()).map(({ id }) => id === flight.id)).toEqual([true, false])
  })

  it('lists a row unchecked if its id belongs to a flight with other values', async () => {
    const flight = buildFlight()
    const { planTexts } = await startImport({ flights: [flight] })

    const plan = await planTexts([exportFlights({ ...flight, notes: 'Edited' })])

    expect(plan.entries.map(getUncheckedReason)).toEqual(['changedFlight'])
    expect(plan.checkedEntries).toEqual([])
  })

  it('keeps the stored flight when a row with its id is checked', async () => {
    const flight = buildFlight()
    const { importTexts, listFlights } = await startImport({ flights: [flight] })

    await importTexts([exportFlights({ ...flight, notes: 'Edited' })], {
      checkedByKey: { '0:2': true },
    })

    expect(await listFlights()).toMatchObject([{ id: flight.id, notes: '' }, { notes: 'Edited' }])
  })
})
