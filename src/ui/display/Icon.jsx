import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static'

import { useTheme } from '../../styles'

/** Decorative: the enclosing control or the adjacent text carries the accessibility label. */
export default function Icon({ name, size = 24, color = 'onSurfaceVariant', style }) {
  const { colors } = useTheme()
  return (
    <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} style={style} />
  )
}
