import fc from 'fast-check'

import {
  buildAircraft,
  buildBattery,
  buildFlight,
  buildFlights,
  buildRepair,
  buildTask,
  DEFAULT_AIRCRAFT,
} from '../../../test/builders'
import { installFakeClock } from '../../../test/clock'
import { createDevice } from '../../../test/createDevice'
import { createFakeLocale } from '../../../test/fakes'
import { listHtmlTexts } from '../../../test/listHtmlTexts'
import { startStore } from '../../../test/startStore'
import { MAX_LISTED_FLIGHT_COUNT } from '../../formats/report'

import { createReportFile } from '.'

async function exportReport({ needsCssMargin = true, ...deviceOptions }, scope) {
  const { services } = await createDevice({ isPremium: true, ...deviceOptions })
  services.pdf.needsCssMargin = needsCssMargin
  const { runUseCase } = await startStore(services)
  const file = await runUseCase(createReportFile, {
    scope: { period: 'allTime', ...scope },
    captureCharts: async () => [],
  })
  const [{ html, page }] = services.pdf.requests
  return { file, html, page, rows: listHtmlTexts(html, 'tr') }
}

/** A report in which every text field of every record holds `text`. */
function exportReportWithText(text, isSingleAircraft) {
  const aircraft = buildAircraft({ name: text, notes: text })
  const battery = buildBattery({ label: text, notes: text })
  const aircraftId = aircraft.id
  return exportReport(
    {
      aircraft: [aircraft],
      batteries: [battery],
      flights: [
        buildFlight({
          aircraftId,
          batteryId: battery.id,
          site: text,
          conditions: text,
          notes: text,
        }),
      ],
      tasks: [buildTask({ aircraftId, title: text })],
      repairs: [buildRepair({ aircraftId, title: text, notes: text })],
    },
    isSingleAircraft ? { aircraftId } : {},
  )
}

beforeEach(() => installFakeClock())

describe('createReportFile', () => {
  it('requires Premium', async () => {
    await expect(exportReport({ isPremium: false })).rejects.toMatchObject({
      code: 'premiumRequired',
      details: { feature: 'report' },
    })
  })

  it.each([
    ['DE', 595, 842],
    ['GB', 595, 842],
    ['US', 612, 792],
    ['CA', 612, 792],
  ])('uses in %s a page of %i by %i points', async (countryCode, widthPt, heightPt) => {
    const { page } = await exportReport({ services: { locale: createFakeLocale({ countryCode }) } })

    expect(page).toMatchObject({ widthPt, heightPt })
  })

  it.each([true, false])(
    'has a CSS page margin only if needsCssMargin is true (%s)',
    async (needsCssMargin) => {
      const { html } = await exportReport({ needsCssMargin })

      expect(html.includes('@page')).toBe(needsCssMargin)
    },
  )

  it('keeps user text as text', async () => {
    const unit = fc.constantFrom(
      '<',
      '>',
      '&',
      '"',
      "'",
      'é',
      '<img ',
      '</td>',
      '<!--',
      '&lt;',
      '$&',
      '{{x}}',
    )
    const listTags = (html) => html.match(/<[^>]*>/g)

    await fc.assert(
      fc.asyncProperty(
        fc.string({ unit, minLength: 1, maxLength: 8 }),
        fc.boolean(),
        async (text, isSingleAircraft) => {
          const { html } = await exportReportWithText(text, isSingleAircraft)
          const { html: plainHtml } = await exportReportWithText('plain', isSingleAircraft)

          expect(listTags(html)).toEqual(listTags(plainHtml))
          expect(listHtmlTexts(html, 'strong')).toContain(text.trim())
        },
      ),
      { seed: 1, numRuns: 25 },
    )
  })

  it('keeps user text out of the file name', async () => {
    const { file } = await exportReportWithText('../Bö 1', true)

    expect(file.path).toMatch(/\/[\w-]+\/wingtally-report-2027-06-12\.pdf$/)
  })

  it('lists each flight up to MAX_LISTED_FLIGHT_COUNT', async () => {
    const { rows, html } = await exportReport({
      flights: buildFlights(MAX_LISTED_FLIGHT_COUNT, { site: 'Quarry' }),
    })

    expect(rows.filter((row) => row.includes('Quarry'))).toHaveLength(MAX_LISTED_FLIGHT_COUNT)
    expect(html).not.toContain('monthly totals')
  })

  it('gives monthly totals above MAX_LISTED_FLIGHT_COUNT, and says so', async () => {
    const overrides = { site: 'Quarry', startedAt: '2027-05-01T10:00:00+02:00', durationSec: 60 }

    const { rows, html } = await exportReport({
      flights: buildFlights(MAX_LISTED_FLIGHT_COUNT + 1, overrides),
    })

    expect(rows).toContain('May 2027 1,001 0:01:00 16:41:00')
    expect(html).toContain('more than 1,000 flights, so the table gives monthly totals')
    expect(html).not.toContain('Quarry')
  })

  it('prints the local time and both batteries of a flight', async () => {
    const batteries = [buildBattery({ label: 'A' }), buildBattery({ label: 'B' })]
    const flight = buildFlight({
      startedAt: '2027-01-01T06:00:00+11:00',
      batteryId: batteries[0].id,
      secondBatteryId: batteries[1].id,
    })

    const { rows } = await exportReport({ batteries, flights: [flight] })

    expect(rows).toContain('01/01/2027 06:00 Extra 330 A + B 0:06:12')
  })

  it('states starting totals separately from logged flights', async () => {
    const aircraft = buildAircraft({ startingFlightCount: 412, startingDurationSec: 36000 })

    const { rows, html } = await exportReport({
      aircraft: [aircraft],
      flights: [buildFlight({ aircraftId: aircraft.id })],
    })

    expect(rows[1]).toContain('1 flight 0:06:12 412 flights 10:00:00 413 flights 10:06:12')
    expect(html).toContain('entered by the pilot as a sum')
  })

  it('totals the costs of the repairs in the period', async () => {
    const repairs = [
      buildRepair({ date: '2026-12-31', costCents: 5000 }),
      buildRepair({ date: '2027-01-01', costCents: 890 }),
      buildRepair({ costCents: 1250 }),
      buildRepair({ costCents: null }),
    ]

    const { rows } = await exportReport({ repairs }, { period: 2027 })

    expect(rows).toContain('Total €21.40')
  })

  it('omits the records of other aircraft from the report on one aircraft', async () => {
    const other = buildAircraft({ name: 'Unrelated' })
    const battery = buildBattery({ label: 'Unrelated' })
    const records = {
      aircraft: [other],
      batteries: [battery],
      flights: [
        buildFlight({ site: 'Quarry' }),
        buildFlight({ aircraftId: other.id, batteryId: battery.id, site: 'Unrelated' }),
      ],
      tasks: [buildTask({ aircraftId: other.id, title: 'Unrelated' })],
      repairs: [buildRepair({ aircraftId: other.id, title: 'Unrelated' })],
    }

    const { html } = await exportReport(records, { aircraftId: DEFAULT_AIRCRAFT.id })

    expect(html).toContain('Quarry')
    expect(html).not.toContain('Unrelated')
  })

  it('ends with the disclaimer', async () => {
    const { html } = await exportReport({ aircraft: [DEFAULT_AIRCRAFT] })

    expect(listHtmlTexts(html, 'footer')).toEqual([
      expect.stringContaining('hobby record tool only'),
    ])
  })
})
