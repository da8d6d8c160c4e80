import { act, screen } from '@testing-library/react-native'

import {
  buildBackupFiles,
  buildLinkedLogbook,
  readContents,
  toZipDocument,
} from '../../../test/backups'
import { buildFlights, buildLogbook } from '../../../test/builders'
import { getButton } from '../../../test/queries'
import { renderApp, restartApp } from '../../../test/renderApp'
import { BACKUP_LIMITS } from '../../formats/backup'

const CURRENT_LOGBOOK = buildLogbook({ flights: buildFlights(5) })
const LOGBOOK = buildLinkedLogbook()
const DOCUMENT = toZipDocument(buildBackupFiles(LOGBOOK))

async function openRestoreScreen() {
  const app = await renderApp(CURRENT_LOGBOOK)
  await app.user.press(getButton('Settings'))
  await app.user.press(getButton('Export and backup'))
  await app.user.press(getButton('Restore backup'))
  return app
}

function chooseFile({ user, services }, queuedDocument = DOCUMENT) {
  services.documentPicker.queuePick([queuedDocument])
  return user.press(getButton('Choose a file'))
}

function getHeading(name) {
  return screen.getByRole('heading', { name })
}

describe('RestoreScreen', () => {
  it('shows the date of the backup and its counts beside the current ones', async () => {
    await chooseFile(await openRestoreScreen())

    expect(getHeading('Backup of 30 May 2027, 18:45')).toBeOnTheScreen()
    expect(screen.getByLabelText('Flights, Now 5, In backup 2')).toBeOnTheScreen()
    expect(screen.getByLabelText('Photos, Now 0, In backup 3')).toBeOnTheScreen()
  })

  it.each(['Cancel', 'Back'])('keeps the logbook and no temporary file after %s', async (name) => {
    const app = await openRestoreScreen()
    const { files } = app.services
    await chooseFile(app)

    await app.user.press(getButton(name))

    expect(await readContents(app.services)).toEqual(CURRENT_LOGBOOK)
    expect(files.listFilePaths(files.cacheDirectory)).toEqual([])
  })

  it('confirms the restore and removes the temporary files', async () => {
    const app = await openRestoreScreen()
    const { files } = app.services
    await chooseFile(app)

    await app.user.press(getButton('Replace logbook'))

    expect(getHeading('Logbook restored')).toBeOnTheScreen()
    expect(files.listFilePaths(files.cacheDirectory)).toEqual([])
  })

  it('shows no error when the picker is cancelled', async () => {
    const { user } = await openRestoreScreen()

    await user.press(getButton('Choose a file'))

    expect(getHeading('Bring back your logbook')).toBeOnTheScreen()
  })

  it.each([
    ['Not a Wingtally backup', { name: 'flights.csv', content: 'date,model' }],
    ['Not enough storage', { ...DOCUMENT, byteCount: 1e12 }],
    [
      'Update Wingtally first',
      toZipDocument(buildBackupFiles(LOGBOOK, { manifest: { schemaVersion: 2 } })),
    ],
    [
      'Backup is too large',
      toZipDocument(
        buildBackupFiles({ ...LOGBOOK, flights: Array(BACKUP_LIMITS.flightCount + 1) }),
      ),
    ],
  ])('shows the refusal "%s"', async (expectedTitle, queuedDocument) => {
    await chooseFile(await openRestoreScreen(), queuedDocument)

    expect(getHeading(expectedTitle)).toBeOnTheScreen()
  })

  it('reports a failed commit and keeps the logbook', async () => {
    const app = await openRestoreScreen()
    await chooseFile(app)
    app.services.database.failWrites(/^COMMIT/)

    await app.user.press(getButton('Replace logbook'))

    expect(getHeading('The backup could not be restored')).toBeOnTheScreen()
    expect(await readContents(app.services)).toEqual(CURRENT_LOGBOOK)
  })

  it('stays open when a reminder is pressed during the restore', async () => {
    const app = await openRestoreScreen()
    await chooseFile(app)
    jest.spyOn(app.services.files, 'copyFile').mockReturnValue(new Promise(() => {}))
    await app.user.press(getButton('Replace logbook'))

    await act(async () => app.services.reminders.pressNotification())

    expect(screen.getByRole('progressbar', { name: 'Restoring logbook…' })).toBeOnTheScreen()
  })

  it('shows a restored photo after the root directory changes between launches', async () => {
    const app = await openRestoreScreen()
    const { files } = app.services
    await chooseFile(app)
    await app.user.press(getButton('Replace logbook'))

    files.moveRootDirectory('/updated-container')
    await restartApp(app.services)

    const [image] = screen.container.queryAll((element) => element.type === 'Image')
    const path = image.props.source.uri.replace('file://', '')
    expect(path).toMatch(/^\/updated-container\//)
    expect(await files.readText(path)).toBe(LOGBOOK.aircraft[0].photoIds[0])
  })
})
