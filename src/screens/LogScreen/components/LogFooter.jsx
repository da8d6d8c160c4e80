import { View } from 'react-native'
import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { SPACING, useStyles } from '../../../styles'
import { AirfieldPicture, Button, Text } from '../../../ui'

export default function LogFooter({ hasFlights }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation('log')
  const navigation = useNavigation()

  if (hasFlights) {
    return (
      <Button
        variant="text"
        label={t('showHistory')}
        onPress={() => navigation.navigate('History')}
        style={styles.historyButton}
      />
    )
  }

  return (
    <View style={styles.empty}>
      <AirfieldPicture icon="airplane-takeoff" />
      <Text variant="titleSmall" role="heading" style={styles.text}>
        {t('noFlights.title')}
      </Text>
      <Text color="onSurfaceVariant" style={styles.text}>
        {t('noFlights.message')}
      </Text>
    </View>
  )
}

function createStyles() {
  return {
    historyButton: { alignSelf: 'center', marginTop: SPACING.sm },
    empty: { alignItems: 'center', gap: SPACING.sm, padding: SPACING.xl },
    text: { textAlign: 'center' },
  }
}
