import { View } from 'react-native'
import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { formatDuration } from '../../../domain/duration'
import { useFormatters } from '../../../i18n'
import { SPACING, useStyles } from '../../../styles'
import { Avatar, Button, Card, DetailRow, Footer, Header, ScrollBody, Text } from '../../../ui'
import { listNames } from '../../components/listNames'
import { useBackAction } from '../../hooks/useBackAction'

export default function ResultStep({ result, onUndo }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation('import')
  const { formatSpokenDuration } = useFormatters()
  const navigation = useNavigation()
  const backAction = useBackAction()
  const { flightIds, totalDurationSec, newAircraft, newBatteries, previousTotals } = result

  const archivedRecords = [...newAircraft, ...newBatteries].filter(({ archived }) => archived)
  const reducedAircraft = previousTotals.map(({ aircraft }) => aircraft)
  const recordGroups = [
    { key: 'newAircraft', icon: 'airplane', records: newAircraft },
    { key: 'newBatteries', icon: 'battery', records: newBatteries },
    { key: 'archived', icon: 'archive-outline', records: archivedRecords },
    { key: 'reduced', icon: 'history', records: reducedAircraft },
  ].filter(({ records }) => records.length > 0)
  const getName = (record) => record.name ?? record.label

  return (
    <>
      <Header title={t('title')} leading={backAction} />
      <ScrollBody>
        <View style={styles.summary}>
          <Avatar icon="check" tone="success" size={72} />
          <Text variant="headline" role="heading" aria-live="polite" style={styles.title}>
            {t('result.title', { count: flightIds.length })}
          </Text>
        </View>
        <Card isPadded={false}>
          <DetailRow
            icon="timer-outline"
            label={t('result.totalTime')}
            value={<Text variant="figure">{formatDuration(totalDurationSec)}</Text>}
            spokenValue={formatSpokenDuration(totalDurationSec)}
          />
          {recordGroups.map(({ key, icon, records }) => (
            <DetailRow
              key={key}
              icon={icon}
              label={t(`result.${key}`)}
              value={listNames(t, records.map(getName))}
            />
          ))}
        </Card>
      </ScrollBody>
      <Footer>
        <View style={styles.actions}>
          <Button
            variant="text"
            icon="undo"
            label={t('result.undo')}
            onPress={onUndo}
            style={styles.action}
          />
          <Button
            variant="accent"
            label={t('result.showHistory')}
            onPress={() => navigation.popTo('Main', { screen: 'History' })}
            style={styles.action}
          />
        </View>
      </Footer>
    </>
  )
}

function createStyles() {
  return {
    summary: { alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.sm },
    title: { textAlign: 'center' },
    actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
    action: { flexGrow: 1, minWidth: '40%' },
  }
}
