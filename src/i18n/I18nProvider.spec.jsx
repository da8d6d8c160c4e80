import { act, renderHook } from '@testing-library/react-native'

import { createI18n, I18nProvider, useFormatters } from '.'

function renderFormatters(i18n) {
  function Wrapper({ children }) {
    return (
      <I18nProvider i18n={i18n} deviceLocale={{ countryCode: 'GB', uses24HourClock: true }}>
        {children}
      </I18nProvider>
    )
  }
  return renderHook(useFormatters, { wrapper: Wrapper })
}

describe('useFormatters', () => {
  it('follows a language change', async () => {
    const i18n = createI18n('en')
    const { result } = await renderFormatters(i18n)

    await act(() => i18n.changeLanguage('de'))

    expect(result.current.formatDate('2027-06-12', 'long')).toBe('12. Juni 2027')
    expect(result.current.formatSpokenDuration(60)).toBe('1 Minute')
  })

  it('keeps its identity across renders', async () => {
    const { result, rerender } = await renderFormatters(createI18n('en'))
    const initialFormatters = result.current

    await rerender()

    expect(result.current).toBe(initialFormatters)
  })
})
