import { ActivityIndicator } from 'react-native'

import { useTheme } from '../../styles'

export default function Spinner({ size = 'small', color = 'primary' }) {
  const { colors } = useTheme()
  return <ActivityIndicator aria-hidden size={size} color={colors[color]} />
}
