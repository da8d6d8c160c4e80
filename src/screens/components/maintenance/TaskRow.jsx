import { memo } from 'react'
import { View } from 'react-native'
import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { useFormatters } from '../../../i18n'
import { SPACING, useSizeClass, useStyles } from '../../../styles'
import { IconButton, ProgressBar, Text } from '../../../ui'
import { joinSpokenParts } from '../../../utils/text'
import AircraftPicture from '../photos/AircraftPicture'
import RecordRow from '../RecordRow'

import { describeDue, describeRemaining } from './describeMaintenance'
import { TASK_GROUP_COLORS } from './taskGroupColors'

/** With `isSingleAircraft`, the due value replaces the aircraft's name. */
function TaskRow({ task, isSingleAircraft = false, canComplete = true, ...rowProps }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation('maintenance')
  const navigation = useNavigation()
  const formatters = useFormatters()
  const { isCompactWidth } = useSizeClass()

  const { id, title } = task
  const color = TASK_GROUP_COLORS[task.group]
  const remainingText = describeRemaining(t, task)
  const detail = isSingleAircraft ? describeDue(t, formatters, task, 'short') : task.aircraftName

  return (
    <RecordRow
      id={id}
      label={joinSpokenParts(title, detail, remainingText)}
      leading={<AircraftPicture type={task.aircraftType} photoPath={task.aircraftPhotoPath} />}
      title={title}
      subtitle={
        <View style={styles.subtitle}>
          <Text
            variant="bodySmall"
            color="onSurfaceVariant"
            numberOfLines={isCompactWidth ? 2 : 1}
            style={styles.detail}
          >
            {isCompactWidth ? detail : `${detail} ·`}
          </Text>
          <Text variant="label" color={color}>
            {remainingText}
          </Text>
        </View>
      }
      footer={<ProgressBar fraction={task.elapsedFraction} color={color} />}
      trailing={
        canComplete && (
          <IconButton
            icon="check"
            variant={rowProps.isHighlighted ? 'primary' : 'tonal'}
            label={t('complete.actionForTask', { title })}
            onPress={() => navigation.navigate('RepairForm', { taskId: id })}
          />
        )
      }
      {...rowProps}
    />
  )
}

export default memo(TaskRow)

function createStyles({ sizeClass: { isCompactWidth } }) {
  return {
    subtitle: isCompactWidth ? {} : { flexDirection: 'row', gap: SPACING.xs },
    detail: { flexShrink: 1 },
  }
}
