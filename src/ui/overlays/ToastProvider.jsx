import { createContext, useCallback, useContext, useEffect, useMemo, useState } from 'react'
import { AccessibilityInfo } from 'react-native'

import uniqueId from 'lodash/uniqueId'

import Toast from './Toast'

const SHORT_TIMEOUT_MS = 4000
const LONG_TIMEOUT_MS = 8000
const MAX_SHORT_MESSAGE_LENGTH = 50

/**
 * @typedef {object} ToastOptions
 * @property {string} message
 * @property {'default' | 'error'} [tone]
 * @property {{ label: string, onPress: () => void }} [action]
 */

const ToastContext = createContext(null)
const ToastControlsContext = createContext(null)

/** @returns {(options: ToastOptions) => void} Replaces the visible toast. Its identity is stable. */
export function useToast() {
  return useContext(ToastContext)
}

/** `{ hideToast, setHasOverlay }`, for the host of dialogs and sheets. */
export function useToastControls() {
  return useContext(ToastControlsContext)
}

function getTimeoutMs({ message, tone, action }) {
  const isShort = !action && tone !== 'error' && message.length <= MAX_SHORT_MESSAGE_LENGTH
  return isShort ? SHORT_TIMEOUT_MS : LONG_TIMEOUT_MS
}

export default function ToastProvider({ children }) {
  const [toast, setToast] = useState(null)
  const showToast = useCallback((options) => setToast({ ...options, id: uniqueId() }), [])
  const hideToast = useCallback(() => setToast(null), [])
  const [hasOverlay, setHasOverlay] = useState(false)
  const controls = useMemo(() => ({ hideToast, setHasOverlay }), [hideToast])

  useEffect(() => {
    if (!toast) return undefined
    AccessibilityInfo.announceForAccessibility(toast.message)
    const timeoutId = setTimeout(hideToast, getTimeoutMs(toast))
    return () => clearTimeout(timeoutId)
  }, [toast, hideToast])

  return (
    <ToastContext value={showToast}>
      <ToastControlsContext value={controls}>{children}</ToastControlsContext>
      {toast && <Toast key={toast.id} {...toast} isAtTop={hasOverlay} onDismiss={hideToast} />}
    </ToastContext>
  )
}
