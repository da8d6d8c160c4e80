import { useState } from 'react'
import { View } from 'react-native'
import { useTranslation } from 'react-i18next'

import { formatDuration } from '../../../domain/duration'
import { getTimerStatus } from '../../../domain/timer'
import { useFormatters } from '../../../i18n'
import { useStyles } from '../../../styles'
import { Text } from '../../../ui'
import ElapsedTime from '../../components/timer/ElapsedTime'
import { useElapsedSec } from '../../components/timer/useElapsedSec'

import TargetRing from './TargetRing'

const INITIAL_DIAMETER = 280
const MAX_DIAMETER = 440
// A smaller ring would cross its own text.
const MIN_RING_DIAMETER = 200
// Roboto Mono's advance width is 0.6 em.
const GLYPH_WIDTH_EM = 0.6
const MAX_CAPTION_FONT_SCALE = 1.3

/** The readout, inside a ring if the aircraft has a target time. It fills the available space. */
export default function TimerDial({ timer }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation('timer')
  const { formatSpokenDuration } = useFormatters()
  const elapsedSec = useElapsedSec(timer)
  const [diameter, setDiameter] = useState(INITIAL_DIAMETER)

  const { targetDurationSec } = timer
  const hasTarget = targetDurationSec !== null
  const isPastTarget = hasTarget && elapsedSec > targetDurationSec
  const hasRing = hasTarget && diameter >= MIN_RING_DIAMETER
  const readoutWidth = diameter * (hasRing ? 0.8 : 1)
  const fontSize = Math.floor(readoutWidth / formatDuration(elapsedSec).length / GLYPH_WIDTH_EM)

  function updateDiameter({ nativeEvent: { layout } }) {
    setDiameter(Math.min(layout.width * 0.92, layout.height, MAX_DIAMETER))
  }

  function describeTarget(format) {
    return t(isPastTarget ? 'target.exceeded' : 'target.remaining', {
      difference: format(Math.abs(targetDurationSec - elapsedSec)),
      target: format(targetDurationSec),
    })
  }

  return (
    <View onLayout={updateDiameter} style={styles.container}>
      {hasRing && <TargetRing diameter={diameter} fraction={elapsedSec / targetDurationSec} />}
      <Text
        variant="bodyStrong"
        color="onHeaderVariant"
        maxFontSizeMultiplier={MAX_CAPTION_FONT_SCALE}
      >
        {t(`status.${getTimerStatus(timer)}`)}
      </Text>
      <ElapsedTime
        variant="readoutLarge"
        color="onHeader"
        elapsedSec={elapsedSec}
        style={{ fontSize, lineHeight: fontSize * 1.25 }}
      />
      {hasTarget && (
        <Text
          variant={isPastTarget ? 'bodyStrong' : 'body'}
          color={isPastTarget ? 'accent' : 'onHeaderVariant'}
          aria-label={describeTarget(formatSpokenDuration)}
          maxFontSizeMultiplier={MAX_CAPTION_FONT_SCALE}
          style={[styles.caption, { maxWidth: readoutWidth }]}
        >
          {describeTarget(formatDuration)}
        </Text>
      )}
    </View>
  )
}

function createStyles() {
  return {
    container: { flex: 1, alignItems: 'center', justifyContent: 'center' },
    caption: { textAlign: 'center' },
  }
}
