import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { useBoundUseCase } from '../../store'
import { startApp } from '../../store/lifecycle'
import { selectStartError } from '../../store/session'
import { ErrorState, Header, Screen } from '../../ui'

export default function DatabaseErrorScreen() {
  const { t } = useTranslation('errors')
  const { code } = useSelector(selectStartError)
  const retryStart = useBoundUseCase(startApp)
  const cause = code === 'newerDatabase' ? code : 'unreadableDatabase'

  return (
    <Screen>
      <Header title={t('common:appName')} />
      <ErrorState
        title={t(`${cause}.title`)}
        message={t(`${cause}.message`)}
        onRetry={retryStart}
      />
    </Screen>
  )
}
