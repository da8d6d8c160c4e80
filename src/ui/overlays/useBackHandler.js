import { useEffect, useRef } from 'react'
import { BackHandler, Platform } from 'react-native'

/** While `isEnabled`, Android's back button calls `onBack`. The handler enabled last wins. */
export function useBackHandler(isEnabled, onBack) {
  // A ref, because subscribing again would move the handler ahead of newer ones.
  const onBackRef = useRef(onBack)
  useEffect(() => {
    onBackRef.current = onBack
  }, [onBack])

  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') return undefined
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBackRef.current?.()
      return true
    })
    return () => subscription.remove()
  }, [isEnabled])
}
