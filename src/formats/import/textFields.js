import * as v from 'valibot'

import { BATTERY_LABEL_SEPARATOR } from '../../domain/flights'
import { AIRCRAFT_TYPES, MAX_TEXT_LENGTH } from '../../domain/schemas'
import { idSchema } from '../../domain/validation'
import { foldText, truncateText } from '../../utils/text'

const TYPE_PATTERNS = {
  airplane: /^((air|aero)?plane|fixed.wing|jet|avion|(motor)?flugzeug|flache|flachenmodell)$/,
  glider: /^(glider|sailplane|(moto)?planeur|(motor|elektro)?segler|segelflugzeug)$/,
  helicopter: /^(heli|helico|heli[ck]optere?|hubschrauber)$/,
  multirotor: /^(multirotor|quad|drone|drohne|(multi|quad|quadr[io]|hexa)?[ck]optere?)$/,
}

/** The aircraft type that an English, French or German word names, or null. */
export function parseAircraftType(text) {
  if (text === '') return null
  const foldedText = foldText(text)
  return AIRCRAFT_TYPES.find((type) => TYPE_PATTERNS[type].test(foldedText)) ?? null
}

/** Null for anything but a record id, such as a running flight number. */
export function parseId(text) {
  return text !== '' && v.is(idSchema, text) ? text : null
}

/** A flight has at most two batteries, so text with more parts stays one label. */
function splitBatteryLabels(batteryText) {
  if (batteryText === '') return []
  const labels = batteryText.split(BATTERY_LABEL_SEPARATOR)
  return labels.length === 2 ? labels.map((label) => label.trim()) : [batteryText]
}

/** Completes an ImportedFlight. Text over its limit is truncated, and added in full to `errors`. */
export function createFlight(values, source, errors) {
  const { line, batteryText = '' } = values
  const limitText = (field, text) => {
    const maxLength = MAX_TEXT_LENGTH[field]
    if (text.length <= maxLength) return text
    errors.push({ ...source, line, cause: 'textTooLong', value: text, field, maxLength })
    return truncateText(text, maxLength)
  }

  return {
    id: values.id ?? null,
    aircraftName: values.aircraftName ? limitText('aircraftName', values.aircraftName) : null,
    aircraftType: values.aircraftType ?? null,
    startedAt: values.startedAt,
    hasUtcOffset: values.hasUtcOffset ?? false,
    durationSec: values.durationSec,
    batteryLabels: splitBatteryLabels(batteryText).map((label) => limitText('batteryLabel', label)),
    batteryText,
    site: limitText('site', values.site ?? ''),
    conditions: limitText('conditions', values.conditions ?? ''),
    notes: limitText('notes', values.notes ?? ''),
    uncheckedReason: values.uncheckedReason ?? (values.aircraftName ? null : 'openQuestion'),
    file: source.file,
    fileIndex: source.fileIndex,
    line,
  }
}
