import { View } from 'react-native'
import { useTranslation } from 'react-i18next'

import { SPACING, useStyles } from '../../../styles'
import { Text } from '../../../ui'
import { joinDetails } from '../../../utils/text'
import { describeRecurrence } from '../../components/maintenance/describeMaintenance'
import AircraftPicture from '../../components/photos/AircraftPicture'

export default function TaskSummary({ task }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation('maintenance')

  return (
    <View accessible style={styles.row}>
      <AircraftPicture type={task.aircraftType} photoPath={task.aircraftPhotoPath} />
      <View style={styles.names}>
        <Text variant="subtitle">{task.title}</Text>
        <Text variant="bodySmall" color="onSurfaceVariant">
          {joinDetails(task.aircraftName, describeRecurrence(t, task))}
        </Text>
      </View>
    </View>
  )
}

function createStyles() {
  return {
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.md,
      paddingVertical: SPACING.xs,
    },
    names: { flex: 1 },
  }
}
