import { View } from 'react-native'
import { useTranslation } from 'react-i18next'

import { SPACING, useStyles } from '../../../styles'
import { Icon, Text } from '../../../ui'

const BENEFIT_ICONS = {
  fleet: 'infinity',
  photos: 'image-outline',
  insights: 'chart-bar',
  reminders: 'bell-outline',
  backups: 'content-save-outline',
}

export default function PremiumBenefits({ hasDescriptions = false }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation('premium')

  return (
    <View style={styles.list}>
      {Object.entries(BENEFIT_ICONS).map(([benefit, icon]) => (
        <View key={benefit} accessible style={styles.row}>
          <Icon name={icon} color="primary" />
          <View style={styles.text}>
            <Text variant={hasDescriptions ? 'bodyStrong' : 'body'}>
              {t(`benefits.${benefit}.title`)}
            </Text>
            {hasDescriptions && (
              <Text variant="bodySmall" color="onSurfaceVariant">
                {t(`benefits.${benefit}.description`)}
              </Text>
            )}
          </View>
        </View>
      ))}
    </View>
  )
}

function createStyles() {
  return {
    list: { gap: SPACING.lg, paddingVertical: SPACING.sm },
    row: { flexDirection: 'row', gap: SPACING.lg },
    text: { flex: 1 },
  }
}
