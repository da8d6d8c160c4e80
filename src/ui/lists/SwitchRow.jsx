import { View } from 'react-native'

import { Switch } from 'react-native-paper'

import { useStyles } from '../../styles'

import SettingRow from './SettingRow'

/** A `SettingRow` whose whole area toggles the boolean `value`. */
export default function SwitchRow({ value, onChange, ...rowProps }) {
  const styles = useStyles(createStyles)
  return (
    <SettingRow
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch value={value} />
        </View>
      }
      {...rowProps}
    />
  )
}

function createStyles() {
  return { indicator: { pointerEvents: 'none' } }
}
