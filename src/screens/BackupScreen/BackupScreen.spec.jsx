import { screen } from '@testing-library/react-native'

import { buildLinkedLogbook } from '../../../test/backups'
import { getButton, getToast, queryButton } from '../../../test/queries'
import { renderApp } from '../../../test/renderApp'

const LOGBOOK = buildLinkedLogbook()

async function openBackupScreen({ isPremium }) {
  const app = await renderApp({ ...LOGBOOK, isPremium })
  await app.user.press(getButton('Settings'))
  await app.user.press(getButton('Export and backup'))
  await app.user.press(getButton('Create backup'))
  return app
}

describe('BackupScreen', () => {
  it('is locked without Premium', async () => {
    await openBackupScreen({ isPremium: false })

    expect(screen.getByText('Keep a copy of everything')).toBeOnTheScreen()
    expect(queryButton('Share')).toBeNull()
  })

  it('reports a missing photo and still shares the backup', async () => {
    const { user, services } = await openBackupScreen({ isPremium: true })
    await services.files.remove(`${services.files.dataDirectory}/${LOGBOOK.photos[1].path}`)

    await user.press(getButton('Share'))

    expect(screen.getByText(/^1 photo is no longer on this device/)).toBeOnTheScreen()
    expect(services.sharing.sentFiles).toMatchObject([
      { name: 'wingtally-backup-2027-06-12.zip', mimeType: 'application/zip' },
    ])
  })

  it('says how much storage is missing', async () => {
    const { user, services } = await openBackupScreen({ isPremium: true })
    services.files.setFreeByteCount(4e6)

    await user.press(getButton('Share'))

    expect(getToast()).toHaveTextContent(/Free up at least 6\sMB/)
  })
})
