import { parseLines } from '../../../test/parseLines'

const EXPECTED_FLIGHT = {
  aircraftName: 'Cub',
  startedAt: '2027-06-15T14:30:00+02:00',
  durationSec: 330,
}

describe('column recognition', () => {
  it.each([
    ['Date,Time,Model,Flight time', '2027-06-15,14:30,Cub,5:30'],
    ['Date,Start,Model,Time', '2027-06-15,14:30,Cub,5:30'],
    ['Start,End,Aircraft', '2027-06-15 14:30:00,2027-06-15 14:35:30,Cub'],
    ['startedAt,aircraftName,durationSec', '2027-06-15T14:30:00,Cub,330'],
    ['Date,Time,Plane,Min,Sec', '2027-06-15,14:30,Cub,5,30'],
    ['Date,Time,Plane,Minutes,Seconds', '2027-06-15,14:30,Cub,5.5,330'],
    ['Jour;Date;Heure de décollage;Modèle;Temps de vol', 'mardi;15/06/2027;14h30;Cub;5:30'],
    ['Datum;Uhrzeit;Start;Modell;Dauer (min)', '15.06.2027;14.30 Uhr;Hand;Cub;5,5'],
    ['DATE\tTIME\tMODEL\tDURATION [s]', '6/15/27\t2:30 PM\tCub\t329.6'],
    [' date | time | "model" | duration ', ' 2027-06-15 | 14:30 | "Cub" | "5:30" '],
  ])('reads the header %j', (header, row) => {
    expect(parseLines([header, row])).toMatchObject({ flights: [EXPECTED_FLIGHT], errors: [] })
  })

  it('reads the type, batteries, site, conditions and notes', () => {
    const { flights } = parseLines([
      'Nr;Datum;Modell;Typ;Flugzeit;Akku 1;Akku 2;Akku (%);Flugplatz;Wetter;Wind;Bemerkung',
      '7;15.06.2027;Goblin;Hubschrauber;5:30;6S A;6S B;35;Südhang;sonnig;böig;Gut',
    ])

    expect(flights).toMatchObject([
      {
        id: null,
        aircraftType: 'helicopter',
        batteryLabels: ['6S A', '6S B'],
        site: 'Südhang',
        conditions: 'sonnig, böig',
        notes: 'Gut',
      },
    ])
  })

  it('describes each column for the review', () => {
    const { files } = parseLines([
      'Date,Duration,Pilot',
      '2027-06-15,5:30,Ann',
      '2027-06-16,6:00,Ann',
    ])

    expect(files[0].columns).toEqual([
      { header: 'Date', sampleValues: ['2027-06-15', '2027-06-16'], field: 'date' },
      { header: 'Duration', sampleValues: ['5:30', '6:00'], field: 'duration' },
      { header: 'Pilot', sampleValues: ['Ann'], field: null },
    ])
  })

  it.each([
    [['1,2027-06-15,14:30,Cub,5:30']],
    [['15.06.2027;Cub;14:30:00;14:35:30']],
    [['Fecha,Hora,Modelo,Duración', '2027-06-15,14:30,Cub,5:30']],
    [['Date,Clock,Model,Duration', '2027-06-15,14:30,Cub,5:30']],
  ])('asks to confirm the columns that it infers from the values of %j', (lines) => {
    expect(parseLines(lines)).toMatchObject({
      flights: [{ ...EXPECTED_FLIGHT, uncheckedReason: 'openQuestion' }],
      errors: [{ cause: 'unconfirmedColumns' }],
    })
  })

  it('follows reassigned fields in a file without a header', () => {
    const fields = ['date', 'site', 'aircraft', 'duration']

    expect(parseLines(['2027-06-15 14:30,Slope,Cub,5:30'], { fields })).toMatchObject({
      flights: [{ ...EXPECTED_FLIGHT, site: 'Slope', uncheckedReason: null }],
      errors: [],
    })
  })

  it.each([
    ['missingDateColumn', ['Model,Duration', 'Cub,5:30']],
    ['missingDurationColumn', ['Date,Model', '2027-06-15,Cub']],
  ])('reports %s and still lists the columns', (cause, lines) => {
    const { errors, files } = parseLines(lines)

    expect(errors).toMatchObject([{ cause, line: null }])
    expect(files[0].columns).toHaveLength(2)
  })
})
