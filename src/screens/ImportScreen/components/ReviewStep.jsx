import { memo, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button, Footer, Header, HeaderStats } from '../../../ui'
import { useBackAction } from '../../hooks/useBackAction'
import { useStatBuilders } from '../../hooks/useStatBuilders'

import AircraftMappingPicker from './AircraftMappingPicker'
import BatteryMappingPicker from './BatteryMappingPicker'
import ReviewList from './ReviewList'

const MAPPING_PICKERS = { aircraft: AircraftMappingPicker, batteries: BatteryMappingPicker }

function ReviewStep({ session, onEditColumns }) {
  const { t } = useTranslation('import')
  const backAction = useBackAction()
  const { buildCountStat, buildDurationStat } = useStatBuilders()
  const [editedMapping, setEditedMapping] = useState(null)
  const { plan } = session
  const count = plan.checkedEntries.length
  const MappingPicker = MAPPING_PICKERS[editedMapping?.kind]

  return (
    <>
      <Header title={t('title')} leading={backAction}>
        <HeaderStats
          stats={[
            buildCountStat(count, t('flights:stats.flights', { count })),
            buildDurationStat(plan.totalDurationSec, t('flights:stats.totalTime')),
          ]}
        />
      </Header>
      <ReviewList
        session={session}
        onEditColumns={onEditColumns}
        onEditMapping={setEditedMapping}
      />
      <Footer>
        {plan.entries.length > 0 ? (
          <Button
            variant="accent"
            label={t('review.submit', { count })}
            disabled={count === 0}
            onPress={session.savePlan}
          />
        ) : (
          <Button variant="accent" label={t('pick.chooseOther')} onPress={session.pickFiles} />
        )}
      </Footer>
      {editedMapping && (
        <MappingPicker
          session={session}
          name={editedMapping.name}
          onClose={() => setEditedMapping(null)}
        />
      )}
    </>
  )
}

// Each progress update renders the screen, and nothing changes beneath the progress dialog.
export default memo(ReviewStep, (_previousProps, { session }) => session.progress.isOpen)
