import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { FREE_ACTIVE_LIMIT } from '../../../domain/fleet'
import { selectIsPremium } from '../../../store/premium'
import { SPACING, useStyles } from '../../../styles'
import { Banner, SettingRow, Spinner } from '../../../ui'
import { usePurchase } from '../../components/premium/usePurchase'

export default function PremiumSection() {
  const styles = useStyles(createStyles)
  const { t } = useTranslation('premium')
  const navigation = useNavigation()
  const isPremium = useSelector(selectIsPremium)
  const { price, activeRequest, notice, buy, restore } = usePurchase()
  const status = isPremium ? 'unlocked' : 'free'

  function getRequestProps(request) {
    return activeRequest === request && { trailing: <Spinner />, 'aria-busy': true }
  }

  return (
    <>
      <SettingRow
        icon={isPremium ? 'check-decagram' : 'star-four-points-outline'}
        title={t(`status.${status}.title`)}
        description={t(`status.${status}.description`, FREE_ACTIVE_LIMIT)}
        onPress={() => navigation.navigate('Premium')}
      />
      {!isPremium && (
        <SettingRow
          icon="lock-open-variant-outline"
          title={t('buy')}
          value={price}
          onPress={buy}
          {...getRequestProps('buy')}
        />
      )}
      {/* Between both rows, so that it is on screen whichever one was pressed. */}
      {notice && <Banner {...notice} style={styles.notice} />}
      <SettingRow
        icon="restore"
        title={t('restore')}
        onPress={restore}
        {...getRequestProps('restore')}
      />
    </>
  )
}

function createStyles() {
  return { notice: { marginHorizontal: SPACING.lg, marginVertical: SPACING.sm } }
}
