import { View } from 'react-native'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { AIRCRAFT_TYPES } from '../../domain/schemas'
import { selectIsPremium } from '../../store/premium'
import { SPACING, useSizeClass, useStyles } from '../../styles'
import { AircraftAvatar, Card, Footer, Header, Screen, ScrollBody, Text } from '../../ui'
import PremiumBenefits from '../components/premium/PremiumBenefits'
import PurchaseActions from '../components/premium/PurchaseActions'
import { useBackAction } from '../hooks/useBackAction'

export default function PremiumScreen() {
  const styles = useStyles(createStyles)
  const { t } = useTranslation('premium')
  const backAction = useBackAction()
  const isPremium = useSelector(selectIsPremium)
  const hasFooter = !useSizeClass().isCompactHeight
  const status = isPremium ? 'unlocked' : 'free'

  return (
    <Screen>
      <Header title={t('title')} leading={backAction} />
      <ScrollBody>
        <View style={styles.introduction}>
          <View style={styles.pictures}>
            {AIRCRAFT_TYPES.map((type) => (
              <AircraftAvatar key={type} type={type} size={56} />
            ))}
          </View>
          <Text variant="headline" role="heading" style={styles.centeredText}>
            {t(`introduction.${status}.title`)}
          </Text>
          <Text color="onSurfaceVariant" style={styles.centeredText}>
            {t(`introduction.${status}.message`)}
          </Text>
        </View>
        {!isPremium && !hasFooter && <PurchaseActions />}
        <Card>
          <PremiumBenefits hasDescriptions />
        </Card>
        <Text variant="bodySmall" color="onSurfaceVariant" style={styles.centeredText}>
          {t('alwaysFree')}
        </Text>
      </ScrollBody>
      {!isPremium && hasFooter && (
        <Footer>
          <PurchaseActions />
        </Footer>
      )}
    </Screen>
  )
}

function createStyles() {
  return {
    introduction: { alignItems: 'center', gap: SPACING.sm },
    pictures: { flexDirection: 'row', gap: SPACING.sm, marginVertical: SPACING.sm },
    centeredText: { textAlign: 'center' },
  }
}
