import { createContext, useCallback, useContext, useRef, useState } from 'react'

/**
 * @typedef {object} ConfirmOptions
 * @property {string} title
 * @property {string} [message]
 * @property {string} [confirmLabel]
 * @property {string} [cancelLabel]
 * @property {boolean} [isDestructive]
 */

const ConfirmContext = createContext(null)

/** The pending `ConfirmOptions` with their `resolveRequest` function, or null. */
export const ConfirmRequestContext = createContext(null)

/** @returns {(options: ConfirmOptions) => Promise<boolean>} */
export function useConfirm() {
  return useContext(ConfirmContext)
}

export default function ConfirmProvider({ children }) {
  const [request, setRequest] = useState(null)
  const resolveRef = useRef(null)

  const confirm = useCallback((options) => {
    // A request that is replaced before it has an answer resolves to false.
    resolveRef.current?.(false)
    return new Promise((resolve) => {
      resolveRef.current = resolve
      setRequest({
        ...options,
        resolveRequest(isConfirmed) {
          setRequest(null)
          resolve(isConfirmed)
        },
      })
    })
  }, [])

  return (
    <ConfirmContext value={confirm}>
      <ConfirmRequestContext value={request}>{children}</ConfirmRequestContext>
    </ConfirmContext>
  )
}
