import { collectAircraftNames, collectBatteryLabels } from '../../domain/importNames'
import { parseFlightFilesInSteps } from '../../formats/import'
import { createProgressReporter, scaleProgress } from '../../utils/progress'
import { getAvailableSlotCount } from '../fleet'

import { matchFlights } from './matchFlights'

const PARSING_FRACTION = 0.6

/**
 * Parses `files` with `options`, as `parseFlightFiles` does, and compares them with the logbook.
 * It writes nothing. The result is the input of `planImport`.
 */
export async function createImportReview(context, { files, options, onProgress }) {
  const { repository } = context
  const reportProgress = createProgressReporter(onProgress)
  const reportParsing = scaleProgress(reportProgress, 0, PARSING_FRACTION)
  const reportMatching = scaleProgress(reportProgress, PARSING_FRACTION, 1)

  const parsed = await parseFiles(files, options, reportParsing)
  const flights = parsed.flights.filter((flight) => !isPreview(flight, parsed.files))
  const { entries, storedCounts } = await matchFlights(context, flights, reportMatching)
  const aircraft = await repository.aircraft.listAll()
  const batteries = await repository.batteries.listAll()

  return {
    files: parsed.files,
    errors: parsed.errors,
    entries,
    storedCounts,
    aircraft,
    batteries,
    aircraftNames: collectAircraftNames(entries, aircraft),
    batteryLabels: collectBatteryLabels(entries, batteries),
    slotCounts: {
      aircraft: await getAvailableSlotCount(context, 'aircraft'),
      batteries: await getAvailableSlotCount(context, 'batteries'),
    },
  }
}

async function parseFiles(files, options, reportProgress) {
  const steps = parseFlightFilesInSteps(files, options)
  let step = steps.next()
  while (!step.done) {
    await reportProgress(step.value)
    step = steps.next()
  }
  return step.value
}

/** `uncheckedReason` cannot tell this: a short log has the reason `shortLog` in either case. */
function isPreview({ aircraftName, fileIndex }, fileSummaries) {
  const { questions } = fileSummaries[fileIndex]
  return !aircraftName || questions.some(({ option }) => option !== 'aircraftName')
}
