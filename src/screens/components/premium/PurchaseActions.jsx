import { View } from 'react-native'
import { useTranslation } from 'react-i18next'

import { SPACING, useStyles } from '../../../styles'
import { Banner, Button } from '../../../ui'
import { joinDetails } from '../../../utils/text'

import { usePurchase } from './usePurchase'

export default function PurchaseActions({ onDismiss }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation('premium')
  const { price, activeRequest, notice, buy, restore } = usePurchase()

  return (
    <View style={styles.column}>
      {notice && <Banner {...notice} style={styles.notice} />}
      <Button
        variant="accent"
        label={joinDetails(t('unlock'), price)}
        isLoading={activeRequest === 'buy'}
        onPress={buy}
      />
      <View style={styles.secondaryActions}>
        <Button
          variant="text"
          label={t('restore')}
          isLoading={activeRequest === 'restore'}
          onPress={restore}
        />
        {onDismiss && <Button variant="text" label={t('notNow')} onPress={onDismiss} />}
      </View>
    </View>
  )
}

function createStyles() {
  return {
    column: { gap: SPACING.xs },
    notice: { marginBottom: SPACING.sm },
    secondaryActions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
  }
}
