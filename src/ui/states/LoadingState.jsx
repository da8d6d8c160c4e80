import { useEffect, useState } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { SPACING, useStyles } from '../../styles'
import Spinner from '../display/Spinner'

// Most queries finish sooner, and a spinner would only flash.
const SPINNER_DELAY_MS = 300

export default function LoadingState() {
  const styles = useStyles(createStyles)
  const { t } = useTranslation('ui')
  const [isSpinnerVisible, setIsSpinnerVisible] = useState(false)

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsSpinnerVisible(true), SPINNER_DELAY_MS)
    return () => clearTimeout(timeoutId)
  }, [])

  return (
    <View style={styles.container}>
      {isSpinnerVisible && (
        <View accessible role="progressbar" aria-label={t('loading')}>
          <Spinner size="large" />
        </View>
      )}
    </View>
  )
}

function createStyles() {
  return {
    container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xl },
  }
}
