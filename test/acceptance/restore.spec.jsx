import { screen } from '@testing-library/react-native'
import { unzipSync } from 'fflate'
import times from 'lodash/times'

import {
  buildBackupFiles,
  buildLinkedLogbook,
  readContents,
  toContents,
  toZipDocument,
} from '../backups'
import { buildAircraft, buildBattery } from '../builders'
import { toBytes, toText } from '../fakes/files'
import { getButton, getTab } from '../queries'
import { renderApp } from '../renderApp'

describe('Damaged backup', () => {
  it('is refused after a one-byte change of data.json, and the logbook is unchanged', async () => {
    const logbook = buildLinkedLogbook()
    const { user, services } = await renderApp({ ...logbook, isPremium: true })
    await user.press(getButton('Settings'))
    await user.press(getButton('Export and backup'))
    await user.press(getButton('Create backup'))
    await user.press(getButton('Save'))
    const files = unzipSync(services.sharing.sentFiles[0].bytes)
    files['data.json'] = toBytes(toText(files['data.json']).replace('ASW 28', 'ASW 27'))
    services.documentPicker.queuePick([toZipDocument(files)])

    await user.press(getButton('Back'))
    await user.press(getButton('Restore backup'))
    await user.press(getButton('Choose a file'))

    expect(screen.getByRole('heading', { name: 'Backup is damaged' })).toBeOnTheScreen()
    expect(await readContents(services)).toEqual(toContents(logbook))
  })
})

describe('Free restore', () => {
  it('shows every record on a clean install, also beyond the free limits', async () => {
    const logbook = buildLinkedLogbook()
    logbook.aircraft.push(...times(3, (index) => buildAircraft({ name: `Trainer ${index}` })))
    logbook.batteries.push(...times(5, (index) => buildBattery({ label: `Pack ${index}` })))
    const { user, services } = await renderApp()
    services.documentPicker.queuePick([toZipDocument(buildBackupFiles(logbook))])

    await user.press(getButton('Restore a backup'))
    await user.press(getButton('Choose a file'))
    await user.press(getButton('Restore'))
    await user.press(getButton('Open logbook'))

    expect(await readContents(services)).toEqual(toContents(logbook))
    expect(screen.getAllByRole('button', { name: /^ASW 28, 6 minutes/ })).toHaveLength(2)
    await user.press(getTab('Aircraft'))
    for (const { name } of logbook.aircraft) expect(screen.getByText(name)).toBeOnTheScreen()
    await user.press(getTab('Batteries'))
    for (const { label } of logbook.batteries) expect(screen.getByText(label)).toBeOnTheScreen()
  })
})
