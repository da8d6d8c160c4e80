import { Appearance } from 'react-native'

export const appearance = {
  setTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
}
