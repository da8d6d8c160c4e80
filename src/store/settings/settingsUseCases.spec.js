import { createFakeLocale, createFakePreferences } from '../../../test/fakes'
import { startDevice } from '../../../test/startDevice'

import { selectLanguage, selectTheme } from '.'

async function readSettingsAtLaunch(services) {
  const { store } = await startDevice({ services })
  return { theme: selectTheme(store.getState()), language: selectLanguage(store.getState()) }
}

describe('settings at launch', () => {
  const DEFAULT_SETTINGS = { theme: 'system', language: 'en' }

  it.each([
    [['de'], 'de'],
    [['it', 'fr'], 'fr'],
    [['ja'], 'en'],
  ])('follow the device languages %j with "%s"', async (languageCodes, language) => {
    const locale = createFakeLocale({ languageCodes })

    expect(await readSettingsAtLaunch({ locale })).toEqual({ theme: 'system', language })
  })

  it('prefer the stored values to the device’s', async () => {
    const stored = { theme: 'dark', language: 'fr' }
    const locale = createFakeLocale({ languageCodes: ['de'] })

    expect(
      await readSettingsAtLaunch({ locale, preferences: createFakePreferences(stored) }),
    ).toEqual(stored)
  })

  it('ignore unknown stored values', async () => {
    const preferences = createFakePreferences({ theme: 'sepia', language: 'xx' })

    expect(await readSettingsAtLaunch({ preferences })).toEqual(DEFAULT_SETTINGS)
  })

  it('use the defaults if the storage is unreadable', async () => {
    const preferences = { getItem: () => Promise.reject(new Error('EIO')) }

    expect(await readSettingsAtLaunch({ preferences })).toEqual(DEFAULT_SETTINGS)
  })
})
