import { invalidateRecords } from '../api'
import { removeOrphanPhotoFiles } from '../photos'
import { checkEntitlement } from '../premium'
import {
  appResumed,
  appStarted,
  appStartFailed,
  readDeviceState,
  selectDeviceLocale,
  selectLaunch,
} from '../session'
import { applyPreferences, loadPreferences } from '../settings'
import { removeTemporaryFiles } from '../temporaryFiles'
import { serializeError } from '../useCase'

async function openLogbook({ repository, getState }) {
  const { isNewDatabase } = await repository.open()
  const settings = await repository.settings.getSettings()
  const currencyCode = settings.currencyCode ?? selectDeviceLocale(getState()).currencyCode
  if (settings.currencyCode === null) await repository.settings.setCurrencyCode(currencyCode)
  return { isNewDatabase, isPremium: settings.isPremium, currencyCode }
}

/** Does only what the first screen needs. After a failure it can be called again. */
export async function startApp(context) {
  const launchedAtMs = Date.now()
  const [logbook] = await Promise.allSettled([openLogbook(context), loadPreferences(context)])
  context.dispatch(
    logbook.status === 'fulfilled'
      ? appStarted({ ...logbook.value, launchedAtMs })
      : appStartFailed(serializeError(logbook.reason)),
  )
}

/** Work that follows the first screen. Whatever fails is tried again at the next launch. */
export async function finishStartUp(context) {
  const { launchedAtMs, isNewDatabase } = selectLaunch(context.getState())
  await Promise.allSettled([
    checkEntitlement(context),
    removeTemporaryFiles(context.services.files),
    // Beside a new database, photo files can be all that remains of a lost one.
    !isNewDatabase && removeOrphanPhotoFiles(context, launchedAtMs),
  ])
}

/** Runs at midnight and on return to the foreground, when the date or the device can differ. */
export async function resumeApp(context) {
  context.dispatch(appResumed(readDeviceState(context.services)))
  context.dispatch(invalidateRecords())
  await applyPreferences(context)
  await checkEntitlement(context)
}
