import { useState } from 'react'
import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { useFormatters } from '../../../i18n'
import { selectIsPremium } from '../../../store/premium'
import { SPACING, useStyles } from '../../../styles'
import { Banner, DetailRow, Fab, Screen, ScrollBody } from '../../../ui'
import { joinDetails } from '../../../utils/text'
import AircraftLinkRow from '../../components/maintenance/AircraftLinkRow'
import {
  describeDue,
  describeRecurrence,
  describeReminder,
} from '../../components/maintenance/describeMaintenance'
import MaintenanceDetailHeader from '../../components/maintenance/MaintenanceDetailHeader'
import PostponeDialog from '../../components/maintenance/PostponeDialog'

import TaskProgress from './TaskProgress'

export default function TaskDetail({ task }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation('maintenance')
  const navigation = useNavigation()
  const formatters = useFormatters()
  const isPremium = useSelector(selectIsPremium)
  const [isPostponeOpen, setIsPostponeOpen] = useState(false)

  const recurrence = describeRecurrence(t, task)
  const reminder = task.remind && describeReminder(t, formatters, task.trigger)
  const premiumNote = !isPremium && t('task.needsPremium')

  return (
    <Screen>
      <MaintenanceDetailHeader
        kind="tasks"
        record={task}
        title={task.title}
        subtitle={t('task.title')}
      />
      <ScrollBody hasFab isPadded={false} contentStyle={styles.body}>
        {task.isAircraftArchived ? (
          <Banner icon="archive-outline" message={t('task.archivedNotice')} style={styles.banner} />
        ) : (
          <TaskProgress task={task} onPostpone={() => setIsPostponeOpen(true)} />
        )}
        <DetailRow
          icon="calendar-clock"
          label={t('task.due')}
          value={describeDue(t, formatters, task, 'full')}
        />
        <AircraftLinkRow record={task} />
        <DetailRow
          icon="repeat"
          label={t('task.repeat')}
          value={recurrence ? joinDetails(recurrence, premiumNote) : t('task.noRepeat')}
        />
        <DetailRow
          icon="bell-outline"
          label={t('task.remind')}
          value={reminder ? joinDetails(reminder, premiumNote) : t('task.noReminder')}
        />
      </ScrollBody>
      <Fab
        icon="check"
        label={t('complete.action')}
        onPress={() => navigation.navigate('RepairForm', { taskId: task.id })}
      />
      {isPostponeOpen && <PostponeDialog tasks={[task]} onClose={() => setIsPostponeOpen(false)} />}
    </Screen>
  )
}

function createStyles() {
  return {
    body: { maxWidth: '100%' },
    banner: { margin: SPACING.lg },
  }
}
