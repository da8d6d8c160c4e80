import { createContext, useContext, useEffect } from 'react'

export const SubmitBlockContext = createContext(null)

/** Keeps the enclosing `FormScreen` from saving while a field is still producing its value. */
export function useBlockSubmit(isBlocked) {
  const setIsSubmitBlocked = useContext(SubmitBlockContext)
  useEffect(() => setIsSubmitBlocked(isBlocked), [isBlocked, setIsSubmitBlocked])
}
