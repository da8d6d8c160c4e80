import { useEffect } from 'react'
import { useNavigation, useRoute } from '@react-navigation/native'
import { useFormContext } from 'react-hook-form'

import { useServices } from '../../../ServicesContext'
import { ignoreError } from '../../../utils/async'

/** Android can kill the app while the camera is open. A draft lets the next launch reopen the form. */

const DRAFT_KEY = 'formDraft'

function storeDraft(preferences, draft) {
  return preferences.setItem(DRAFT_KEY, JSON.stringify(draft)).catch(ignoreError)
}

/** Returns `runWithDraft(operation)`, which stores the enclosing form while `operation` runs. */
export function useFormDraft() {
  const { preferences } = useServices()
  const { name, params } = useRoute()
  const { getValues } = useFormContext()

  return async function runWithDraft(operation) {
    await storeDraft(preferences, { name, params: { ...params, draftValues: getValues() } })
    try {
      return await operation()
    } finally {
      await storeDraft(preferences, null)
    }
  }
}

/** Opens the form of a draft that the previous launch left. `FormScreen` applies its values. */
export function useDraftRecovery() {
  const { preferences } = useServices()
  const navigation = useNavigation()

  useEffect(() => {
    async function recoverDraft() {
      const draft = JSON.parse(await preferences.getItem(DRAFT_KEY))
      if (!draft) return
      await storeDraft(preferences, null)
      navigation.navigate(draft.name, draft.params)
    }
    recoverDraft().catch(ignoreError)
  }, [preferences, navigation])
}
