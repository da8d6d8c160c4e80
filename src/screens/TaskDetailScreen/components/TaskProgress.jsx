import { View } from 'react-native'
import upperFirst from 'lodash/upperFirst'
import { useTranslation } from 'react-i18next'

import { SPACING, useStyles } from '../../../styles'
import { Button, ProgressBar, Text } from '../../../ui'
import { describeRemaining } from '../../components/maintenance/describeMaintenance'
import { TASK_GROUP_COLORS } from '../../components/maintenance/taskGroupColors'

export default function TaskProgress({ task, onPostpone }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation('maintenance')
  const color = TASK_GROUP_COLORS[task.group]

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <Text variant="titleSmall" color={color}>
          {upperFirst(describeRemaining(t, task))}
        </Text>
        <Button
          variant="text"
          size="small"
          icon="calendar-arrow-right"
          label={t('postpone.action')}
          onPress={onPostpone}
          style={styles.action}
        />
      </View>
      <ProgressBar fraction={task.elapsedFraction} color={color} />
    </View>
  )
}

function createStyles() {
  return {
    container: { padding: SPACING.lg, paddingTop: SPACING.sm },
    row: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
    },
    action: { marginHorizontal: -SPACING.md },
  }
}
