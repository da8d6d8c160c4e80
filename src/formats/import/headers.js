import { foldText } from '../../utils/text'

import { HOUR_WORDS, MINUTE_WORDS, SECOND_WORDS } from './durations'
import { MAX_VALUE_LENGTH } from './limits'

/**
 * Header keys per field, in English, French and German. A key is a folded header without spaces,
 * articles, digits and units. Where two columns match one field, the earlier key wins.
 * `time` is a start or a duration, depending on the other columns.
 */
const KEYS_BY_FIELD = {
  id: 'flightid id uuid',
  date: `datetime date flightdate dateflight startdate startdatetime datevol dateheure
    datum flugdatum datumzeit datumuhrzeit startdatum
    startedat timestamp horodatage horodateur zeitstempel zeitpunkt flugtag day when jour tag`,
  startTime: `starttime timestart takeofftime launchtime timestampto departuretime timeday
    heuredebut heuredecollage heuredepart startzeit abflugzeit uhrzeit
    start started takeoff launch departure begin decollage debut depart heure heurevol horaire
    beginn abflug`,
  landingTime: `landingtime endtime timeend stoptime timestampldg arrivaltime
    heurefin heureatterrissage heurearrivee landezeit endzeit
    landing landed land end endedat stop finish arrival atterrissage fin arrivee landung ende`,
  duration: `duration flightduration duree dureevol dauer flugdauer
    flighttime airtime flyingtime timeflown timeair flightlength length tempsvol flugzeit
    flugminuten flugstunden`,
  time: 'time temps zeit',
  aircraft: `model modelname modele nommodele modell modellname flugmodell
    aircraft aircraftname aircraftmodel aeronef appareil flugzeug luftfahrzeug lfz fluggerat
    plane airplane aeroplane airframe craft craftname drone dronename quad heli helicopter glider
    uav avion machine planeur helico helicoptere flieger drohne hubschrauber segler kopter copter`,
  aircraftType: `aircrafttype modeltype typemodele typeaeronef typeappareil modelltyp flugzeugtyp
    type typ category categorie kategorie art lfzmuster muster`,
  battery: `battery batteries batterylabel batteryname batteryid batterypack batteryused
    secondbattery batterie accu accus akku akkus akkuname flugakku zweiterakku
    pack packid lipo batt`,
  site: `site flyingsite location field flyingfield airfield place sitevol lieu lieuvol terrain
    ort flugplatz platz fluggelande gelande flugort standort startort flugfeld fluggebiet
    spot venue where endroit club`,
  conditions: `conditions condition weather weatherconditions wind meteo conditionsmeteo vent
    bedingungen wetter wetterbedingungen witterung`,
  notes: `notes note flightnotes comments comment remarks remark description memo
    remarques remarque commentaires commentaire observations observation
    notizen notiz bemerkungen bemerkung kommentare kommentar anmerkungen anmerkung beschreibung`,
}
const MATCH_BY_KEY = new Map(
  Object.entries(KEYS_BY_FIELD).flatMap(([field, keys]) =>
    keys.split(/\s+/).map((key, rank) => [key, { field, rank }]),
  ),
)
const UNIT_PATTERNS = {
  hours: new RegExp(`^(${HOUR_WORDS}|hh|hms|hhmm|hhmmss|flugstunden)$`),
  minutes: new RegExp(`^(${MINUTE_WORDS}|mm|hms|hhmm|mmss|hhmmss|flugminuten)$`),
  seconds: new RegExp(`^(${SECOND_WORDS}|ss|hms|mmss|hhmmss)$`),
}
const IGNORED_WORD_PATTERN =
  /^(of|the|in|and|no|nr|n|de|du|d|l|la|le|en|et|der|des|und|utc|gmt|local|decimal|dezimal)$/
const UNIT_ONLY_KEY_PATTERN = /^(flight|flown|vol|flug)?$/

/** @returns {?{ field: string, rank: number }} A lower `rank` is a better match. */
export function matchHeader(header) {
  if (header.length > MAX_VALUE_LENGTH) return null
  const words = splitWords(header.replace(/[([].*[)\]]/, '')).filter(
    (word) => !IGNORED_WORD_PATTERN.test(word),
  )
  const key = words.filter((word) => !isUnitWord(word)).join('')
  const match = MATCH_BY_KEY.get(words.join('')) ?? MATCH_BY_KEY.get(key)
  // "Battery (%)" and "Akku (mAh)" are measurements, not labels.
  if (match?.field === 'battery' && /%|\b(v|mah)\b/i.test(header)) return null
  if (match) return match

  // "Minutes" and "Flight hours" name a duration by its unit alone.
  const isUnitOnly = UNIT_ONLY_KEY_PATTERN.test(key) && words.some(isUnitWord) && !/\d/.test(header)
  return isUnitOnly ? { field: 'duration', rank: Infinity } : null
}

/** The time units that a header names, largest first: "Dauer (mm:ss)" has minutes and seconds. */
export function getHeaderUnits(header) {
  const words = splitWords(header)
  return Object.keys(UNIT_PATTERNS).filter((unit) =>
    words.some((word) => UNIT_PATTERNS[unit].test(word)),
  )
}

export function isUtcHeader(header) {
  return splitWords(header).some((word) => word === 'utc' || word === 'gmt')
}

/** The folded words of a header, also where it is written in camel case or snake case. */
export function splitWords(header) {
  return foldText(header.replace(/([a-z])([A-Z][a-z])/g, '$1 $2')).match(/[a-z]+/g) ?? []
}

function isUnitWord(word) {
  return Object.values(UNIT_PATTERNS).some((pattern) => pattern.test(word))
}
