import mapValues from 'lodash/mapValues'
import omit from 'lodash/omit'
import pick from 'lodash/pick'

import { deleteFlights, saveFlight } from '../src/store/flights/flightWrites'
import { completeTask } from '../src/store/maintenance/taskUseCases'
import { yieldToEventLoop } from '../src/utils/async'
import { createId } from '../src/utils/createId'

import {
  buildBackupFiles,
  buildLinkedLogbook,
  readContents,
  restoreDocument,
  toZipDocument,
} from './backups'
import { buildTask, NOW, TODAY } from './builders'
import { createDevice } from './createDevice'
import { startStore } from './startStore'

const LOGBOOK = buildLinkedLogbook()
const RECURRING_TASK = buildTask({ aircraftId: LOGBOOK.aircraft[0].id, recurEveryDays: 30 })
const OLD_LOGBOOK = { ...LOGBOOK, tasks: [...LOGBOOK.tasks, RECURRING_TASK] }
const BACKUP_DOCUMENT = toZipDocument(
  buildBackupFiles({ ...buildLinkedLogbook(), currencyCode: 'CHF' }),
)
const NEW_RECORD_ID = createId()
const PICKED_PHOTO_NAME = 'picked.jpg'

const OPERATIONS = {
  'save with photos': ({ services, runUseCase }) => {
    const temporaryPath = `${services.files.cacheDirectory}/${PICKED_PHOTO_NAME}`
    const pickedPhoto = { id: NEW_RECORD_ID, width: 4, height: 3, extension: 'jpg', temporaryPath }
    const photos = [LOGBOOK.photos[2], pickedPhoto]
    return runUseCase(saveFlight, { id: LOGBOOK.flights[0].id, notes: 'Edited', photos })
  },
  'bulk delete': ({ runUseCase }) =>
    runUseCase(deleteFlights, { ids: LOGBOOK.flights.map((flight) => flight.id) }),
  'mark done': ({ runUseCase }) =>
    runUseCase(completeTask, {
      taskId: RECURRING_TASK.id,
      repair: { id: NEW_RECORD_ID, date: TODAY, notes: 'Tightened', costCents: 250 },
    }),
  restore: (device) => restoreDocument(device, BACKUP_DOCUMENT),
}

const FAULT_MODES = {
  'one call fails': (callIndex, faultIndex) => callIndex === faultIndex,
  'the process is killed': (callIndex, faultIndex) => callIndex >= faultIndex,
}

/** Services that call `onCall(name)` before each database and file call, which it can fail. */
function interceptServices(services, onCall) {
  const { database, documentPicker, files, zip } = services
  const interceptMethods = (service) =>
    mapValues(service, (member, name) => {
      if (typeof member !== 'function') return member
      return async (...args) => {
        onCall(name === 'execute' ? args[0] : name)
        return member(...args)
      }
    })
  return {
    ...services,
    database: { open: async () => interceptMethods(await database.open()) },
    documentPicker: {
      ...documentPicker,
      ...interceptMethods(pick(documentPicker, 'copyDocument')),
    },
    files: interceptMethods(files),
    zip: interceptMethods(zip),
  }
}

// The task that follows a recurring one has a random id.
function omitTaskIds(contents) {
  return { ...contents, tasks: contents.tasks.map((task) => omit(task, 'id')) }
}

/** Rejects if a photo row points at a missing file. */
async function restartAndReadState({ services, repository }) {
  const { database, files } = services
  // SQLite discards the open transaction of a process that ends. SAVEPOINT makes ROLLBACK valid
  // when none is open.
  const connection = await database.open()
  await connection.execute('SAVEPOINT restart')
  await connection.execute('ROLLBACK')
  Date.now.mockReturnValue(Date.parse(NOW) + 1000)
  await startStore(services)
  return {
    ...omitTaskIds(await readContents(services)),
    ...(await repository.settings.getSettings()),
    photoFileCount: files.listFilePaths(files.dataDirectory).length,
  }
}

/** Runs `operation` on a new device, and fails each call for which `isFailing(callIndex)` holds. */
async function runWithFaults(operation, isFailing) {
  Date.now.mockReturnValue(Date.parse(NOW))
  const device = await createDevice({ ...OLD_LOGBOOK, isPremium: true })
  const { files } = device.services
  await files.writeText(`${files.cacheDirectory}/${PICKED_PHOTO_NAME}`, 'picked')

  let callNames = null
  const services = interceptServices(device.services, (name) => {
    if (!callNames) return
    callNames.push(name)
    if (isFailing(callNames.length - 1)) throw new Error(`Injected fault in ${name}`)
  })
  const { runUseCase } = await startStore(services)
  // Lets the reminder query of the start-up finish before calls are counted.
  await yieldToEventLoop()

  callNames = []
  const [{ status }] = await Promise.allSettled([operation({ services, runUseCase })])
  await yieldToEventLoop()
  return { callNames, isSuccess: status === 'fulfilled', state: await restartAndReadState(device) }
}

beforeEach(() => {
  jest.spyOn(Date, 'now')
  // The reminder middleware logs a fault in the query that follows a restore.
  jest.spyOn(console, 'error').mockImplementation()
})

afterEach(() => jest.restoreAllMocks())

describe.each(Object.entries(OPERATIONS))('%s', (_, operation) => {
  it.each(Object.entries(FAULT_MODES))(
    'leaves wholly the old or wholly the new logbook when %s',
    async (_mode, isFailing) => {
      const { state: oldState } = await runWithFaults(
        async () => {},
        () => false,
      )
      const { state: newState, callNames } = await runWithFaults(operation, () => false)
      const commitIndex = callNames.indexOf('COMMIT')
      expect(commitIndex).toBeGreaterThan(0)
      expect(newState).not.toEqual(oldState)

      for (const [faultIndex, callName] of callNames.entries()) {
        const { state, isSuccess } = await runWithFaults(operation, (callIndex) =>
          isFailing(callIndex, faultIndex),
        )

        const isCommitted = faultIndex > commitIndex
        expect({ callName, isSuccess, state }).toEqual({
          callName,
          isSuccess: isCommitted,
          state: isCommitted ? newState : oldState,
        })
      }
    },
  )
})
